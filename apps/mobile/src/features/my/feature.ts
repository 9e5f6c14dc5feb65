import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    My: undefined;
  }
}

export const myFeature: Feature = { tabs: { My: () => import('./my-screen') } };
