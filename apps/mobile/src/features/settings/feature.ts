import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: { Settings: { path: 'settings', access: 'guest', load: () => import('./settings-screen') } },
};
