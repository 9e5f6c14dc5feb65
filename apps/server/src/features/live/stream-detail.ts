import type { LiveDetail } from '@mall/core/contract/live';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import type { Context } from '../../platform/context.ts';
import { API_PREFIX } from '../../platform/http/api.ts';
import { toCouponView } from '../coupons/coupon-queries.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { getStream, type Stream } from './stream-queries.ts';
import { PLAYLIST_FILE_NAME } from './write-hls.ts';

/** After this, viewers are told that there is no replay. It still appears if a later retry of the copy succeeds. */
const REPLAY_TIMEOUT_MS = 15 * MINUTE_MS;

function isReplayPending({ recordingStatus, endedAt }: Stream, now: Date): boolean {
  return recordingStatus === 'pending' && endedAt !== null && now < addDuration(endedAt, REPLAY_TIMEOUT_MS);
}

function getVideoUrl({ mediaServer }: Context, stream: Stream): string | null {
  if (stream.status === 'live') return stream.streamUrl ?? mediaServer?.getPlaybackUrl(stream.id) ?? null;
  const recordingUrl = `${API_PREFIX}/live-streams/${stream.id}/recording/${PLAYLIST_FILE_NAME}`;
  return stream.replayUrl ?? (stream.recordingStatus === 'saved' ? recordingUrl : null);
}

/** The same for every viewer and built from caches, so a crowd that joins at once costs no query each. */
export async function getStreamDetail(context: Context, id: string): Promise<LiveDetail> {
  const stream = await getStream(context, id);
  const products = await getProductCards(context, null, stream.productIds);
  const productIds = products.map((product) => product.id);
  const isLive = stream.status === 'live';
  const state = {
    id,
    title: stream.title,
    hostName: stream.hostName,
    status: stream.status,
    startsAt: stream.startsAt,
    videoUrl: getVideoUrl(context, stream),
    isReconnecting: isLive && stream.disconnectedAt !== null,
    isReplayPending: isReplayPending(stream, context.clock.now()),
    productIds,
    pinnedProductId: stream.pinnedProductId,
    notice: stream.notice,
    slowModeSeconds: stream.slowModeSeconds,
    coupon: isLive && stream.latestCoupon ? toCouponView(stream.latestCoupon) : null,
    chapters: stream.chapters.filter(({ productId }) => productIds.includes(productId)),
  };
  return { state, products };
}
