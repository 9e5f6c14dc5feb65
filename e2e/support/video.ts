import { expect, type Locator } from '@playwright/test';

const MIN_NEW_FRAME_COUNT = 10;

function readProgress(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => ({
    frameCount: element.getVideoPlaybackQuality().totalVideoFrames,
    seconds: element.currentTime,
    isPlaying: !element.paused && !element.seeking && element.readyState >= element.HAVE_FUTURE_DATA,
  }));
}

export async function getPlaybackSeconds(video: Locator): Promise<number> {
  return (await readProgress(video)).seconds;
}

/** Passes once the video decodes new frames and its position moves on. */
export async function expectFramesToAdvance(video: Locator): Promise<void> {
  await expect.poll(() => readProgress(video)).toMatchObject({ isPlaying: true });
  const before = await readProgress(video);
  await expect
    .poll(async () => (await readProgress(video)).frameCount)
    .toBeGreaterThan(before.frameCount + MIN_NEW_FRAME_COUNT);
  await expect.poll(() => getPlaybackSeconds(video)).toBeGreaterThan(before.seconds);
}
