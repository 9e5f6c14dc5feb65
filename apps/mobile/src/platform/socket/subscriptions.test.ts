import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { API_URL, member } from '../../../testing/mock-server';
import { MockWebSocket } from '../../../testing/mock-web-socket';
import { setApiUrl, setBearerToken } from '../api/connection';
import { useSession } from '../session';
import { subscribeToTopic } from './subscriptions';

const topic = 'live:1';
const listener = { onEvents: jest.fn(), onSubscribed: jest.fn() };
let unsubscribe: () => void;
let connection: MockWebSocket;

async function acceptConnection() {
  await jest.advanceTimersByTimeAsync(1);
  const pendingConnection = MockWebSocket.instances.pop();
  if (!pendingConnection) throw new Error('No WebSocket was created');
  pendingConnection.accept();
  return pendingConnection;
}

beforeEach(async () => {
  jest.useFakeTimers();
  setApiUrl(API_URL);
  unsubscribe = subscribeToTopic(topic, listener);
  connection = await acceptConnection();
  connection.receiveFrame({ type: 'subscribed', topic });
});

afterEach(() => unsubscribe());

test('a listener receives only the events of its topic', () => {
  connection.receiveFrame({ type: 'events', topic: 'live:2', events: [{ type: 'other' }] });
  connection.receiveFrame({ type: 'events', topic, events: [{ type: 'heart' }] });
  expect(listener.onEvents.mock.calls).toEqual([[[{ type: 'heart' }]]]);
});

test('two listeners share one subscription', () => {
  const unsubscribeSecond = subscribeToTopic(topic, { onEvents: jest.fn() });
  unsubscribeSecond();
  expect(connection.sentFrames).toEqual([{ type: 'subscribe', topic }]);
});

test('the socket closes with its last listener', () => {
  unsubscribe();
  expect(connection.readyState).toBe(3);
});

test('an unanswered ping causes a reconnect that subscribes again', async () => {
  await jest.advanceTimersByTimeAsync(40_000);
  expect((await acceptConnection()).sentFrames).toEqual([{ type: 'subscribe', topic }]);
});

test('an answered ping keeps the connection', async () => {
  await jest.advanceTimersByTimeAsync(20_000);
  connection.receiveFrame({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(21_000);
  expect(MockWebSocket.instances).toEqual([]);
});

test('signing in reconnects with the token', async () => {
  setBearerToken('token-1');
  useSession.setState({ user: member });
  expect((await acceptConnection()).headers).toEqual({ authorization: 'Bearer token-1' });
});
