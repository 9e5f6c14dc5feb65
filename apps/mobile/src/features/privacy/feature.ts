import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    DeleteAccount: undefined;
  }
}

export const privacyFeature: Feature = {
  screens: {
    // Open to guests, because this is also the public web page that the stores link to.
    DeleteAccount: { path: 'delete-account', access: 'guest', load: () => import('./delete-account-screen') },
  },
};
