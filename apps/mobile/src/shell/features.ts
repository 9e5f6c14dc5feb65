import { accountsFeature } from '../features/accounts/feature';
import { addressesFeature } from '../features/addresses/feature';
import { afterSalesFeature } from '../features/after-sales/feature';
import { bankTransfersFeature } from '../features/bank-transfers/feature';
import { broadcastsFeature } from '../features/broadcasts/feature';
import { cartFeature } from '../features/cart/feature';
import { catalogFeature } from '../features/catalog/feature';
import { chatFeature } from '../features/chat/feature';
import { checkoutFeature } from '../features/checkout/feature';
import { communityFeature } from '../features/community/feature';
import { createConsoleFeature } from '../features/console/feature';
import { couponsFeature } from '../features/coupons/feature';
import { dashboardFeature } from '../features/dashboard/feature';
import { deliveryFeature } from '../features/delivery/feature';
import { diagnosticsFeature } from '../features/diagnostics/feature';
import { eventsFeature } from '../features/events/feature';
import { giftsFeature } from '../features/gifts/feature';
import { inquiriesFeature } from '../features/inquiries/feature';
import { liveFeature } from '../features/live/feature';
import { membershipFeature } from '../features/membership/feature';
import { moderationFeature } from '../features/moderation/feature';
import { myFeature } from '../features/my/feature';
import { notificationsFeature } from '../features/notifications/feature';
import { offersFeature } from '../features/offers/feature';
import { ordersFeature } from '../features/orders/feature';
import { paymentsFeature } from '../features/payments/feature';
import { permissionsFeature } from '../features/permissions/feature';
import { photosFeature } from '../features/photos/feature';
import { policiesFeature } from '../features/policies/feature';
import { privacyFeature } from '../features/privacy/feature';
import { reviewsFeature } from '../features/reviews/feature';
import { searchFeature } from '../features/search/feature';
import { settingsFeature } from '../features/settings/feature';
import { spreadsheetsFeature } from '../features/spreadsheets/feature';
import { storefrontFeature } from '../features/storefront/feature';
import { wishlistFeature } from '../features/wishlist/feature';
import type { Feature } from '../platform/navigation';

const mallFeatures: Feature[] = [
  accountsFeature,
  addressesFeature,
  afterSalesFeature,
  bankTransfersFeature,
  broadcastsFeature,
  cartFeature,
  catalogFeature,
  chatFeature,
  checkoutFeature,
  communityFeature,
  couponsFeature,
  dashboardFeature,
  deliveryFeature,
  diagnosticsFeature,
  eventsFeature,
  giftsFeature,
  inquiriesFeature,
  liveFeature,
  membershipFeature,
  moderationFeature,
  myFeature,
  notificationsFeature,
  offersFeature,
  ordersFeature,
  paymentsFeature,
  permissionsFeature,
  photosFeature,
  policiesFeature,
  privacyFeature,
  reviewsFeature,
  searchFeature,
  settingsFeature,
  spreadsheetsFeature,
  storefrontFeature,
  wishlistFeature,
];

export const features = [createConsoleFeature(mallFeatures), ...mallFeatures];
