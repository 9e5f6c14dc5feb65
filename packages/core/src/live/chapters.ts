import { SECOND_MS } from '../time/durations.ts';

/** An uninterrupted part of a recording. A replay plays its spans back to back. */
export interface RecordingSpan {
  startsAt: Date;
  durationSeconds: number;
}

/** The position of `instant` in the replay. An instant between two spans maps to the start of the later one. */
export function getReplaySeconds(spans: RecordingSpan[], instant: Date): number {
  let seconds = 0;
  for (const { startsAt, durationSeconds } of spans) {
    const elapsedSeconds = (instant.getTime() - startsAt.getTime()) / SECOND_MS;
    if (elapsedSeconds > 0) seconds += Math.min(elapsedSeconds, durationSeconds);
  }
  return Math.floor(seconds);
}
