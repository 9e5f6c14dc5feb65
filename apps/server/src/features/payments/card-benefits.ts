import type { PaymentMethod } from '@mall/core/contract/fields';
import type { CardBenefit } from '@mall/core/pricing/types';
import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { listOfferedMethods } from './offered-methods.ts';

const benefitsQuery = defineQuery(
  ({ db }, { now, methods }: Placeholders<{ now: Date; methods: PaymentMethod[] }>) =>
    db
      .selectFrom('cardBenefits')
      .select(['id', 'paymentMethod', 'discountPercent', 'maxDiscount', 'minOrder', 'validTo'])
      .where('validTo', '>', now)
      .where('paymentMethod', '=', anyOf(methods))
      .orderBy('validTo')
      .orderBy('id'),
);

/** The unexpired benefits of the methods that the mall offers. A write to `card_benefits` must invalidate it. */
export const cardBenefitsCache = defineCachedValue<CardBenefit[]>({
  name: 'card-benefits',
  ttlMs: MINUTE_MS,
  load: (context) =>
    benefitsQuery.execute(context, { now: context.clock.now(), methods: listOfferedMethods(context) }),
});
