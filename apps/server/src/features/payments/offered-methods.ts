import { paymentMethodSchema, type PaymentMethod } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';

export function listOfferedMethods({ payments }: Context): PaymentMethod[] {
  return paymentMethodSchema.options.filter((method) => payments[method]);
}
