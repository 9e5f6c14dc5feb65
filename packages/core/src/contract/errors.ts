import { accountErrorStatuses } from './errors/accounts.ts';
import { addressErrorStatuses } from './errors/addresses.ts';
import { afterSalesErrorStatuses } from './errors/after-sales.ts';
import { bankTransferErrorStatuses } from './errors/bank-transfers.ts';
import { broadcastErrorStatuses } from './errors/broadcasts.ts';
import { cartErrorStatuses } from './errors/cart.ts';
import { catalogErrorStatuses } from './errors/catalog.ts';
import { chatErrorStatuses } from './errors/chat.ts';
import { checkoutErrorStatuses } from './errors/checkout.ts';
import { commonErrorStatuses } from './errors/common.ts';
import { consoleErrorStatuses } from './errors/console.ts';
import { couponErrorStatuses } from './errors/coupons.ts';
import { giftErrorStatuses } from './errors/gifts.ts';
import { eventErrorStatuses } from './errors/events.ts';
import { inquiryErrorStatuses } from './errors/inquiries.ts';
import { liveErrorStatuses } from './errors/live.ts';
import { orderErrorStatuses } from './errors/orders.ts';
import { photoErrorStatuses } from './errors/photos.ts';
import { reviewErrorStatuses } from './errors/reviews.ts';
import { spreadsheetErrorStatuses } from './errors/spreadsheets.ts';
import { wishlistErrorStatuses } from './errors/wishlist.ts';

/** Every error code of the API, with its HTTP status. The app translates the code. */
export const errorStatuses = {
  ...commonErrorStatuses,
  ...accountErrorStatuses,
  ...consoleErrorStatuses,
  ...catalogErrorStatuses,
  ...couponErrorStatuses,
  ...cartErrorStatuses,
  ...addressErrorStatuses,
  ...orderErrorStatuses,
  ...checkoutErrorStatuses,
  ...bankTransferErrorStatuses,
  ...giftErrorStatuses,
  ...afterSalesErrorStatuses,
  ...inquiryErrorStatuses,
  ...chatErrorStatuses,
  ...eventErrorStatuses,
  ...broadcastErrorStatuses,
  ...wishlistErrorStatuses,
  ...photoErrorStatuses,
  ...reviewErrorStatuses,
  ...liveErrorStatuses,
  ...spreadsheetErrorStatuses,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** Values that the app interpolates into the translated message or acts on. */
export type ErrorDetails = Record<string, string | number | string[]>;

export interface FieldError {
  /** Dot-separated path within the body, query or parameters, such as `lines.0.qty`. */
  path: string;
  message: string;
}

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English for developers and logs; never shown to shoppers. */
  message: string;
  details?: ErrorDetails;
  fieldErrors?: FieldError[];
}
