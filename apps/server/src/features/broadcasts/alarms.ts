import { MAX_ALARMS } from '@mall/core/notifications/alarm-limit';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { productSummariesCache } from '../offers/product-summaries.ts';
import { selectBroadcasts } from './broadcast-queries.ts';
import { broadcastsByIdCache } from './schedule.ts';

function listAlarmedBroadcasts(context: Context, userId: string) {
  return selectBroadcasts(context)
    .innerJoin('broadcastAlarms', 'broadcastAlarms.broadcastId', 'broadcasts.id')
    .where('userId', '=', userId)
    .execute();
}

/** Soonest first. */
export async function listAlarms(context: Context, userId: string) {
  const broadcasts = await listAlarmedBroadcasts(context, userId);
  const mainProducts = await productSummariesCache.getMany(
    context,
    broadcasts.flatMap(({ productIds }) => productIds.slice(0, 1)),
  );
  return broadcasts.map((broadcast) => ({
    ...broadcast,
    image: mainProducts.find(({ id, isListed }) => isListed && id === broadcast.productIds[0])?.image ?? null,
  }));
}

export async function setAlarm(context: Context, userId: string, broadcastId: string): Promise<void> {
  const { startsAt } = requireFound(await broadcastsByIdCache.get(context, broadcastId), 'Broadcast');
  if (startsAt <= context.clock.now())
    throw new ApiError('broadcastAlreadyStarted', `The broadcast started at ${startsAt.toISOString()}`);

  await runTransaction(context, async (tx) => {
    await lockMember(tx, userId);
    const broadcasts = await listAlarmedBroadcasts(tx, userId);
    if (broadcasts.filter(({ id }) => id !== broadcastId).length >= MAX_ALARMS) {
      throw new ApiError('tooManyAlarms', `A member has at most ${MAX_ALARMS} alarms`, {
        details: { limit: MAX_ALARMS },
      });
    }
    await tx.db
      .insertInto('broadcastAlarms')
      .values({ broadcastId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeAlarm({ db }: Context, userId: string, broadcastId: string): Promise<void> {
  await db
    .deleteFrom('broadcastAlarms')
    .where((eb) => eb.and({ broadcastId, userId }))
    .execute();
}
