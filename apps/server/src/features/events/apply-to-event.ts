import type { EntryInput } from '@mall/core/contract/events';
import { findEntryRefusal } from '@mall/core/events/eligibility';
import { ApiError, createFieldError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { lockMemberAndClaimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { markAddressUsed } from '../addresses/address-book.ts';
import { issueEventCoupon } from '../coupons/issue-coupons.ts';
import { listProductOptions } from './read-events.ts';

async function resolveDelivery(tx: TransactionContext, userId: string, productId: string, input: EntryInput) {
  const address = input.addressId && (await markAddressUsed(tx, userId, input.addressId));
  if (!address) throw createFieldError('addressId', 'addressId is not in the address book of this member');

  const options = await listProductOptions(tx, productId);
  const option = options.find(({ id }) => id === input.optionId);
  if (options.length > 0 && !option)
    throw createFieldError('optionId', `optionId is not an option of product ${productId}`);
  return { address, optionId: option?.id };
}

export function applyToEvent(
  context: Context,
  intent: Intent,
  eventId: string,
  input: EntryInput,
): Promise<void> {
  const { userId } = intent;
  return runTransaction(context, async (tx) => {
    // The shared lock makes an edit or an announcement wait for the entries that are being written.
    const event = requireFound(
      await tx.db.selectFrom('events').selectAll().where('id', '=', eventId).forShare().executeTakeFirst(),
      'Event',
    );
    const { member, id, isNew } = await lockMemberAndClaimIntent(tx, intent);
    if (!isNew) return;

    const earlierEntry = await tx.db
      .selectFrom('eventEntries')
      .select('id')
      .where('eventId', '=', eventId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    const appliedAt = tx.clock.now();
    const refusal = findEntryRefusal(
      event,
      { level: member.level, hasApplied: earlierEntry !== undefined },
      appliedAt,
    );
    if (refusal) throw new ApiError(refusal, `The member cannot apply to event ${eventId}`);

    const delivery = event.productId ? await resolveDelivery(tx, userId, event.productId, input) : {};
    await tx.db
      .insertInto('eventEntries')
      .values({ id, eventId, userId, appliedAt, comment: input.comment, ...delivery })
      .execute();
    if (event.couponId && event.couponTiming === 'entry') {
      await issueEventCoupon(tx, { couponId: event.couponId, eventId, userIds: [userId] });
    }
  });
}
