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
