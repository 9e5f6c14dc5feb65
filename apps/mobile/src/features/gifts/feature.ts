import type { Feature } from '../../platform/navigation';
import { giftErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Gifts: undefined;
    GiftLink: { code: string };
  }
}

export const giftsFeature: Feature = {
  screens: {
    Gifts: { path: 'gifts', access: 'member', load: () => import('./gifts-screen') },
    GiftLink: { path: 'gift/:code', access: 'guest', load: () => import('./gift-link-screen') },
  },
  errorStrings: giftErrorStrings,
};
