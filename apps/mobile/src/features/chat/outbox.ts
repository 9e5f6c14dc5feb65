import { createOutbox, type OutboxEntry } from '@mall/core/chat/outbox';
import type { ChatMessageInput, ChatMessageJson } from '@mall/core/contract/chat';
import { api, getErrorMessage, hasErrorCode, isTransientError } from '../../platform/api';
import { queryClient } from '../../platform/query/query-client';
import { createAccountStore } from '../../platform/session';
import { CHAT_STATUS_KEY, type ChatStatus } from './queries';

export interface QueuedMessage extends OutboxEntry {
  /** Null for a member's message, which goes to whichever thread is open when it arrives. */
  staffThreadId: string | null;
  body: ChatMessageInput;
}

interface OutboxState {
  entries: QueuedMessage[];
  lastAcknowledged: ChatMessageJson | null;
}

export const useOutboxStore = createAccountStore<OutboxState>('chat-outbox', {
  entries: [],
  lastAcknowledged: null,
});

function postMessage({ key, staffThreadId, body }: QueuedMessage): Promise<ChatMessageJson> {
  const header = { 'idempotency-key': key };
  return staffThreadId === null
    ? api.post('/api/chat/messages', { params: { header }, body })
    : api.post('/api/staff/chat/threads/{id}/messages', {
        params: { path: { id: staffThreadId }, header },
        body,
      });
}

async function sendEntry(entry: QueuedMessage) {
  const message = await postMessage(entry);
  // Sign-out may have wiped the queue during the request, and nothing of that account may be stored again.
  if (!useOutboxStore.getState().entries.some(({ key }) => key === entry.key)) return;
  useOutboxStore.setState({ lastAcknowledged: message });

  const knownThreadId = queryClient.getQueryData<ChatStatus>(CHAT_STATUS_KEY)?.threadId;
  if (entry.staffThreadId === null && knownThreadId !== message.threadId) {
    await queryClient.cancelQueries({ queryKey: CHAT_STATUS_KEY });
    await queryClient.invalidateQueries({ queryKey: CHAT_STATUS_KEY });
  }
}

export const outbox = createOutbox<QueuedMessage>({
  readEntries: () => useOutboxStore.getState().entries,
  writeEntries: (entries) => void useOutboxStore.setState({ entries }),
  sendEntry,
  getRefusal: (error) =>
    isTransientError(error) || hasErrorCode(error, 'rateLimited') ? null : getErrorMessage(error),
});
