import { addDays, getKstDay, getKstInstant } from '@mall/core/time/kst';
import type { Walk } from './walk.ts';

/** Beyond any published schedule. */
const FREE_DAY_OFFSET = 60;

async function walkSchedule({ context, asMember, asStaff }: Walk) {
  const today = getKstDay(context.clock.now());
  await asMember('GET /api/broadcasts', {
    query: {
      startsAt: getKstInstant(today).toISOString(),
      endsAt: getKstInstant(addDays(today, 1)).toISOString(),
    },
  });
  await asStaff('GET /api/staff/broadcasts', { query: { channel: 'tv', day: today } });
  await asStaff('GET /api/staff/channels');
  const { id, ...channel } = await asStaff('GET /api/staff/channels/{id}', { params: { id: 'tv' } });
  await asStaff('PUT /api/staff/channels/{id}', { params: { id }, body: channel });
}

export async function walkBroadcasts(walk: Walk): Promise<void> {
  const { context, product, asMember, asStaff } = walk;
  await walkSchedule(walk);

  const day = addDays(getKstDay(context.clock.now()), FREE_DAY_OFFSET);
  const input = {
    title: '특집 방송',
    channel: 'tv' as const,
    startsAt: getKstInstant(day).toISOString(),
    durationMinutes: 60,
    productIds: [product.id],
  };
  const broadcast = await asStaff('POST /api/staff/broadcasts', { body: input });
  await asStaff('GET /api/staff/broadcasts/{id}', { params: broadcast });
  await asStaff('PUT /api/staff/broadcasts/{id}', {
    params: broadcast,
    body: { ...input, version: broadcast.version },
  });
  await asStaff('POST /api/staff/broadcasts/{id}/extend', { params: broadcast, body: { minutes: 10 } });

  await asMember('GET /api/broadcasts/{id}', { params: broadcast });
  await asMember('PUT /api/broadcasts/{id}/alarm', { params: broadcast });
  await asMember('GET /api/broadcast-alarms');
  await asMember('DELETE /api/broadcasts/{id}/alarm', { params: broadcast });

  const targetDay = addDays(day, 1);
  await asStaff('POST /api/staff/broadcasts/copy-day', { body: { channel: 'tv', day, targetDay } });
  const { items: copies } = await asStaff('GET /api/staff/broadcasts', {
    variant: 'copied day',
    query: { channel: 'tv', day: targetDay },
  });
  for (const params of [broadcast, ...copies]) await asStaff('DELETE /api/staff/broadcasts/{id}', { params });
}
