import { pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

// Errors of pg and of the senders carry row values and recipients in their other properties.
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(settings: Pick<Settings, 'LOG_LEVEL'>): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } });
}
