import { MAX_AMOUNT_WON } from '@mall/core/contract/fields';
import type { Quote } from '@mall/core/pricing/quote';
import { ApiError } from '../../platform/api-error.ts';

export function assertOrderSize({ subtotal, shippingFee }: Quote): void {
  if (subtotal + shippingFee > MAX_AMOUNT_WON) {
    throw new ApiError('orderTooLarge', `An order may cost at most ${MAX_AMOUNT_WON} won before discounts`);
  }
}
