import { idSchema } from '@mall/core/contract/fields';
import {
  heartsSignalSchema,
  liveStateSchema,
  type LiveDetail,
  type LiveEvent,
} from '@mall/core/contract/live';
import { isEqual } from 'es-toolkit';
import { defineServerState } from '../../platform/cluster/server-state.ts';
import type { Context } from '../../platform/context.ts';
import { publishTransientEvent } from '../../platform/realtime/publish.ts';
import type { LocalRoom, TopicHandler } from '../../platform/realtime/topic-handler.ts';
import { AUDIENCE_INTERVAL_MS, getAudience, reportViewerCount, saveHearts } from './audience.ts';
import { listMessagesAfter } from './messages.ts';
import { repeatTask } from './repeat-task.ts';
import { getStreamDetail } from './stream-detail.ts';
import { streamsCache } from './stream-queries.ts';

const BATCH_INTERVAL_MS = 100;
const UPDATE_INTERVAL_MS = 250;

/** By stream id: the hearts that this process has received since its last batch. */
const getPendingHearts = defineServerState(() => new Map<string, number>());

async function isLive(context: Context, id: string): Promise<boolean> {
  return (await streamsCache.get(context, id))?.status === 'live';
}

function listChanges(previous: LiveDetail | undefined, { state, products }: LiveDetail): LiveEvent[] {
  const events: LiveEvent[] = products
    .filter((product, index) => !isEqual(product, previous?.products[index]))
    .map((product) => ({ type: 'product', product }));
  if (!isEqual(state, previous?.state)) events.push({ type: 'state', state: liveStateSchema.encode(state) });
  return events;
}

/** Compares cached values, so it catches every cause of a change, in any process, at no query while nothing changes. */
function watchDetail(context: Context, id: string, room: LocalRoom) {
  let sentDetail: LiveDetail | undefined;
  return repeatTask(context, 'live-detail', UPDATE_INTERVAL_MS, async () => {
    const detail = await getStreamDetail(context, id);
    const events = listChanges(sentDetail, detail);
    if (events.length > 0) room.sendEvents(events);
    sentDetail = detail;
  });
}

function watchAudience(context: Context, id: string, room: LocalRoom) {
  return repeatTask(context, 'live-audience', AUDIENCE_INTERVAL_MS, async () => {
    if (!(await isLive(context, id))) return;
    // The host's console joins the room too.
    const shoppers = room.listSubscribers().filter((viewer) => viewer?.role !== 'merchandiser');
    await reportViewerCount(context, id, shoppers.length);
    const event: LiveEvent = { type: 'audience', ...(await getAudience(context, id)) };
    room.sendEvents([event]);
  });
}

/** However many viewers tap, each process makes one event and one write per batch. */
function watchHearts(context: Context, id: string) {
  const pendingHearts = getPendingHearts(context);
  return repeatTask(context, 'live-hearts', UPDATE_INTERVAL_MS, async () => {
    const count = pendingHearts.get(id);
    pendingHearts.delete(id);
    if (count === undefined || !(await isLive(context, id))) return;
    await saveHearts(context, id, count);
    const event: LiveEvent = { type: 'hearts', count };
    publishTransientEvent(context, `live:${id}`, event);
  });
}

export const liveTopic: TopicHandler = {
  kind: 'live',
  batchIntervalMs: BATCH_INTERVAL_MS,
  isLossy: true,

  canJoin: async (context, _viewer, id) =>
    idSchema.safeParse(id).success && (await streamsCache.get(context, id)) !== undefined,

  async readEventsAfter(context, id, sequence) {
    return (await listMessagesAfter(context, id, sequence)).map((message) => ({
      type: 'message',
      ...message,
    }));
  },

  onSignal(context, _viewer, id, signal) {
    const hearts = heartsSignalSchema.safeParse(signal).data;
    const pendingHearts = getPendingHearts(context);
    if (hearts) pendingHearts.set(id, (pendingHearts.get(id) ?? 0) + hearts.count);
  },

  onRoomOpen(context, id, room) {
    const stopFunctions = [
      watchDetail(context, id, room),
      watchAudience(context, id, room),
      watchHearts(context, id),
    ];
    return () => {
      for (const stopTask of stopFunctions) void stopTask();
      getPendingHearts(context).delete(id);
    };
  },
};
