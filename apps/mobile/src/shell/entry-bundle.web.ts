/**
 * The bundler makes one file for each set of lazy screens that share a module. Requiring these here puts them in the
 * entry bundle instead, so browsing needs no further script and works offline. None may import zod.
 * Nothing calls this function, so each module is still evaluated only when it is first used.
 */
export function includeInEntryBundle() {
  require('../features/broadcasts/alarm-scheduler');
  require('../features/broadcasts/tv-screen');
  require('../features/cart/cart-loader');
  require('../features/cart/cart-screen');
  require('../features/chat/outbox-sender');
  require('../features/live/alarm-scheduler');
  require('../features/live/live-screen');
  require('../features/live/player/mini-player-overlay');
  require('../features/my/my-screen');
  require('../features/notifications/notification-listener');
  require('../features/search/search-screen');
  require('../features/storefront/category-screen');
  require('../features/storefront/home/home-screen');
  require('../features/storefront/product/product-screen');
  // Small modules that many lazy screens share, and that would each cost a request.
  require('@mall/core/accounts/contact-details');
  require('../features/addresses/address-summary');
  require('../features/orders/amount-breakdown');
  require('../features/orders/orders-screen');
  require('../features/photos/photo-source-sheet');
  require('../platform/api/upload-form');
  require('../ui/copy-button');
  require('../ui/form/date-field');
  require('../ui/form/form-error');
  require('../ui/form/form-sheet');
  require('../ui/form/number-field');
  require('../ui/form/select-field');
  require('../ui/form/text-field');
  require('../ui/form/use-unsaved-changes-guard');
  require('../ui/message-composer');
}
