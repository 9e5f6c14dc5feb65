import { isClaimVoid } from '@mall/core/order-claims/claim-machine';
import { isHoldingUnits } from '@mall/core/order-claims/claim-rules';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';

function selectUnits({ db }: Context, orderId: string) {
  return db
    .selectFrom('orderUnits')
    .innerJoin('orderLines', 'orderLines.id', 'orderUnits.orderLineId')
    .selectAll('orderUnits')
    .select(['shipmentId', 'skuId', 'unitPrice', 'title', 'optionLabel'])
    .where('orderId', '=', orderId)
    .orderBy('position')
    .orderBy('unitIndex');
}

function selectClaims({ db }: Context, orderId: string) {
  return db
    .selectFrom('orderClaims')
    .select((eb) => [
      'id',
      'position',
      'kind',
      'cause',
      'status',
      'refundWon',
      jsonArrayFrom(
        eb
          .selectFrom('orderClaimUnits')
          .innerJoin('orderLines', 'orderLines.id', 'orderLineId')
          .selectAll('orderClaimUnits')
          .select('title')
          .whereRef('claimId', '=', 'orderClaims.id')
          .orderBy('orderLines.position'),
      ).as('units'),
      jsonArrayFrom(
        eb
          .selectFrom('orderClaimAdjustments')
          .selectAll('orderClaimAdjustments')
          .whereRef('claimId', '=', 'orderClaims.id'),
      ).as('adjustments'),
    ])
    .where('orderId', '=', orderId)
    .orderBy('position');
}

export interface UnitReference {
  orderLineId: string;
  unitIndex: number;
}

export function getUnitKey({ orderLineId, unitIndex }: UnitReference): string {
  return `${orderLineId}:${unitIndex}`;
}

/** Reads, in one statement, everything that pricing or settling a claim depends on. */
export async function loadClaimableOrder(context: Context, orderId: string) {
  const { db } = context;
  const order = await db
    .selectFrom('orders')
    .select([
      'id',
      'userId',
      'attemptId',
      'paymentMethod',
      jsonArrayFrom(
        db
          .selectFrom('shipments')
          .select(['id', 'status', 'shippingFee', 'deliveredAt'])
          .where('orderId', '=', orderId),
      ).as('shipments'),
      jsonArrayFrom(db.selectFrom('orderDiscounts').selectAll().where('orderId', '=', orderId)).as(
        'discounts',
      ),
      jsonArrayFrom(selectUnits(context, orderId)).as('units'),
      jsonArrayFrom(selectClaims(context, orderId)).as('claims'),
    ])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();

  const activeClaims = order.claims.filter((claim) => !isClaimVoid(claim.status));
  // A later claim overwrites an earlier one, which can only be a completed exchange.
  const latestClaimsByUnit = new Map(
    activeClaims.flatMap((claim) => claim.units.map((unit) => [getUnitKey(unit), { claim, unit }] as const)),
  );
  const units = order.units.map((unit) => {
    const latest = latestClaimsByUnit.get(getUnitKey(unit));
    return {
      ...unit,
      /** What the member has now, which an exchange changes. */
      heldSkuId: latest?.unit.replacementSkuId ?? unit.skuId,
      heldLabel: latest?.unit.replacementLabel ?? unit.optionLabel,
      isClaimable: !latest || !isHoldingUnits(latest.claim),
    };
  });
  return { ...order, units };
}

export type ClaimableOrder = Awaited<ReturnType<typeof loadClaimableOrder>>;
export type OrderUnit = ClaimableOrder['units'][number];
export type Claim = ClaimableOrder['claims'][number];

/** Replaces the unit references of each claim with the order's own units, which the refund rules compare by identity. */
export function resolveClaimUnits(order: ClaimableOrder) {
  const unitsByKey = new Map(order.units.map((unit) => [getUnitKey(unit), unit]));
  const claims = order.claims.map((claim) => ({
    ...claim,
    units: claim.units.flatMap((reference) => unitsByKey.get(getUnitKey(reference)) ?? []),
  }));
  return { ...order, claims };
}

export function getClaimTitle(claim: { units: readonly { title: string }[] }): string {
  return claim.units[0]?.title ?? '';
}
