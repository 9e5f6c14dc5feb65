import { createFieldError } from '../api-error.ts';

const MAX_NESTING_DEPTH = 10;

/** Refuses what JSON can carry but PostgreSQL cannot store: NUL, unpaired surrogates and unbounded nesting. */
export function assertStorable(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed()))
    throw createFieldError(path.join('.'), 'Text must not contain NUL or an unpaired surrogate');
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING_DEPTH)
    throw createFieldError(
      path.join('.'),
      `Values must not be nested more than ${MAX_NESTING_DEPTH} levels deep`,
    );

  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, path);
    assertStorable(child, [...path, key]);
  }
}
