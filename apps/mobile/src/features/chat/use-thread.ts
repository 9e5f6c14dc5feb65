import { createThreadSync } from '@mall/core/chat/thread-sync';
import type { ChatSide, ThreadEvent, ThreadSignal } from '@mall/core/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { api, useIsOnline } from '../../platform/api';
import { sendSignal, useTopic } from '../../platform/socket';
import { useOutboxStore } from './outbox';
import { POLL_INTERVAL_MS } from './queries';
import { useTyping } from './use-typing';

const messagePaths = {
  member: '/api/chat/threads/{id}/messages',
  consultant: '/api/staff/chat/threads/{id}/messages',
} as const;

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);

function useIsVisible(): boolean {
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppFocused;
}

function createSync(id: string | null, side: ChatSide) {
  return createThreadSync((after) => {
    if (id === null) throw new Error('A chat without a thread has no messages to fetch');
    return api.get(messagePaths[side], { params: { path: { id }, query: { after } } });
  });
}

/** Keeps a thread current over its topic, or by polling. `threadId` is null before a member's first message. */
export function useThread(threadId: string | null, side: ChatSide) {
  const topic = threadId === null ? null : (`thread:${threadId}` as const);
  const sync = useMemo(() => createSync(threadId, side), [threadId, side]);
  const state = useSyncExternalStore(sync.subscribe, sync.getState);
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const { isSubscribed } = useTopic<ThreadEvent>(topic, {
    onSubscribed: () => void sync.catchUp(),
    onEvents: sync.applyEvents,
  });

  const canFetch = topic !== null && isOnline && isVisible;
  useEffect(() => {
    if (canFetch) void sync.catchUp();
  }, [sync, canFetch]);

  // A waiting thread moves up the queue without any event of its own.
  const isQueued = side === 'member' && state.thread?.status === 'waiting';
  const shouldPoll = canFetch && (!isSubscribed || isQueued || state.error !== null);
  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(() => void sync.catchUp(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sync, shouldPoll]);

  const acknowledged = useOutboxStore(({ lastAcknowledged }) => lastAcknowledged);
  useEffect(() => {
    if (acknowledged?.threadId === threadId) sync.applyMessage(acknowledged);
  }, [sync, threadId, acknowledged]);

  const lastSequence = state.messages.at(-1)?.sequence ?? 0;
  const shouldMarkRead = isSubscribed && isVisible && lastSequence > state.readSequences[side];
  useEffect(() => {
    if (topic && shouldMarkRead)
      sendSignal(topic, { type: 'read', sequence: lastSequence } satisfies ThreadSignal);
  }, [topic, shouldMarkRead, lastSequence]);

  return { ...state, ...useTyping(topic, side), threadId, side, catchUp: sync.catchUp };
}

export type ThreadView = ReturnType<typeof useThread>;
