import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

// An allowlist, since errors of pg and of the senders carry row values and recipients in their other properties.
const LOGGED_ERROR_PROPERTIES = [
  'code',
  'errorCode',
  'responseCode',
  'syscall',
  'table',
  'column',
  'constraint',
];

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
}

/** A message can quote any value that its thrower was given, so it is logged only when `includesMessage`. */
function serializeError(error: unknown, includesMessage: boolean): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: includesMessage ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => LOGGED_ERROR_PROPERTIES.includes(key))),
    stack: listStackFrames(error),
    cause: error.cause instanceof Error ? serializeError(error.cause, includesMessage) : undefined,
  };
}

export function createLogger(
  settings: Pick<Settings, 'LOG_LEVEL' | 'LOG_ERROR_MESSAGES'>,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      serializers: { err: (error) => serializeError(error, settings.LOG_ERROR_MESSAGES) },
      // Fastify and its plugins log URLs under these keys.
      redact: { paths: ['req', 'path'], remove: true },
    },
    destination,
  );
}
