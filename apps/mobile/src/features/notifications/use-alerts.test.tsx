import { expect, jest, test } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../testing/create-test-services';
import { createReply, member, mockServer } from '../../../testing/mock-server';
import { renderApp } from '../../../testing/render-app';
import { subscribeToTopic } from '../../platform/socket/subscriptions';

jest.mock('../../platform/socket/subscriptions', () => ({
  ...jest.requireActual<object>('../../platform/socket/subscriptions'),
  subscribeToTopic: jest.fn(),
}));

function listUserTopicListeners() {
  const { calls } = jest.mocked(subscribeToTopic).mock;
  return calls.filter(([topic]) => topic === `user:${member.id}`).map(([, listener]) => listener);
}

/** Opens `path`, delivers a notification of `type` about thread-1, and returns the number of alerts. */
async function countAlerts(path: string, type: string) {
  mockServer({ 'GET /api/session': () => createReply({ user: member }) });
  jest.mocked(subscribeToTopic).mockClear();
  const show = jest.fn(() => Promise.resolve());
  const services = createTestServices();
  await renderApp(path, member, { ...services, notifications: { ...services.notifications, show } });
  await waitFor(() => expect(listUserTopicListeners()).not.toEqual([]));

  const event = { type, id: 'thread-1', sequence: 1, message: 'chatReplied', params: {} };
  await act(() => listUserTopicListeners().forEach((listener) => listener.onEvents([event])));
  return show.mock.calls.length;
}

test.each(['/chat', '/chat?threadId=thread-1'])('a chat reply shows no alert on %s', async (path) => {
  expect(await countAlerts(path, 'chatReply')).toBe(0);
});

test('a chat reply shows an alert while a past thread is open', async () => {
  expect(await countAlerts('/chat?threadId=past-thread', 'chatReply')).toBe(1);
});

test('a notification of an unknown type shows an alert', async () => {
  expect(await countAlerts('/chat', 'typeOfNewerServer')).toBe(1);
});
