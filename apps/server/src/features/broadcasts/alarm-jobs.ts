import { idSchema } from '@mall/core/contract/fields';
import type { Notice } from '@mall/core/notifications/messages';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyOf, anyRowOf } from '../../platform/database/expressions.ts';
import { defineJob, type RecurringJob } from '../../platform/jobs/define-job.ts';
import { NOTIFICATION_BATCH_SIZE, notifyMembers, notifyWaitingMembers } from '../notifications/notify.ts';
import { selectBroadcasts } from './broadcast-queries.ts';

function selectBroadcastsWithAlarms(context: Context) {
  return selectBroadcasts(context).where(
    'id',
    'in',
    context.db.selectFrom('broadcastAlarms').select('broadcastId'),
  );
}

function selectAlarmHolders({ db }: Context, broadcastId: string) {
  return db
    .selectFrom('broadcastAlarms')
    .select('userId')
    .where('broadcastId', '=', broadcastId)
    .orderBy('userId');
}

function notifyAndRemoveAlarms(context: Context, notice: Notice) {
  return notifyWaitingMembers(context, notice, (tx, batchSize) =>
    tx.db
      .deleteFrom('broadcastAlarms')
      .where('broadcastId', '=', notice.id)
      .where('userId', '=', anyRowOf(selectAlarmHolders(tx, notice.id).limit(batchSize)))
      .returning('userId')
      .execute(),
  );
}

async function notifyAlarmHolders(context: Context, notice: Notice, causeKey: string) {
  let lastUserId: string | undefined;
  do {
    let query = selectAlarmHolders(context, notice.id).limit(NOTIFICATION_BATCH_SIZE);
    if (lastUserId) query = query.where('userId', '>', lastUserId);
    const userIds = (await query.execute()).map((alarm) => alarm.userId);
    await notifyMembers(context, userIds, notice, causeKey);
    lastUserId = userIds.at(-1);
  } while (lastUserId);
}

export const sendDueAlarmsJob: RecurringJob = {
  name: 'send-broadcast-alarms',
  cron: '* * * * *',
  async run(context) {
    const now = context.clock.now();
    for (const { id, title, endsAt } of await selectBroadcastsWithAlarms(context)
      .where('startsAt', '<=', now)
      .execute()) {
      if (endsAt > now) {
        await notifyAndRemoveAlarms(context, { message: 'broadcastStarted', id, params: { title } });
      } else {
        // The server was down for the whole broadcast, so "on air" would be false.
        await context.db.deleteFrom('broadcastAlarms').where('broadcastId', '=', id).execute();
      }
    }
  },
};

/** The notice also makes an open app move the alarm that it scheduled on the device. */
export const announceMovesJob = defineJob({
  name: 'announce-broadcast-moves',
  schema: z.object({ broadcastIds: z.array(idSchema) }),
  async run(context, { broadcastIds }) {
    const broadcasts = await selectBroadcastsWithAlarms(context)
      .where('id', '=', anyOf(broadcastIds))
      .execute();
    for (const { id, title, startsAt, version } of broadcasts) {
      await notifyAlarmHolders(
        context,
        { message: 'broadcastMoved', id, params: { title, startsAt } },
        `broadcast-move:${id}:${version}`,
      );
    }
  },
});

export const announceCancellationJob = defineJob({
  name: 'announce-broadcast-cancellation',
  schema: z.object({ id: idSchema, title: z.string() }),
  run: (context, { id, title }) =>
    notifyAndRemoveAlarms(context, { message: 'broadcastCancelled', id, params: { title } }),
});
