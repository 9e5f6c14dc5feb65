import { addDuration, HOUR_MS } from '@mall/core/time/durations';
import type { Walk } from './walk.ts';

async function walkRoom({ member, product, asMember, asStaff }: Walk, { id }: { id: string }) {
  const params = { id };
  await asMember('GET /api/live-streams/{id}', { params });
  await asStaff('PATCH /api/staff/live-streams/{id}/controls', {
    params,
    body: { pinnedProductId: product.id },
  });

  const { id: messageId } = await asMember('POST /api/live-streams/{id}/messages', {
    params,
    body: { text: '언제 와요?' },
  });
  await asMember('GET /api/live-streams/{id}/messages', { params });
  await asStaff('DELETE /api/staff/live-streams/{id}/messages/{messageId}', { params: { id, messageId } });
  await asStaff('POST /api/staff/live-streams/{id}/messages/{messageId}/mute', { params: { id, messageId } });
  await asStaff('DELETE /api/staff/live-streams/{id}/mutes/{userId}', { params: { id, userId: member.id } });

  const { id: couponId } = await asStaff('POST /api/staff/live-streams/{id}/drops', {
    params,
    body: { value: 5000, minOrder: 0, totalLimit: 100 },
  });
  await asMember('GET /api/live-streams/{id}/drops/{couponId}', { params: { id, couponId } });
  await asMember('POST /api/live-streams/{id}/drops/{couponId}/claim', { params: { id, couponId } });
  await asStaff('GET /api/staff/live-streams/{id}/report', { params });
}

async function walkStreamLists({ asMember, asStaff }: Walk) {
  for (const status of ['live', 'scheduled', 'ended']) {
    await asMember('GET /api/live-streams', { variant: status, query: { status } });
  }
  await asStaff('GET /api/staff/live-streams');
  await asStaff('PUT /api/staff/live-word-list', { body: await asStaff('GET /api/staff/live-word-list') });
}

export async function walkLive(walk: Walk): Promise<void> {
  const { context, product, asMember, asStaff } = walk;
  const input = {
    title: '오늘의 라이브 특가',
    hostName: '쇼호스트 하나',
    startsAt: addDuration(context.clock.now(), HOUR_MS).toISOString(),
    productIds: [product.id],
    streamUrl: 'https://example.com/live.m3u8',
    replayUrl: null,
  };
  const stream = await asStaff('POST /api/staff/live-streams', { body: input });
  await asStaff('GET /api/staff/live-streams/{id}', { params: stream });
  await asStaff('PUT /api/staff/live-streams/{id}', {
    params: stream,
    body: { ...input, version: stream.version },
  });
  await asStaff('POST /api/staff/live-streams/{id}/rotate-key', { params: stream });

  await asMember('PUT /api/live-streams/{id}/alarm', { params: stream });
  await asMember('GET /api/live-alarms');
  await asMember('DELETE /api/live-streams/{id}/alarm', { params: stream });

  await asStaff('POST /api/staff/live-streams/{id}/start', { params: stream });
  await walkStreamLists(walk);
  await walkRoom(walk, stream);
  await asStaff('POST /api/staff/live-streams/{id}/end', { params: stream });
  await asStaff('DELETE /api/staff/live-streams/{id}', { params: stream });
}
