import type { ErrorCode } from '@mall/core/contract/errors';
import type * as contract from '@mall/core/contract/socket';
import type { ClientFrame, ServerFrame, Topic, TopicEvent } from '@mall/core/contract/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { refreshSession, useSession } from '../session';
import { createSocket } from './create-socket';

const HEARTBEAT_INTERVAL_MS = 20_000;
// Checked against the contract by type, because importing the value would load zod with the first screen.
const SESSION_CHANGED_CLOSE_CODE: typeof contract.SESSION_CHANGED_CLOSE_CODE = 4001;

export interface TopicListener<Event extends TopicEvent = TopicEvent> {
  onEvents(events: Event[]): void;
  /** Runs after each subscription, including reconnects. Fetch what was missed here. */
  onSubscribed?(): void;
  onRefused?(code: ErrorCode): void;
}

/** The topics that the server has confirmed on the current connection. */
export const useSubscribedTopics = create<{ topics: Topic[] }>(() => ({ topics: [] }));

const listenersByTopic = new Map<Topic, Set<TopicListener>>();
const socket = createSocket();
let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
let isAwaitingPong = false;

function sendFrame(frame: ClientFrame) {
  if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(frame));
}

function reconnectIfInUse() {
  if (listenersByTopic.size > 0) socket.reconnect();
}

// A connection that dies on a change of network fires no close event.
function checkHeartbeat() {
  if (isAwaitingPong) {
    reconnectIfInUse();
  } else {
    isAwaitingPong = true;
    sendFrame({ type: 'ping' });
  }
}

function setSubscribed(topic: Topic, isSubscribed: boolean) {
  const otherTopics = useSubscribedTopics.getState().topics.filter((other) => other !== topic);
  useSubscribedTopics.setState({ topics: isSubscribed ? [...otherTopics, topic] : otherTopics });
}

function handleFrame(frame: ServerFrame) {
  isAwaitingPong = false;
  if (frame.type === 'pong') return;
  const listeners = listenersByTopic.get(frame.topic);
  if (!listeners) return;

  switch (frame.type) {
    case 'subscribed':
      setSubscribed(frame.topic, true);
      listeners.forEach((listener) => listener.onSubscribed?.());
      break;
    case 'refused':
      setSubscribed(frame.topic, false);
      listeners.forEach((listener) => listener.onRefused?.(frame.code));
      break;
    case 'events':
      listeners.forEach((listener) => listener.onEvents(frame.events));
      break;
  }
}

socket.onopen = () => {
  isAwaitingPong = false;
  heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  for (const topic of listenersByTopic.keys()) sendFrame({ type: 'subscribe', topic });
};
socket.onmessage = (event: MessageEvent<string>) => handleFrame(JSON.parse(event.data) as ServerFrame);
socket.onclose = (event) => {
  clearInterval(heartbeatTimer);
  useSubscribedTopics.setState({ topics: [] });
  if (event.code === SESSION_CHANGED_CLOSE_CODE) void refreshSession();
};

useSession.subscribe((session, previousSession) => {
  if (session.user?.id !== previousSession.user?.id) reconnectIfInUse();
});
onlineManager.subscribe(reconnectIfInUse);
focusManager.subscribe((isFocused) => {
  if (isFocused && socket.readyState === socket.CLOSED) reconnectIfInUse();
});

/** The socket is open while any topic has a listener. Returns the function that unsubscribes. */
export function subscribeToTopic(topic: Topic, listener: TopicListener) {
  if (listenersByTopic.size === 0) socket.reconnect();

  const listeners = listenersByTopic.get(topic) ?? new Set();
  listenersByTopic.set(topic, listeners.add(listener));
  if (listeners.size === 1) sendFrame({ type: 'subscribe', topic });
  else if (useSubscribedTopics.getState().topics.includes(topic)) listener.onSubscribed?.();

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    listenersByTopic.delete(topic);
    setSubscribed(topic, false);
    sendFrame({ type: 'unsubscribe', topic });
    if (listenersByTopic.size === 0) socket.close();
  };
}

/** Sends a transient signal, such as typing or a heart. It is dropped while disconnected. */
export function sendSignal(topic: Topic, signal: unknown) {
  sendFrame({ type: 'signal', topic, signal });
}
