import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Permissions: undefined;
  }
}

export const permissionsFeature: Feature = {
  screens: {
    Permissions: { path: 'permissions', access: 'guest', load: () => import('./permissions-screen') },
  },
};
