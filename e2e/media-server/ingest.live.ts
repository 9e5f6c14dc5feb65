import { liveDetailSchema } from '@mall/core/contract/live';
import { MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createScheduledStream } from '@mall/dev-server/fixtures/live';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import { setAlarm } from '@mall/server/features/live/alarms';
import { updateControls } from '@mall/server/features/live/controls';
import type { Locator } from '@playwright/test';
import { median } from 'es-toolkit';
import { expect } from '../support/index.ts';
import { expectFramesToAdvance } from '../support/video.ts';
import { downloadHls } from './download-hls.ts';
import { readFrame, startEncoder } from './encoder.ts';
import { test } from './test.ts';

const SAMPLING_DURATION_MS = 10 * SECOND_MS;

async function waitForFrameAfter(video: Locator, instantMs: number) {
  await expect
    .poll(async () => (await readFrame(video)).capturedAtMs, { intervals: [100] })
    .toBeGreaterThan(instantMs);
}

async function reportDelay(video: Locator) {
  const delaysMs: number[] = [];
  const deadlineMs = Date.now() + SAMPLING_DURATION_MS;
  while (Date.now() < deadlineMs) {
    const { capturedAtMs, delayMs } = await readFrame(video);
    delaysMs.push(delayMs);
    await waitForFrameAfter(video, capturedAtMs + 500);
  }
  console.log(
    `Delay behind live: median ${median(delaysMs)} ms, from ${Math.min(...delaysMs)} to ${Math.max(...delaysMs)} ms`,
  );
}

/** Searches the stream's public state, its playlists and its segments for `password`. */
async function expectNoKeyLeak(server: TestServer, id: string, password: string) {
  const response = await server.request('GET', `/api/live-streams/${id}`);
  const { videoUrl } = liveDetailSchema.parse(response.json()).state;
  const video = await downloadHls(new URL(String(videoUrl), server.url));
  expect(response.body).not.toContain(password);
  expect(video.includes('mdat'), 'the download includes media segments').toBe(true);
  expect(video.includes(password), 'the video includes the password').toBe(false);
}

test('a wrong key is refused', async ({ server, mediaMtx }) => {
  const { id, ingest } = await createScheduledStream(server.context, { streamUrl: null });
  await using encoder = await startEncoder(`${String(ingest?.url)}/${id}?user=host&pass=wrong`);

  expect(await encoder.exitCode).not.toBe(0);
  await expect.poll(mediaMtx.getOutput).toContain('authentication failed');
  expect((await server.request('GET', `/api/live-streams/${id}`)).json()).toMatchObject({
    state: { status: 'scheduled' },
  });
});

test('a host publishes, drops, resumes and leaves one replay with chapters', async ({
  page,
  server,
  mediaMtx,
}) => {
  const { context } = server;
  const [kettle, pan] = [
    await createProduct(context, { title: 'Kettle' }),
    await createProduct(context, { title: 'Pan' }),
  ];
  const { id, ingest } = await createScheduledStream(context, {
    streamUrl: null,
    productIds: [kettle.id, pan.id],
  });
  const rtmpUrl = [ingest?.url, ingest?.key].join('/');
  const password = String(new URL(rtmpUrl).searchParams.get('pass'));
  await setAlarm(context, (await createUser(context)).id, id);
  await updateControls(context, id, { pinnedProductId: kettle.id });
  const video = page.locator('video');
  await page.goto(`/live/${id}`);
  await expect(page.getByText(/^Starts /)).toBeVisible();

  const lastFrame = await test.step('publish and watch', async () => {
    await using encoder = await startEncoder(rtmpUrl);
    await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
    await expectFramesToAdvance(video);
    await reportDelay(video);
    await expectNoKeyLeak(server, id, password);
    const frame = await readFrame(video);
    await encoder.stop();
    return frame;
  });
  await expect(page.getByText('Reconnecting')).toBeVisible();
  const resumedAtMs = Date.now();

  await test.step('resume with other encoder settings', async () => {
    await using encoder = await startEncoder(rtmpUrl, 'withBFrames');
    await expect(page.getByText('Reconnecting')).toBeHidden();
    await expectFramesToAdvance(video);
    await waitForFrameAfter(video, Date.now() + 2000);
    await updateControls(context, id, { pinnedProductId: pan.id });
    await waitForFrameAfter(video, Date.now() + 6000);
    await encoder.stop();
  });

  await test.step('end', async () => {
    await expect(video).toHaveCount(0);
    server.clock.advance(MINUTE_MS);
    await expect(page.getByText('The replay is being prepared.')).toBeVisible();
    await server.runQueuedJobs();
  });

  await test.step('replay and jump between the chapters of both connections', async () => {
    await expect(page.getByText('Replay', { exact: true })).toBeVisible();
    await expectFramesToAdvance(video);
    await page.getByRole('button', { name: 'Pause' }).click();
    await page.getByRole('button', { name: /^Jump to Pan/ }).click();
    await waitForFrameAfter(video, resumedAtMs);
    await page.getByRole('button', { name: /^Jump to Kettle/ }).click();
    await expect.poll(async () => (await readFrame(video)).capturedAtMs).toBeLessThan(resumedAtMs);
  });

  await test.step('play across the drop', async () => {
    // On a loaded machine, the first connection lasts longer than an assertion's timeout.
    const skippedSeconds = (lastFrame.capturedAtMs - (await readFrame(video)).capturedAtMs) / SECOND_MS - 2;
    await video.evaluate((element: HTMLVideoElement, seconds) => {
      element.currentTime = seconds;
    }, skippedSeconds);
    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await waitForFrameAfter(video, resumedAtMs);
  });

  expect(await server.db.selectFrom('notifications').select('message').execute()).toEqual([
    { message: 'liveStarted' },
  ]);
  await expectNoKeyLeak(server, id, password);
  expect(mediaMtx.getOutput()).not.toContain(password);
});
