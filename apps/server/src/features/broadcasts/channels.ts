import type { Channel } from '@mall/core/broadcasts/schedule';
import type { ChannelUpdate, Schedule } from '@mall/core/contract/broadcasts';
import { MINUTE_MS } from '@mall/core/time/durations';
import { ApiError } from '../../platform/api-error.ts';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';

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

export async function updateChannel(context: Context, id: Channel, { streamUrl, version }: ChannelUpdate) {
  const channel = await context.db
    .updateTable('channels')
    .set({ streamUrl, version: version + 1 })
    .where('id', '=', id)
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirst();
  if (!channel) throw new ApiError('versionConflict', `Channel ${id} is no longer at version ${version}`);
  streamUrlsCache.invalidate(context);
  return channel;
}
