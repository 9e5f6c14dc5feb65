import type { Feature } from '../../platform/navigation';
import { wishlistErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Wishlist: undefined;
    RecentlyViewed: undefined;
    RestockAlerts: undefined;
  }
}

export const wishlistFeature: Feature = {
  screens: {
    Wishlist: { path: 'wishlist', access: 'member', load: () => import('./wishlist-screen') },
    RecentlyViewed: {
      path: 'recently-viewed',
      access: 'guest',
      load: () => import('./recently-viewed-screen'),
    },
    RestockAlerts: {
      path: 'restock-alerts',
      access: 'member',
      load: () => import('./restock-alerts-screen'),
    },
  },
  errorStrings: wishlistErrorStrings,
};
