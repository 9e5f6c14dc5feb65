import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import { releaseCoupons } from '../coupons/hold-coupons.ts';
import { moveShipments } from '../orders/move-shipments.ts';
import { getUnitKey, type ClaimableOrder, type UnitReference } from './claimable-order.ts';

const UNIT_STATUSES = { cancel: 'cancelled', return: 'returned' } as const;

/** Takes `units` out of the order, with the shipments that they empty and the coupons that go back with them. */
export async function removeUnits(
  tx: TransactionContext,
  order: ClaimableOrder,
  units: readonly UnitReference[],
  event: keyof typeof UNIT_STATUSES,
): Promise<void> {
  await sql`
    update order_units set status = ${UNIT_STATUSES[event]}
    where (order_line_id, unit_index) in (
      select * from unnest(
        ${units.map((unit) => unit.orderLineId)}::uuid[], ${units.map((unit) => unit.unitIndex)}::int[]
      )
    )`.execute(tx.db);

  const removedKeys = new Set(units.map(getUnitKey));
  const liveUnits = order.units.filter((unit) => unit.status === 'live');
  const remainingUnits = liveUnits.filter((unit) => !removedKeys.has(getUnitKey(unit)));

  const emptiedShipmentIds = new Set(liveUnits.map((unit) => unit.shipmentId));
  for (const unit of remainingUnits) emptiedShipmentIds.delete(unit.shipmentId);
  if (emptiedShipmentIds.size > 0) await moveShipments(tx, order.id, event, [...emptiedShipmentIds]);

  const returnedCouponIds = order.discounts
    .filter(({ kind, scopeSkuIds }) =>
      kind === 'lineCoupon'
        ? !remainingUnits.some((unit) => scopeSkuIds.includes(unit.skuId))
        : kind === 'cartCoupon' && remainingUnits.length === 0,
    )
    .map((discount) => discount.sourceId);
  if (returnedCouponIds.length > 0) await releaseCoupons(tx, order.id, returnedCouponIds);
}
