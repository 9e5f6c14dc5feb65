import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    /** `broadcastId` or `liveStreamId` names where the shopper saw the product, which the order records. */
    Product: { productId: string; broadcastId?: string; liveStreamId?: string };
    Category: { categoryId: string };
  }
}

export const catalogFeature: Feature = {};
