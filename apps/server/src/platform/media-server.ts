import { SECOND_MS } from '@mall/core/time/durations';
import type { RecordingSpan } from '@mall/core/live/chapters';
import { z } from 'zod';
import type { Settings } from './settings.ts';

const API_TIMEOUT_MS = 5 * SECOND_MS;

/** A stream's path on the media server is this followed by its id. */
export const INGEST_PATH_PREFIX = 'live/';

/** Takes hosts' RTMP, serves it as HLS and records it. */
export interface MediaServer {
  /** What a host enters as "Server" in OBS. */
  ingestUrl: string;
  getPlaybackUrl(streamId: string): string;
  listPublishingStreamIds(): Promise<string[]>;
  disconnectPublisher(streamId: string): Promise<void>;
  /** One span per connection of the publisher, oldest first. */
  listRecordingSpans(streamId: string): Promise<RecordingSpan[]>;
  /** Resolves to fragmented MP4. */
  readRecording(streamId: string, span: RecordingSpan): Promise<ReadableStream<Uint8Array>>;
}

interface MediaMtxUrls {
  rtmpUrl: string;
  hlsUrl: string;
  apiUrl: string;
  playbackUrl: string;
}

const pathListSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      ready: z.boolean(),
      source: z.object({ type: z.string(), id: z.string() }).nullable(),
    }),
  ),
});
const spanListSchema = z.array(z.object({ start: z.coerce.date(), duration: z.number() }));

function requireSuccess(response: Response): Response {
  if (!response.ok) throw new Error(`MediaMTX answered ${response.url} with status ${response.status}`);
  return response;
}

function callApi(url: string, method = 'GET') {
  return fetch(url, { method, signal: AbortSignal.timeout(API_TIMEOUT_MS) });
}

export function createMediaMtxClient({ rtmpUrl, hlsUrl, apiUrl, playbackUrl }: MediaMtxUrls): MediaServer {
  async function listReadyPaths() {
    const response = requireSuccess(await callApi(`${apiUrl}/v3/paths/list?itemsPerPage=10000`));
    return pathListSchema.parse(await response.json()).items.filter((path) => path.ready);
  }

  return {
    ingestUrl: `${rtmpUrl}/live`,

    getPlaybackUrl: (streamId) => `${hlsUrl}/${INGEST_PATH_PREFIX}${streamId}/index.m3u8`,

    async listPublishingStreamIds() {
      return (await listReadyPaths())
        .map(({ name }) => name.replace(INGEST_PATH_PREFIX, ''))
        .filter((streamId) => z.uuid().safeParse(streamId).success);
    },

    async disconnectPublisher(streamId) {
      const source = (await listReadyPaths()).find(
        ({ name }) => name === INGEST_PATH_PREFIX + streamId,
      )?.source;
      if (!source) return;
      const collection = source.type === 'rtmpsConn' ? 'rtmpsconns' : 'rtmpconns';
      const response = await callApi(`${apiUrl}/v3/${collection}/kick/${source.id}`, 'POST');
      if (response.status !== 404) requireSuccess(response);
    },

    async listRecordingSpans(streamId) {
      const response = await callApi(`${playbackUrl}/list?path=${INGEST_PATH_PREFIX}${streamId}`);
      if (response.status === 404) return [];
      const spans = spanListSchema.parse(await requireSuccess(response).json());
      return spans.map(({ start, duration }) => ({ startsAt: start, durationSeconds: duration }));
    },

    async readRecording(streamId, { startsAt, durationSeconds }) {
      const query = new URLSearchParams({
        path: INGEST_PATH_PREFIX + streamId,
        // A Date drops MediaMTX's microseconds, which would put the start just before the span.
        start: new Date(startsAt.getTime() + 1).toISOString(),
        duration: String(durationSeconds),
      });
      const { body } = requireSuccess(await fetch(`${playbackUrl}/get?${query.toString()}`));
      if (!body) throw new Error(`MediaMTX sent no recording for stream ${streamId}`);
      return body;
    },
  };
}

/** Undefined unless `settings` name a MediaMTX. */
export function createMediaServer(settings: Settings): MediaServer | undefined {
  const { LIVE_RTMP_URL: rtmpUrl, LIVE_HLS_URL: hlsUrl } = settings;
  if (rtmpUrl === undefined || hlsUrl === undefined) return undefined;
  return createMediaMtxClient({
    rtmpUrl,
    hlsUrl,
    apiUrl: settings.MEDIAMTX_API_URL,
    playbackUrl: settings.MEDIAMTX_PLAYBACK_URL,
  });
}
