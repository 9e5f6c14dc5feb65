import { cardBenefitInputSchema, staffCardBenefitSchema } from '@mall/core/contract/card-benefits';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { fetchSortedPage } from '../console/sorted-page.ts';
import { cardBenefitsCache } from './card-benefits.ts';
import { listOfferedMethods } from './offered-methods.ts';

function selectBenefits(context: Context) {
  return context.db
    .selectFrom('cardBenefits')
    .selectAll()
    .select((eb) => [
      'validTo as sortKey',
      eb('paymentMethod', '=', anyOf(listOfferedMethods(context)))
        .$castTo<boolean>()
        .as('isMethodOffered'),
    ]);
}

export const registerCardBenefitEditor = defineEditorRoutes({
  table: 'cardBenefits',
  name: 'CardBenefit',
  inputSchema: cardBenefitInputSchema,
  recordSchema: staffCardBenefitSchema,
  querySchema: pageQuerySchema,
  rowSchema: staffCardBenefitSchema,
  list: (context, query) => fetchSortedPage(context, selectBenefits(context), 'latestFirst', query),
  find: (context, id) => selectBenefits(context).where('id', '=', id).executeTakeFirst(),
  insert: ({ db }, id, input) =>
    db
      .insertInto('cardBenefits')
      .values({ id, ...input })
      .execute(),
  update: ({ db }, id, input) => db.updateTable('cardBenefits').set(input).where('id', '=', id).execute(),
  invalidateCaches: cardBenefitsCache.invalidate,
});
