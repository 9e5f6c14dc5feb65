import { range } from 'es-toolkit';
import { SEGMENT_COUNT, SEGMENT_SECONDS } from './clips.ts';

const LIVE_WINDOW_SEGMENT_COUNT = 6;
const REPLAY_SECONDS = 180;

/** Segments are numbered across repeats of the clip. Timestamps restart with each repeat, hence the discontinuity. */
function listSegments(firstNumber: number, count: number): string[] {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstNumber / SEGMENT_COUNT)}`,
    '#EXT-X-MAP:URI="init.mp4"',
    ...range(firstNumber, firstNumber + count).flatMap((number) => [
      ...(number > firstNumber && number % SEGMENT_COUNT === 0 ? ['#EXT-X-DISCONTINUITY'] : []),
      `#EXTINF:${SEGMENT_SECONDS},`,
      `${number}.m4s`,
    ]),
  ];
}

export function buildLivePlaylist(elapsedSeconds: number): string {
  return [...listSegments(Math.floor(elapsedSeconds / SEGMENT_SECONDS), LIVE_WINDOW_SEGMENT_COUNT), ''].join(
    '\n',
  );
}

export function buildReplayPlaylist(): string {
  return [...listSegments(0, REPLAY_SECONDS / SEGMENT_SECONDS), '#EXT-X-ENDLIST', ''].join('\n');
}
