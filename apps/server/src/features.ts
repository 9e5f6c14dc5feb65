import { accountsFeature } from './features/accounts/feature.ts';
import { addressesFeature } from './features/addresses/feature.ts';
import { afterSalesFeature } from './features/after-sales/feature.ts';
import { bankTransfersFeature } from './features/bank-transfers/feature.ts';
import { broadcastsFeature } from './features/broadcasts/feature.ts';
import { cartFeature } from './features/cart/feature.ts';
import { catalogFeature } from './features/catalog/feature.ts';
import { chatFeature } from './features/chat/feature.ts';
import { checkoutFeature } from './features/checkout/feature.ts';
import { communityFeature } from './features/community/feature.ts';
import { createConsoleFeature } from './features/console/feature.ts';
import { couponsFeature } from './features/coupons/feature.ts';
import { dashboardFeature } from './features/dashboard/feature.ts';
import { deliveryFeature } from './features/delivery/feature.ts';
import { diagnosticsFeature } from './features/diagnostics/feature.ts';
import { eventsFeature } from './features/events/feature.ts';
import { giftsFeature } from './features/gifts/feature.ts';
import { inquiriesFeature } from './features/inquiries/feature.ts';
import { liveFeature } from './features/live/feature.ts';
import { membershipFeature } from './features/membership/feature.ts';
import { moderationFeature } from './features/moderation/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { offersFeature } from './features/offers/feature.ts';
import { ordersFeature } from './features/orders/feature.ts';
import { paymentsFeature } from './features/payments/feature.ts';
import { photosFeature } from './features/photos/feature.ts';
import { policiesFeature } from './features/policies/feature.ts';
import { privacyFeature } from './features/privacy/feature.ts';
import { reviewsFeature } from './features/reviews/feature.ts';
import { searchFeature } from './features/search/feature.ts';
import { spreadsheetsFeature } from './features/spreadsheets/feature.ts';
import { storefrontFeature } from './features/storefront/feature.ts';
import { wishlistFeature } from './features/wishlist/feature.ts';
import type { Feature } from './platform/feature.ts';

const mallFeatures: Feature[] = [
  policiesFeature,
  diagnosticsFeature,
  notificationsFeature,
  photosFeature,
  deliveryFeature,
  catalogFeature,
  couponsFeature,
  paymentsFeature,
  accountsFeature,
  addressesFeature,
  offersFeature,
  cartFeature,
  ordersFeature,
  bankTransfersFeature,
  giftsFeature,
  membershipFeature,
  wishlistFeature,
  broadcastsFeature,
  searchFeature,
  liveFeature,
  reviewsFeature,
  inquiriesFeature,
  chatFeature,
  communityFeature,
  eventsFeature,
  moderationFeature,
  checkoutFeature,
  afterSalesFeature,
  spreadsheetsFeature,
  storefrontFeature,
  privacyFeature,
  dashboardFeature,
];

export const features = [createConsoleFeature(mallFeatures), ...mallFeatures];
