import { isRefundProvisional } from '@mall/core/order-claims/quote-refund';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import type { DB } from '../../platform/database/tables.generated.ts';
import { getOrder, getOrderForStaff } from '../orders/read-orders.ts';

const OPTION_COLUMNS = [
  'orderClaimUnits.skuId',
  'orderClaimUnits.optionLabel',
  'replacementSkuId',
  'replacementLabel',
] as const;

function selectClaimLines(eb: ExpressionBuilder<DB, 'orderClaims'>) {
  return eb
    .selectFrom('orderClaimUnits')
    .innerJoin('orderLines', 'orderLines.id', 'orderLineId')
    .select(({ fn }) => [
      'orderLines.id as lineId',
      'productId',
      'title',
      'image',
      'unitPrice',
      ...OPTION_COLUMNS,
      fn.countAll<number>().as('qty'),
    ])
    .whereRef('claimId', '=', 'orderClaims.id')
    .groupBy(['orderLines.id', ...OPTION_COLUMNS])
    .orderBy('orderLines.position');
}

/** Null until the claim's refund and any increase of it are sent. */
const refundSentAt = sql<Date | null>`(
  select sent_at from refunds
  where cause_key in ('claim:' || order_claims.id, 'claimIncrease:' || order_claims.id)
  order by sent_at desc nulls first limit 1
)`;

function listClaimRows({ db }: Context, orderId: string) {
  return db
    .selectFrom('orderClaims')
    .selectAll()
    .select((eb) => [
      jsonArrayFrom(selectClaimLines(eb)).as('lines'),
      jsonArrayFrom(
        eb
          .selectFrom('orderClaimAdjustments')
          .selectAll('orderClaimAdjustments')
          .whereRef('claimId', '=', 'orderClaims.id')
          .orderBy('kind'),
      ).as('adjustments'),
      refundSentAt.as('refundSentAt'),
    ])
    .where('orderId', '=', orderId)
    .orderBy('position', 'desc')
    .execute();
}

async function listOrderClaims(context: Context, orderId: string) {
  const claims = await listClaimRows(context, orderId);
  return claims.map((claim) => ({ ...claim, isProvisional: isRefundProvisional(claim, claims) }));
}

export async function getOrderDetail(context: Context, userId: string, orderId: string) {
  const [order, claims] = await Promise.all([
    getOrder(context, userId, orderId),
    listOrderClaims(context, orderId),
  ]);
  return {
    ...order,
    claims: claims.map((claim) => ({
      ...claim,
      ...(claim.isByStaff && { reason: '' }),
      ...(order.giftId !== null && { carrier: null, trackingNumber: null }),
    })),
  };
}

export async function getStaffOrderDetail(context: Context, orderId: string) {
  const [order, claims] = await Promise.all([
    getOrderForStaff(context, orderId),
    listOrderClaims(context, orderId),
  ]);
  const buyer = await context.db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where('id', '=', order.userId)
    .executeTakeFirstOrThrow();
  return { ...order, claims, buyer };
}

/** Returns the id of the order that has a shipment or a claim with `id`, or else `id` itself. */
export async function resolveOrderId({ db }: Context, id: string): Promise<string> {
  const owner = await db
    .selectFrom('shipments')
    .select('orderId')
    .where('id', '=', id)
    .unionAll(db.selectFrom('orderClaims').select('orderId').where('id', '=', id))
    .executeTakeFirst();
  return owner?.orderId ?? id;
}
