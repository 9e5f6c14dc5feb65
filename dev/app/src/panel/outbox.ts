import { copyText } from '@mall/mobile/src/platform/clipboard';
import { showToast } from '@mall/mobile/src/ui/toast';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showBanner } from '../stand-ins/banner';
import { useDevStrings } from '../strings';
import { getDevRoute } from './call-dev-route';

const POLL_INTERVAL_MS = 2000;

export interface OutboxMessage {
  id: string;
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
  sentAt: string;
}

/** Newest first. */
export function useOutbox() {
  return useQuery({
    queryKey: ['dev', 'outbox'],
    queryFn: async () => (await getDevRoute<{ messages: OutboxMessage[] }>('/dev/outbox')).messages,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function formatRecipient({ channel, to }: OutboxMessage): string {
  return `${useDevStrings.translate(`outbox.${channel}`)} · ${to}`;
}

export function findCode(message: OutboxMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

export function findLink(message: OutboxMessage): string | undefined {
  return /https?:\/\/\S+/.exec(message.text)?.[0];
}

export async function copyCodeOrText(message: OutboxMessage) {
  await copyText(findCode(message) ?? message.text);
  showToast(useDevStrings.translate('outbox.copied'));
}

/** Shows each new message as a banner, as the recipient's phone would. */
export function useNewMessageBanner() {
  const { data: messages } = useOutbox();
  const previousMessages = useRef(messages);

  useEffect(() => {
    const newest = messages?.[0];
    if (newest && previousMessages.current && newest.id !== previousMessages.current[0]?.id) {
      showBanner({
        title: formatRecipient(newest),
        body: newest.text,
        onPress: () => void copyCodeOrText(newest),
      });
    }
    previousMessages.current = messages;
  }, [messages]);
}
