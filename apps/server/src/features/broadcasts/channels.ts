import type { Channel } from '@mall/core/broadcasts/schedule';
import type { ChannelUpdate, Schedule } from '@mall/core/contract/broadcasts';
import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { advanceVersion } from '../console/advance-version.ts';

export function listChannels({ db }: Context) {
  return db.selectFrom('channels').selectAll().orderBy('id').execute();
}

export function getChannel({ db }: Context, id: Channel) {
  return db.selectFrom('channels').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export const streamUrlsCache = defineCachedValue<Schedule['streamUrls']>({
  name: 'channel-stream-urls',
  ttlMs: MINUTE_MS,
  async load(context) {
    const channels = await listChannels(context);
    return Object.fromEntries(channels.flatMap(({ id, streamUrl }) => (streamUrl ? [[id, streamUrl]] : [])));
  },
});

export function updateChannel(context: Context, id: Channel, { streamUrl, version }: ChannelUpdate) {
  return runTransaction(context, async (tx) => {
    await advanceVersion(tx, 'channels', id, version);
    await tx.db.updateTable('channels').set({ streamUrl }).where('id', '=', id).execute();
    streamUrlsCache.invalidate(tx);
    return getChannel(tx, id);
  });
}
