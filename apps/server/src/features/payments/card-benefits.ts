import type { PaymentMethod } from '@mall/core/contract/fields';
import type { CardBenefit } from '@mall/core/pricing/types';
import { MINUTE_MS } from '@mall/core/time/durations';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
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

/** The unexpired benefits of the methods that the mall offers. */
function queryBenefits(context: Context): Promise<CardBenefit[]> {
  return benefitsQuery.execute(context, { now: context.clock.now(), methods: listOfferedMethods(context) });
}

/** For display. A write to `card_benefits` must invalidate it. */
export const cardBenefitsCache = defineCachedValue({
  name: 'card-benefits',
  ttlMs: MINUTE_MS,
  load: queryBenefits,
});

const loadBenefitBatch = batchLoads(queryBenefits);

/** Reads past the cache, for a charge. Concurrent callers share one query. */
export function loadCurrentBenefits(context: Context): Promise<CardBenefit[]> {
  return loadBenefitBatch(context, []);
}
