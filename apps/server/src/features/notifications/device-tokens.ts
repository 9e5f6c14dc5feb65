import type { DeliverySignal } from '@mall/core/contract/notifications';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { listNotificationsAfter } from './inbox.ts';

/** An older notification is no longer worth an alert; the inbox has it. */
const ALERT_LIFETIME_MS = 10 * MINUTE_MS;
const DELIVERY_TIMEOUT_MS = 7 * DAY_MS;

function selectLastSequence(userId: string, createdUntil: Date) {
  return sql<number>`(select coalesce(max(sequence), 0) from notifications where user_id = ${userId} and created_at <= ${createdUntil})`;
}

/** Called at each connection. A new device has missed nothing, and a known one only what is still worth an alert. */
export async function registerDevice(context: Context, viewer: Viewer) {
  const now = context.clock.now();
  const lastExpiredSequence = selectLastSequence(viewer.id, addDuration(now, -ALERT_LIFETIME_MS));
  const { token, deliveredSequence } = await context.db
    .insertInto('deviceTokens')
    .values({
      sessionId: viewer.sessionId,
      userId: viewer.id,
      deliveredSequence: selectLastSequence(viewer.id, now),
    })
    .onConflict((conflict) =>
      conflict.column('sessionId').doUpdateSet({
        deliveredSequence: sql`greatest(device_tokens.delivered_sequence, ${lastExpiredSequence})`,
      }),
    )
    .returning(['token', 'deliveredSequence'])
    .executeTakeFirstOrThrow();
  return { token, missed: await listNotificationsAfter(context, viewer.id, deliveredSequence) };
}

export async function unregisterDevice({ db }: Context, viewer: Viewer): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', viewer.sessionId).execute();
}

export async function recordDelivery(
  { db }: Context,
  viewer: Viewer,
  { token, sequence }: DeliverySignal,
): Promise<void> {
  await db
    .updateTable('deviceTokens')
    .set({ deliveredSequence: sequence })
    .where('sessionId', '=', viewer.sessionId)
    .where('token', '=', token)
    .where('deliveredSequence', '<', sequence)
    .execute();
}

/** A delivery has failed when the device leaves it unacknowledged for DELIVERY_TIMEOUT_MS. */
export const deleteStaleTokensJob: RecurringJob = {
  name: 'delete-stale-device-tokens',
  cron: '10 4 * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('deviceTokens')
      .where((eb) =>
        eb.exists(
          eb
            .selectFrom('notifications')
            .select('sequence')
            .whereRef('notifications.userId', '=', 'deviceTokens.userId')
            .whereRef('sequence', '>', 'deviceTokens.deliveredSequence')
            .where('createdAt', '<=', addDuration(clock.now(), -DELIVERY_TIMEOUT_MS)),
        ),
      )
      .execute();
  },
};
