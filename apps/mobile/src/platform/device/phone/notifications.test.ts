import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { deniedResponse, grantedResponse, permissionCases } from '../../../../testing/permission-responses';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const alarm = { id: 'alarm-1', title: 'On air', body: 'Vacuum special', data: { type: 'broadcastStart' } };
const tap: Notifications.NotificationResponse = {
  actionIdentifier: 'default',
  notification: {
    date: 1,
    request: {
      identifier: alarm.id,
      trigger: null,
      content: {
        ...alarm,
        subtitle: null,
        categoryIdentifier: null,
        sound: null,
        image: null,
        launchImageName: null,
        badge: null,
        attachments: [],
        threadIdentifier: null,
      },
    },
  },
};

beforeEach(() => {
  library.getPermissionsAsync.mockResolvedValue(grantedResponse);
  library.getLastNotificationResponse.mockReturnValue(tap);
});

test.each(permissionCases)('the permission is $state when $description', async ({ response, state }) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(state);
});

test('a notification is scheduled under its id for its date', async () => {
  const date = new Date('2027-01-11T12:00:00Z');
  await notifications.schedule(alarm, date);
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'alarm-1', trigger: { type: 'date', date } }],
  ]);
});

test('nothing is shown when the permission is denied', async () => {
  library.getPermissionsAsync.mockResolvedValue(deniedResponse);
  await notifications.show(alarm);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a scheduling failure reaches the caller', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
  await expect(notifications.schedule(alarm, new Date())).rejects.toThrow('Too many alarms');
});

test('the launching tap is reported once even if it also arrives as an event', () => {
  const listener = jest.fn();
  notifications.onTap(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](tap);
  expect(listener.mock.calls).toEqual([[alarm.data]]);
});

test('a reported tap is cleared, so that a later listener does not repeat it', () => {
  notifications.onTap(jest.fn());
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
