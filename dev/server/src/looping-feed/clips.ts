import path from 'node:path';

export const clipNames = ['landscape', 'portrait'] as const;
export type ClipName = (typeof clipNames)[number];

export const SEGMENT_SECONDS = 2;
export const SEGMENT_COUNT = 9;

/** Holds `init.mp4` and the segments `0.m4s` to `8.m4s`. */
export function getClipDirectory(clip: ClipName): string {
  return path.join(import.meta.dirname, '../../clips', clip);
}
