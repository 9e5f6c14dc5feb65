import type { Feature } from '../../platform/navigation';
import { reviewErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    ProductReviews: { productId: string };
    ReviewEditor: { orderLineId: string };
    MyReviews: { tab?: 'toWrite' | 'written' } | undefined;
  }
}

export const reviewsFeature: Feature = {
  screens: {
    ProductReviews: {
      path: 'products/:productId/reviews',
      access: 'guest',
      load: () => import('./product-reviews-screen'),
    },
    ReviewEditor: {
      path: 'reviews/write/:orderLineId',
      access: 'member',
      load: () => import('./review-editor-screen'),
    },
    MyReviews: { path: 'reviews', access: 'member', load: () => import('./my-reviews-screen') },
  },
  errorStrings: reviewErrorStrings,
};
