import { randomUUID } from 'node:crypto';
import { notificationMessages, type Notice } from '@mall/core/notifications/messages';
import type { MessageDefinition } from '@mall/core/notifications/types';
import { mapValues, uniq } from 'es-toolkit';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { sendMarketingNotice } from './marketing.ts';
import { storeNotifications } from './store-notifications.ts';

/** The most members to notify in one transaction, which holds up their own checkouts until it commits. */
export const NOTIFICATION_BATCH_SIZE = 1000;

function sendNotice(context: Context, userIds: string[], notice: Notice, causeKey: string | null) {
  const { type, isMarketing }: MessageDefinition = notificationMessages[notice.message];
  const values: Record<string, string | number | Date> = notice.params;
  const params = mapValues(values, (value) => (value instanceof Date ? value.toISOString() : value));
  const content = { type, targetId: notice.id, message: notice.message, params };
  return isMarketing
    ? sendMarketingNotice(context, userIds, { ...content, causeKey: causeKey ?? randomUUID() })
    : storeNotifications(context, userIds, { ...content, causeKey });
}

/** One round trip, unless it is marketing. Inside a transaction, the notice is stored with its cause or not at all. */
export function notifyMember(context: Context, userId: string, notice: Notice): Promise<void> {
  return sendNotice(context, [userId], notice, null);
}

/** Notifies each member once per `causeKey`, such as `live:<id>`, however often it is called. */
export function notifyMembers(
  context: Context,
  userIds: string[],
  notice: Notice,
  causeKey: string,
): Promise<void> {
  return sendNotice(context, uniq(userIds), notice, causeKey);
}

/**
 * Empties a waiting list of any length. Each batch is removed and notified in one transaction, so neither a crash nor
 * a concurrent run skips a member or notifies one twice.
 */
export async function notifyWaitingMembers(
  context: Context,
  notice: Notice,
  removeBatch: (tx: TransactionContext, batchSize: number) => Promise<{ userId: string }[]>,
): Promise<void> {
  let notifiedCount;
  do {
    notifiedCount = await runTransaction(context, async (tx) => {
      const userIds = (await removeBatch(tx, NOTIFICATION_BATCH_SIZE)).map((row) => row.userId);
      await sendNotice(tx, userIds, notice, null);
      return userIds.length;
    });
  } while (notifiedCount > 0);
}
