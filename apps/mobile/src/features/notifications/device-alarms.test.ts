import { beforeEach, expect, jest, test } from '@jest/globals';
import { createTestServices } from '../../../testing/create-test-services';
import type { NotificationsService } from '../../platform/device';
import { setDeviceServices } from '../../platform/device/current-services';
import { replaceDeviceAlarms, showOnce } from './device-alarms';

const pendingDates = new Map<string, Date>();
const show = jest.fn<NotificationsService['show']>();
const notification = { id: 'broadcastStarted:1', title: 'On air', body: 'Rice', data: {} };
const dueAt = new Date('2100-01-01T00:00:00Z');

beforeEach(async () => {
  pendingDates.clear();
  show.mockClear();
  const services = createTestServices();
  setDeviceServices({
    ...services,
    notifications: {
      ...services.notifications,
      show,
      getScheduledIds: () => Promise.resolve([...pendingDates.keys()]),
      schedule: ({ id }, date) => {
        pendingDates.set(id, date);
        return Promise.resolve();
      },
      cancel: (id) => {
        pendingDates.delete(id);
        return Promise.resolve();
      },
    },
  });
  await replaceDeviceAlarms('broadcastStarted:', [{ notification, dueAt }]);
});

test('an alarm moves with its broadcast', async () => {
  const movedDueAt = new Date('2100-01-01T00:30:00Z');
  await replaceDeviceAlarms('broadcastStarted:', [{ notification, dueAt: movedDueAt }]);
  expect([...pendingDates.values()]).toEqual([movedDueAt]);
});

test('a removed alarm is cancelled', async () => {
  await replaceDeviceAlarms('broadcastStarted:', []);
  expect(pendingDates.size).toBe(0);
});

test('alarms of another kind are left alone', async () => {
  await replaceDeviceAlarms('liveStarted:', []);
  expect(pendingDates.size).toBe(1);
});

test("the server's notice is not shown after the alarm has rung", async () => {
  pendingDates.delete(notification.id);
  await showOnce(notification);
  expect(show).not.toHaveBeenCalled();
});

test("the server's notice replaces an alarm that is late", async () => {
  await showOnce(notification);
  expect(show).toHaveBeenCalledTimes(1);
  expect(pendingDates.size).toBe(0);
});

test("the server's notice is shown when the alarm was cancelled before it rang", async () => {
  await replaceDeviceAlarms('broadcastStarted:', []);
  await showOnce(notification);
  expect(show).toHaveBeenCalledTimes(1);
});
