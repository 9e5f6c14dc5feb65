import type { ClaimStatus } from '@mall/core/contract/claim-states';
import type { ClaimInput, ClaimSelection, Refund } from '@mall/core/contract/order-claims';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { announceQueueChange } from '../console/queues.ts';
import { notifyMember } from '../notifications/notify.ts';
import { getRefundDueDay } from './claim-refund.ts';
import { holdReplacements } from './claim-stock.ts';
import { getClaimTitle, type Claim, type ClaimableOrder, type OrderUnit } from './claimable-order.ts';
import { listExchangeOptions } from './exchange-options.ts';
import { completeClaim } from './move-claim.ts';
import { priceClaim } from './price-claim.ts';
import { removeUnits } from './remove-units.ts';

interface ClaimRequest extends ClaimSelection, Pick<ClaimInput, 'reason'> {
  id: string;
  isByStaff: boolean;
  /** Left out where no person was shown a refund. */
  expectedRefundWon?: number;
}

function assertRefundAccepted({ refundWon }: Refund, expectedRefundWon = refundWon): void {
  if (refundWon < 0) {
    throw new ApiError('deductionExceedsRefund', `The lost benefits exceed the refund by ${-refundWon} won`);
  }
  if (refundWon !== expectedRefundWon) {
    throw new ApiError('refundChanged', `The refund is ${refundWon} won, not ${expectedRefundWon}`);
  }
}

/** Returns the replacement of each of `units`, in their order. */
async function chooseReplacements(
  tx: TransactionContext,
  orderId: string,
  lines: ClaimSelection['lines'],
  units: OrderUnit[],
) {
  const options = await listExchangeOptions(tx, orderId);
  return units.map(({ orderLineId, heldSkuId }) => {
    const skuId = lines.find((line) => line.lineId === orderLineId)?.replacementSkuId ?? heldSkuId;
    const replacement = options.find((option) => option.lineId === orderLineId && option.skuId === skuId);
    if (!replacement?.stock) {
      throw new ApiError(
        'replacementUnavailable',
        `SKU ${skuId} is sold out, or not an option of the same price`,
      );
    }
    return replacement;
  });
}

async function insertClaimDetails(tx: TransactionContext, { units, adjustments }: Claim): Promise<void> {
  // A claim can have more units than a statement has room for parameters, so they go as one JSON value.
  await sql`
    insert into order_claim_units
      (claim_id, order_line_id, unit_index, sku_id, option_label, replacement_sku_id, replacement_label)
    select * from json_to_recordset(${JSON.stringify(units)}) as units (
      "claimId" uuid, "orderLineId" uuid, "unitIndex" int, "skuId" uuid, "optionLabel" text,
      "replacementSkuId" uuid, "replacementLabel" text
    )`.execute(tx.db);
  if (adjustments.length > 0) await tx.db.insertInto('orderClaimAdjustments').values(adjustments).execute();
}

async function insertClaim(
  tx: TransactionContext,
  order: ClaimableOrder,
  request: ClaimRequest,
  { units, refund }: { units: OrderUnit[]; refund: Refund },
): Promise<Claim> {
  const { id: claimId, kind, lines } = request;
  const status: ClaimStatus = kind === 'cancellation' ? 'stopping' : 'requested';
  const row = {
    ...omit(request, ['lines', 'expectedRefundWon']),
    orderId: order.id,
    position: order.claims.length,
    status,
    goodsWon: refund.goodsWon,
    refundWon: refund.refundWon,
    dueOn: kind === 'cancellation' ? await getRefundDueDay(tx) : null,
    createdAt: tx.clock.now(),
  };
  await tx.db.insertInto('orderClaims').values(row).execute();

  const replacements = kind === 'exchange' ? await chooseReplacements(tx, order.id, lines, units) : [];
  const claim = {
    ...row,
    adjustments: refund.adjustments.map((adjustment) => ({ ...adjustment, claimId })),
    units: units.map(({ orderLineId, unitIndex, heldSkuId, heldLabel, title }, index) => ({
      claimId,
      orderLineId,
      unitIndex,
      title,
      skuId: heldSkuId,
      optionLabel: heldLabel,
      replacementSkuId: replacements[index]?.skuId ?? null,
      replacementLabel: replacements[index]?.label ?? null,
    })),
  };
  await insertClaimDetails(tx, claim);
  return claim;
}

/**
 * A cancellation takes its units out of the order at once. It is also refunded at once, unless a seller already has
 * one of its shipments. The caller loaded `order` after `lockOrder`.
 */
export async function openClaim(
  tx: TransactionContext,
  order: ClaimableOrder,
  request: ClaimRequest,
): Promise<void> {
  const { kind } = request;
  const pricedClaim = priceClaim(order, request, tx.clock.now());
  assertRefundAccepted(pricedClaim.refund, request.expectedRefundWon);
  const claim = await insertClaim(tx, order, request, pricedClaim);

  if (kind === 'cancellation') {
    await removeUnits(tx, order, claim.units, 'cancel');
    if (pricedClaim.shipments.every(({ status }) => status === 'paid')) {
      // Units that the seller cannot supply must not go on sale again.
      await completeClaim(tx, { order, claim }, { isResellable: request.cause !== 'unavailable' });
      return;
    }
  }
  await notifyMember(tx, order.userId, {
    message: `${kind}Requested`,
    id: order.id,
    params: { title: getClaimTitle(claim) },
  });
  announceQueueChange(tx);
  if (kind === 'exchange') await holdReplacements(tx, claim);
}
