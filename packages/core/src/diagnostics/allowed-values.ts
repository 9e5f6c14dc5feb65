// Apart from the contract, so that the app can report without loading zod.

export const MAX_BATCH_SIZE = 50;
export const MAX_STACK_POSITION = 50_000_000;

export const VERSION_PATTERN = /^\d{1,4}(\.\d{1,3}){0,2}$/;

/** iPhone, iPad, Pixel and Galaxy model names. Any other model is sent as null. */
export const DEVICE_MODEL_PATTERN =
  /^((iPhone|iPad|Pixel)( \d{1,2}[ae]?)?( (Air|Fold|Max|mini|Plus|Pro|SE|XL)){0,2}|SM-[A-Z]\d{3}[A-Z\d]{0,2})$/;

export const SCREEN_NAMES = [
  'Account',
  'Addresses',
  'BlockedMembers',
  'Broadcast',
  'BroadcastAlarms',
  'CancelOrder',
  'Cart',
  'Category',
  'ChangeName',
  'ChangePassword',
  'ChangePhone',
  'Chat',
  'ChatHistory',
  'Checkout',
  'CheckoutSheet',
  'Community',
  'Console',
  'CouponProducts',
  'CouponWallet',
  'DeleteAccount',
  'Devices',
  'Event',
  'EventEntries',
  'Events',
  'FindEmail',
  'ForgotPassword',
  'GiftLink',
  'Gifts',
  'Home',
  'Inbox',
  'Inquiries',
  'Inquiry',
  'Live',
  'LivePlayer',
  'Membership',
  'My',
  'MyReviews',
  'NewInquiry',
  'NotFound',
  'NotificationSettings',
  'OrderComplete',
  'OrderDetail',
  'Orders',
  'Permissions',
  'Policies',
  'Policy',
  'Post',
  'PostEditor',
  'Product',
  'ProductInquiries',
  'ProductPreview',
  'ProductReviews',
  'RecentlyViewed',
  'Report',
  'ResetPassword',
  'RestockAlerts',
  'ReturnOrder',
  'ReviewEditor',
  'Search',
  'SeenOnTv',
  'Settings',
  'SignIn',
  'SignUp',
  'Tv',
  'Wishlist',
] as const;

export const ERROR_SOURCES = [
  ...SCREEN_NAMES,
  'Alarms',
  'Notifications',
  'Overlay',
  'SignOut',
  'StartUp',
  'Uncaught',
  'Other',
] as const;

export const ERROR_NAMES = [
  'ApiError',
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'Other',
] as const;
