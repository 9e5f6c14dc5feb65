// The bundler makes one file for each set of lazy screens that share a module. Importing these here puts them
// in the entry bundle instead, so browsing needs no further script and works offline. None may import zod.
import '../features/broadcasts/alarm-scheduler';
import '../features/broadcasts/tv-screen';
import '../features/cart/cart-loader';
import '../features/cart/cart-screen';
import '../features/chat/outbox-sender';
import '../features/live/alarm-scheduler';
import '../features/live/live-screen';
import '../features/live/player/mini-player-overlay';
import '../features/my/my-screen';
import '../features/notifications/notification-listener';
import '../features/search/search-screen';
import '../features/storefront/category-screen';
import '../features/storefront/home/home-screen';
import '../features/storefront/product/product-screen';
// Small modules that many lazy screens share, and that would each cost a request.
import '@mall/core/accounts/contact-details';
import '../features/addresses/address-summary';
import '../features/orders/amount-breakdown';
import '../features/orders/orders-screen';
import '../features/photos/photo-source-sheet';
import '../platform/api/upload-form';
import '../ui/copy-button';
import '../ui/form/date-field';
import '../ui/form/form-error';
import '../ui/form/form-sheet';
import '../ui/form/number-field';
import '../ui/form/select-field';
import '../ui/form/text-field';
import '../ui/form/use-unsaved-changes-guard';
import '../ui/message-composer';
