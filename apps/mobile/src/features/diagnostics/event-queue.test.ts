import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { buildErrorEvent } from '@mall/core/diagnostics/build-error-event';
import { onlineManager } from '@tanstack/react-query';
import { createTestServices } from '../../../testing/create-test-services';
import { API_URL, createReply, mockServer } from '../../../testing/mock-server';
import { setApiUrl } from '../../platform/api/connection';
import { setDeviceServices } from '../../platform/device/current-services';
import { storage } from '../../platform/storage';
import { queueEvent, restoreErrors, sendQueuedEvents } from './event-queue';
import { watchUncaughtErrors } from './watch-uncaught-errors';

const crash = buildErrorEvent(new TypeError('failed'), 'Uncaught', true);
const receiveBatch = jest.fn();

beforeEach(() => {
  setApiUrl(API_URL);
  setDeviceServices(createTestServices());
  mockServer({
    'POST /api/diagnostics': async (request) => {
      receiveBatch(await request.json());
      return createReply({});
    },
  });
});
afterEach(sendQueuedEvents);

test('events wait while offline and then go in one batch', async () => {
  onlineManager.setOnline(false);
  await queueEvent(crash);
  await sendQueuedEvents();
  await queueEvent({ type: 'screenView', screen: 'Cart' });
  onlineManager.setOnline(true);
  await sendQueuedEvents();

  expect(receiveBatch.mock.calls).toMatchObject([
    [{ appVersion: '1.0.0', events: [crash, { screen: 'Cart' }] }],
  ]);
});

test('a model name that the schema refuses is left out', async () => {
  await queueEvent(crash);
  await sendQueuedEvents();
  expect(receiveBatch.mock.calls).toMatchObject([[{ osVersion: '26.0', model: null }]]);
});

test('a crash is stored before the default handler ends the app', async () => {
  const storedAtExit = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(storage.getItem('unsent-errors')));
  });
  watchUncaughtErrors(() => queueEvent(crash));
  ErrorUtils.getGlobalHandler()(new TypeError('failed'), true);
  expect(await storedAtExit).toContain(JSON.stringify(crash));
});

test("the previous run's crash is sent after a restart", async () => {
  await storage.setItem('unsent-errors', JSON.stringify({ appVersion: '1.0.0', errors: [crash] }));
  await restoreErrors();
  await sendQueuedEvents();
  expect(receiveBatch.mock.calls).toMatchObject([[{ events: [crash] }]]);
});
