import type { CardBenefit } from '@mall/core/pricing/types';
import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { listOfferedMethods } from './offered-methods.ts';

/** The unexpired benefits of the methods that the mall offers. A write to `card_benefits` must invalidate it. */
export const cardBenefitsCache = defineCachedValue<CardBenefit[]>({
  name: 'card-benefits',
  ttlMs: MINUTE_MS,
  load: (context) =>
    context.db
      .selectFrom('cardBenefits')
      .select(['id', 'paymentMethod', 'discountPercent', 'maxDiscount', 'minOrder', 'validTo'])
      .where('validTo', '>', context.clock.now())
      .where('paymentMethod', '=', anyOf(listOfferedMethods(context)))
      .orderBy('validTo')
      .orderBy('id')
      .execute(),
});
