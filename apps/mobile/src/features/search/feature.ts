import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    /** `q` is the submitted query. `focusField` opens the keyboard, and the screen then clears it. */
    Search: { q?: string; focusField?: boolean } | undefined;
  }
}

export const searchFeature: Feature = {
  tabs: { Search: () => import('./search-screen') },
};
