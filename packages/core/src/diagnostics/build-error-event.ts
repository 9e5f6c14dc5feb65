import type { DiagnosticEvent } from '../contract/diagnostics.ts';
import { ERROR_NAMES, ERROR_SOURCES, MAX_STACK_POSITION } from './allowed-values.ts';

const FINGERPRINT_FRAME_COUNT = 3;

/** The `line:column` of each stack frame, innermost first. */
function listStackPositions(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  // V8 and Hermes start the stack with the message, which can quote user input.
  const frames = (error.stack ?? '').replace(error.message, '');
  return frames.match(/\d+:\d+(?=\)?$)/gm) ?? [];
}

function computeFingerprint(text: string): string {
  let hash = 0;
  for (const character of text) hash = (hash * 31 + character.charCodeAt(0)) % 16 ** 6;
  return hash.toString(16).padStart(6, '0');
}

/** Describes where `error` was thrown. Its message affects no field. */
export function buildErrorEvent(error: unknown, source: string, isFatal: boolean): DiagnosticEvent {
  const errorName = ERROR_NAMES.find((name) => error instanceof Error && error.name === name) ?? 'Other';
  const positions = listStackPositions(error).slice(0, FINGERPRINT_FRAME_COUNT);
  const [line = 0, column = 0] = positions[0]?.split(':').map(Number) ?? [];
  return {
    type: 'error',
    source: ERROR_SOURCES.find((name) => name === source) ?? 'Other',
    errorName,
    isFatal,
    fingerprint: computeFingerprint([errorName, ...positions].join()),
    line: Math.min(line, MAX_STACK_POSITION),
    column: Math.min(column, MAX_STACK_POSITION),
  };
}
