import type { ChatMessageJson, ChatSide, MessagePageJson, ThreadEvent } from '../contract/chat.ts';

export interface ThreadState {
  /** Undefined until the first read succeeds. */
  thread?: MessagePageJson['thread'];
  /** From the first message on, without gaps or repeats. */
  messages: ChatMessageJson[];
  readSequences: Record<ChatSide, number>;
  /** Why the latest read failed. */
  error: unknown;
}

function getLastSequence(messages: ChatMessageJson[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Merges socket events, acknowledgements and "after N" reads, in whatever order they arrive, into one history. */
export function createThreadSync(fetchAfter: (sequence: number) => Promise<MessagePageJson>) {
  const listeners = new Set<() => void>();
  let state: ThreadState = { messages: [], readSequences: { member: 0, consultant: 0 }, error: null };
  let isFetching = false;
  let isStale = false;

  function updateState(changes: Partial<ThreadState>) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function advanceReadSequence(side: ChatSide, sequence: number) {
    if (sequence > state.readSequences[side])
      updateState({ readSequences: { ...state.readSequences, [side]: sequence } });
  }

  function applyPage({ thread, messages }: MessagePageJson) {
    const lastSequence = getLastSequence(state.messages);
    const newMessages = messages.filter((message) => message.sequence > lastSequence);
    updateState({ thread, messages: [...state.messages, ...newMessages], error: null });
    advanceReadSequence('member', thread.memberReadSequence);
    advanceReadSequence('consultant', thread.consultantReadSequence);
  }

  /** A call during a read causes another read, since the running one may predate the caller's reason. Never rejects. */
  async function catchUp(): Promise<void> {
    isStale = true;
    if (isFetching) return;
    isFetching = true;
    try {
      while (isStale) {
        isStale = false;
        const page = await fetchAfter(getLastSequence(state.messages));
        applyPage(page);
        if (page.hasMore) isStale = true;
      }
    } catch (error) {
      updateState({ error });
    }
    isFetching = false;
  }

  function applyMessage(message: ChatMessageJson) {
    const nextSequence = getLastSequence(state.messages) + 1;
    if (message.sequence === nextSequence) updateState({ messages: [...state.messages, message] });
    const changesThread = message.kind === 'joined' || message.kind === 'closed';
    if (message.sequence > nextSequence || changesThread) void catchUp();
  }

  function applyEvents(events: ThreadEvent[]) {
    for (const event of events) {
      if (event.type === 'newMessage') applyMessage(event.message);
      if (event.type === 'read') advanceReadSequence(event.side, event.sequence);
    }
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { getState: () => state, subscribe, catchUp, applyMessage, applyEvents };
}
