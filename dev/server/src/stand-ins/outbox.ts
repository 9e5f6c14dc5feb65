import { randomUUID } from 'node:crypto';
import type { Clock } from '@mall/server/platform/clock';
import type { MailSender } from '@mall/server/platform/mail';
import type { SmsSender } from '@mall/server/platform/sms';

const MAX_MESSAGES = 200;

interface OutboxMessage {
  id: string;
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
  sentAt: Date;
}

/** Collects SMS and mail instead of sending them. `messages` is newest first. */
export function createOutbox(clock: Clock) {
  const messages: OutboxMessage[] = [];

  function addMessage(message: Omit<OutboxMessage, 'id' | 'sentAt'>) {
    messages.unshift({ id: randomUUID(), sentAt: clock.now(), ...message });
    messages.splice(MAX_MESSAGES);
    return Promise.resolve();
  }

  const sms: SmsSender = { send: (message) => addMessage({ channel: 'sms', ...message }) };
  const mail: MailSender = { send: (message) => addMessage({ channel: 'mail', ...message }) };
  return { messages, sms, mail };
}

export type Outbox = ReturnType<typeof createOutbox>;
