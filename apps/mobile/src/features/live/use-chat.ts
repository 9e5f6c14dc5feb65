import type { LiveEvent, LiveMessage } from '@mall/core/contract/live';
import { MAX_KEPT_MESSAGES, mergeMessages } from '@mall/core/live/chat';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../platform/api';
import { useTopic } from '../../platform/socket';

/** The room's latest messages, oldest first. Call it in the list itself, so that a flood renders nothing else. */
export function useChatMessages(id: string): LiveMessage[] {
  const [messages, setMessages] = useState<LiveMessage[]>([]);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);

  // The history replaces the messages up to `knownSequence`, since some may have been deleted meanwhile.
  const { mutate: loadHistory } = useMutation({
    scope: { id: `live-history:${id}` },
    mutationFn: async (knownSequence: number) => {
      const { items } = await api.get('/api/live-streams/{id}/messages', { params: { path: { id } } });
      setMessages((current) =>
        mergeMessages(
          items,
          current.filter(({ sequence }) => sequence > knownSequence),
        ),
      );
    },
  });
  useEffect(() => loadHistory(0), [loadHistory]);

  useTopic<LiveEvent>(`live:${id}`, {
    onSubscribed: () => loadHistory(messages.at(-1)?.sequence ?? 0),
    onEvents(events) {
      const added = events.filter((event) => event.type === 'message');
      const deleted = events.filter((event) => event.type === 'messageDeleted').map((event) => event.id);
      if (added.length > 0) setMessages((current) => mergeMessages(current, added));
      if (deleted.length > 0) setDeletedIds((current) => [...current, ...deleted].slice(-MAX_KEPT_MESSAGES));
    },
  });

  return messages.filter((message) => !deletedIds.includes(message.id));
}
