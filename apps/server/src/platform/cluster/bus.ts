import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createNotifyConnection } from './notify-connection.ts';

/** A message must stay under PostgreSQL's 8,000-byte NOTIFY limit as JSON: send ids, not records. */
export interface Channel<Message> {
  name: string;
  schema: z.ZodType<Message>;
}

/** Delivers transient messages to every server process, starting synchronously with this one. */
export interface Bus {
  start(): Promise<void>;
  stop(): Promise<void>;
  publish<Message>(channel: Channel<Message>, message: Message): void;
  subscribe<Message>(channel: Channel<Message>, listener: (message: Message) => void): void;
  /** Messages may have been missed, so the listener must discard or reload what it derived from them. */
  onReconnect(listener: () => void): void;
}

const envelopeSchema = z.object({ senderId: z.string(), channelName: z.string(), message: z.unknown() });
const RECONNECTED = Symbol('reconnected');

export function createBus(databaseUrl: string, logger: Logger): Bus {
  const senderId = randomUUID();
  const emitter = new EventEmitter().setMaxListeners(0);
  // PostgreSQL drops identical payloads within one transaction; the number keeps them distinct.
  let messageNumber = 0;

  const connection = createNotifyConnection({
    databaseUrl,
    logger,
    onReconnect: () => emitter.emit(RECONNECTED),
    onPayload(payload) {
      const envelope = envelopeSchema.parse(JSON.parse(payload));
      if (envelope.senderId !== senderId) emitter.emit(envelope.channelName, envelope.message);
    },
  });

  return {
    start: connection.start,
    stop: connection.stop,
    publish(channel, message) {
      emitter.emit(channel.name, message);
      messageNumber += 1;
      connection.send(JSON.stringify({ senderId, messageNumber, channelName: channel.name, message }));
    },
    subscribe(channel, listener) {
      emitter.on(channel.name, (message: unknown) => {
        listener(channel.schema.parse(message));
      });
    },
    onReconnect(listener) {
      emitter.on(RECONNECTED, listener);
    },
  };
}
