import type { ClaimInput, ClaimSelection, Refund } from '@mall/core/contract/order-claims';
import { listClaimCauses } from '@mall/core/order-claims/claim-rules';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { closeCancelledGift } from '../gifts/cancel-gift.ts';
import { loadClaimableOrder } from '../order-claims/claimable-order.ts';
import { listExchangeOptions } from '../order-claims/exchange-options.ts';
import { lockClaim, type LockedClaim } from '../order-claims/move-claim.ts';
import { openClaim } from '../order-claims/open-claim.ts';
import { priceClaim } from '../order-claims/price-claim.ts';
import { getBuyerId, lockOrder, type OrderActor } from '../orders/lock-order.ts';

function assertCauseAllowed(actor: OrderActor, { kind, cause }: ClaimSelection): void {
  const causes = listClaimCauses(kind, actor);
  if (!causes.includes(cause)) {
    throw new ApiError('invalidInput', `The cause of this ${kind} must be one of ${causes.join(', ')}`);
  }
}

export async function previewRefund(
  context: Context,
  actor: OrderActor,
  orderId: string,
  selection: ClaimSelection,
): Promise<Refund> {
  assertCauseAllowed(actor, selection);
  await getBuyerId(context, actor, orderId);
  return priceClaim(await loadClaimableOrder(context, orderId), selection, context.clock.now()).refund;
}

export async function getExchangeOptions(context: Context, actor: OrderActor, orderId: string) {
  await getBuyerId(context, actor, orderId);
  const options = await listExchangeOptions(context, orderId);
  return { options: options.map(({ stock, ...option }) => ({ ...option, isSoldOut: stock === 0 })) };
}

/** Opens the claim once per `intent`, and returns its id. */
export async function requestClaim(
  context: Context,
  { actor, intent, orderId }: { actor: OrderActor; intent: Intent; orderId: string },
  input: ClaimInput,
): Promise<{ id: string }> {
  assertCauseAllowed(actor, input);
  return runTransaction(context, async (tx) => {
    await lockOrder(tx, actor, orderId);
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };

    const order = await loadClaimableOrder(tx, orderId);
    await openClaim(tx, order, { ...input, id, isByStaff: actor.isStaff });
    if (input.kind === 'cancellation') await closeCancelledGift(tx, orderId);
    return { id };
  });
}

/** Runs `update` on the locked claim, once per `intent`. */
export function updateClaim(
  context: Context,
  { actor, intent, claimId }: { actor: OrderActor; intent: Intent; claimId: string },
  update: (tx: TransactionContext, lockedClaim: LockedClaim) => Promise<void>,
): Promise<{ id: string }> {
  return runTransaction(context, async (tx) => {
    const lockedClaim = await lockClaim(tx, actor, claimId);
    const { isNew } = await claimIntent(tx, intent);
    if (isNew) await update(tx, lockedClaim);
    return { id: claimId };
  });
}
