import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Membership: undefined;
  }
}

export const membershipFeature: Feature = {
  screens: { Membership: { path: 'membership', access: 'guest', load: () => import('./membership-screen') } },
};
