import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Api } from '@mall/server/platform/http/api';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { clipNames, getClipDirectory, SEGMENT_COUNT, type ClipName } from './clips.ts';
import { buildLivePlaylist, buildReplayPlaylist } from './playlists.ts';

/** The address to store as a stream's. The replay lasts three minutes. */
export function getFeedUrl(clip: ClipName, playlist: 'live' | 'replay'): string {
  return `/dev/feed/${clip}/${playlist}.m3u8`;
}

function sendPlaylist(reply: FastifyReply, playlist: string) {
  return reply.type('application/vnd.apple.mpegurl').header('cache-control', 'no-store').send(playlist);
}

async function sendClipFile(reply: FastifyReply, clip: ClipName, fileName: string) {
  return reply.type('video/mp4').send(await readFile(path.join(getClipDirectory(clip), fileName)));
}

/** Stands in for a broadcaster: serves the stored clips as endless live HLS and as replays. */
export function registerFeedRoutes(api: Api): void {
  const params = z.object({ clip: z.enum(clipNames) });

  // Playback runs in real time, whatever the settable clock says.
  api.get('/dev/feed/:clip/live.m3u8', { schema: { params } }, (_request, reply) =>
    sendPlaylist(reply, buildLivePlaylist(Date.now() / 1000)),
  );

  api.get('/dev/feed/:clip/replay.m3u8', { schema: { params } }, (_request, reply) =>
    sendPlaylist(reply, buildReplayPlaylist()),
  );

  api.get('/dev/feed/:clip/init.mp4', { schema: { params } }, (request, reply) =>
    sendClipFile(reply, request.params.clip, 'init.mp4'),
  );

  api.get(
    '/dev/feed/:clip/:number.m4s',
    { schema: { params: params.extend({ number: z.coerce.number().int().min(0) }) } },
    (request, reply) =>
      sendClipFile(reply, request.params.clip, `${request.params.number % SEGMENT_COUNT}.m4s`),
  );
}
