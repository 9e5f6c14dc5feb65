import type { ClaimCompletion } from '@mall/core/contract/after-sales';
import { getNextClaimStatus, type ClaimEvent } from '@mall/core/order-claims/claim-machine';
import type { Updateable } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import type { OrderClaims } from '../../platform/database/tables.generated.ts';
import { announceQueueChange } from '../console/queues.ts';
import { notifyMember } from '../notifications/notify.ts';
import { lockOrder, type OrderActor } from '../orders/lock-order.ts';
import { getRefundDueDay, refundClaim } from './claim-refund.ts';
import { releaseReplacements, restockUnits } from './claim-stock.ts';
import { getClaimTitle, loadClaimableOrder, type Claim, type ClaimableOrder } from './claimable-order.ts';
import { removeUnits } from './remove-units.ts';
import { reviseLaterRefunds } from './revise-refunds.ts';

/** A claim and its order, read after `lockOrder`. */
export interface LockedClaim {
  order: ClaimableOrder;
  claim: Claim;
}

export async function lockClaim(
  tx: TransactionContext,
  actor: OrderActor,
  claimId: string,
): Promise<LockedClaim> {
  const row = await tx.db
    .selectFrom('orderClaims')
    .select('orderId')
    .where('id', '=', claimId)
    .executeTakeFirst();
  const { orderId } = requireFound(row, 'Claim');
  await lockOrder(tx, actor, orderId);
  const order = await loadClaimableOrder(tx, orderId);
  const claim = order.claims.find(({ id }) => id === claimId);
  return { order, claim: requireFound(claim, 'Claim') };
}

async function moveClaim(
  tx: TransactionContext,
  claim: Claim,
  event: ClaimEvent,
  columns: Updateable<OrderClaims>,
): Promise<void> {
  const status = getNextClaimStatus(claim.status, event);
  if (!status) {
    throw new ApiError(
      'claimMoveNotAllowed',
      `Claim ${claim.id} is ${claim.status}, which does not allow ${event}`,
    );
  }
  await tx.db
    .updateTable('orderClaims')
    .set({ status, ...columns })
    .where('id', '=', claim.id)
    .execute();
  announceQueueChange(tx);
}

/** The goods are back, which starts the period for the refund or the replacement. */
export async function receiveClaim(tx: TransactionContext, { order, claim }: LockedClaim): Promise<void> {
  await moveClaim(tx, claim, 'receive', { dueOn: await getRefundDueDay(tx) });
  const params = { title: getClaimTitle(claim) };
  await notifyMember(tx, order.userId, { message: 'claimReceived', id: order.id, params });
}

export async function completeClaim(
  tx: TransactionContext,
  { order, claim }: LockedClaim,
  { isResellable, tracking }: ClaimCompletion,
): Promise<void> {
  if ((claim.kind === 'exchange') !== (tracking !== undefined)) {
    throw new ApiError('invalidInput', 'tracking is required for an exchange, and not allowed otherwise');
  }
  await moveClaim(tx, claim, 'complete', { closedAt: tx.clock.now(), ...tracking });
  if (claim.kind === 'return') await removeUnits(tx, order, claim.units, 'return');
  await refundClaim(tx, order, claim);
  const params = { title: getClaimTitle(claim), refundWon: claim.refundWon };
  await notifyMember(tx, order.userId, { message: `${claim.kind}Completed`, id: order.id, params });
  if (claim.kind === 'return') await reviseLaterRefunds(tx, order.id, claim);
  if (isResellable) await restockUnits(tx, claim);
}

async function releaseVoidClaim(tx: TransactionContext, { order, claim }: LockedClaim): Promise<void> {
  if (claim.kind === 'exchange') await releaseReplacements(tx, claim);
  else await reviseLaterRefunds(tx, order.id, claim);
}

export async function withdrawClaim(tx: TransactionContext, { order, claim }: LockedClaim): Promise<void> {
  await moveClaim(tx, claim, 'withdraw', { closedAt: tx.clock.now() });
  const params = { title: getClaimTitle(claim) };
  await notifyMember(tx, order.userId, { message: 'claimWithdrawn', id: order.id, params });
  await releaseVoidClaim(tx, { order, claim });
}

export async function rejectClaim(
  tx: TransactionContext,
  { order, claim }: LockedClaim,
  reason: string,
): Promise<void> {
  await moveClaim(tx, claim, 'reject', { closedAt: tx.clock.now(), rejectionReason: reason });
  const params = { title: getClaimTitle(claim), reason };
  await notifyMember(tx, order.userId, { message: 'claimRejected', id: order.id, params });
  await releaseVoidClaim(tx, { order, claim });
}
