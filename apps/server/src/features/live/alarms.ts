import { idParamsSchema } from '@mall/core/contract/fields';
import { MAX_ALARMS } from '@mall/core/notifications/alarm-limit';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { NOTIFICATION_BATCH_SIZE, notifyMembers, notifyWaitingMembers } from '../notifications/notify.ts';
import { selectStreams } from './stream-queries.ts';

/** Soonest first. */
export function listAlarms(context: Context, userId: string) {
  return selectStreams(context)
    .innerJoin('liveAlarms', 'liveAlarms.liveStreamId', 'liveStreams.id')
    .where('userId', '=', userId)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .execute();
}

export function setAlarm(context: Context, userId: string, liveStreamId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockMember(tx, userId);
    // The share lock makes going live wait for this alarm, so that its member is notified too.
    const stream = await selectStreams(tx).where('id', '=', liveStreamId).forShare().executeTakeFirst();
    if (requireFound(stream, 'Live stream').status !== 'scheduled')
      throw new ApiError('streamAlreadyStarted', `Live stream ${liveStreamId} is no longer scheduled`);

    const now = tx.clock.now();
    const alarms = await listAlarms(tx, userId);
    if (alarms.filter(({ id, startsAt }) => id !== liveStreamId && startsAt > now).length >= MAX_ALARMS) {
      throw new ApiError('tooManyAlarms', `A member has at most ${MAX_ALARMS} live alarms`, {
        details: { limit: MAX_ALARMS },
      });
    }
    await tx.db
      .insertInto('liveAlarms')
      .values({ liveStreamId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeAlarm({ db }: Context, userId: string, liveStreamId: string): Promise<void> {
  await db
    .deleteFrom('liveAlarms')
    .where((eb) => eb.and({ liveStreamId, userId }))
    .execute();
}

function selectAlarmHolders({ db }: Context, liveStreamId: string) {
  return db
    .selectFrom('liveAlarms')
    .select('userId')
    .where('liveStreamId', '=', liveStreamId)
    .orderBy('userId');
}

/** Notifies each member who set an alarm and removes it, so nobody is alerted twice. */
export const releaseAlarmsJob = defineJob({
  name: 'release-live-alarms',
  schema: idParamsSchema.extend({ title: z.string(), message: z.enum(['liveStarted', 'liveCancelled']) }),
  run: (context, { id, title, message }) =>
    notifyWaitingMembers(context, { message, id, params: { title } }, (tx, batchSize) =>
      tx.db
        .deleteFrom('liveAlarms')
        .where('liveStreamId', '=', id)
        .where('userId', '=', anyRowOf(selectAlarmHolders(tx, id).limit(batchSize)))
        .returning('userId')
        .execute(),
    ),
});

export const announceMoveJob = defineJob({
  name: 'announce-live-move',
  schema: idParamsSchema,
  async run(context, { id }) {
    const stream = await selectStreams(context).where('id', '=', id).executeTakeFirst();
    if (stream?.status !== 'scheduled') return;
    const { title, startsAt, version } = stream;
    const holderIds = (await selectAlarmHolders(context, id).execute()).map(({ userId }) => userId);
    for (const userIds of chunk(holderIds, NOTIFICATION_BATCH_SIZE)) {
      await notifyMembers(
        context,
        userIds,
        { message: 'liveMoved', id, params: { title, startsAt } },
        `live-move:${id}:${version}`,
      );
    }
  },
});
