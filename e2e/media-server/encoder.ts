import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import type { Locator } from '@playwright/test';
import { startProcess } from './processes.ts';

const FRAMES_PER_SECOND = 30;
const TIMESTAMP_BIT_COUNT = 48;
const X264_OPTIONS = {
  lowLatency: `-preset ultrafast -tune zerolatency -g ${FRAMES_PER_SECOND}`,
  withBFrames: `-preset veryfast -bf 2 -g ${2 * FRAMES_PER_SECOND}`,
};

/** Yields frames in real time. Each is one row of black and white pixels: the bits of the time at which it was made. */
async function* generateFrames() {
  const startMs = Date.now();
  for (let index = 0; ; index += 1) {
    await setTimeout(Math.max(0, startMs + (index * 1000) / FRAMES_PER_SECOND - Date.now()));
    const bits = Date.now().toString(2).padStart(TIMESTAMP_BIT_COUNT, '0');
    yield Uint8Array.from(bits, (bit) => Number(bit) * 255);
  }
}

/** Publishes H.264 and AAC over RTMP. */
export async function startEncoder(rtmpUrl: string, profile: keyof typeof X264_OPTIONS = 'lowLatency') {
  const options = [
    '-loglevel error',
    `-probesize 32 -f rawvideo -pixel_format gray -video_size ${TIMESTAMP_BIT_COUNT}x1 -framerate ${FRAMES_PER_SECOND} -i -`,
    '-f lavfi -i sine=sample_rate=48000',
    '-vf scale=384:680:flags=neighbor,format=yuv420p',
    `-c:v libx264 ${X264_OPTIONS[profile]} -c:a aac -f flv`,
  ];
  const encoder = await startProcess('ffmpeg', [...options.join(' ').split(' '), rtmpUrl]);
  const frames = Readable.from(generateFrames());
  // The pipe breaks when ffmpeg is refused or stopped.
  for (const eventName of ['error', 'close']) encoder.stdin.on(eventName, () => frames.destroy());
  frames.pipe(encoder.stdin);
  return encoder;
}

/** Decodes when the frame on screen was made, and so how far it is behind live. */
export function readFrame(video: Locator) {
  return video.evaluate((element: HTMLVideoElement, bitCount) => {
    const canvas = new OffscreenCanvas(bitCount, 1).getContext('2d');
    if (!canvas) throw new Error('The browser has no 2D canvas');
    canvas.imageSmoothingEnabled = false;
    canvas.drawImage(element, 0, 0, bitCount, 1);
    const redValues = canvas.getImageData(0, 0, bitCount, 1).data.filter((_value, index) => index % 4 === 0);
    const capturedAtMs = redValues.reduce((total, value) => total * 2 + Number(value > 127), 0);
    return { capturedAtMs, delayMs: Date.now() - capturedAtMs };
  }, TIMESTAMP_BIT_COUNT);
}
