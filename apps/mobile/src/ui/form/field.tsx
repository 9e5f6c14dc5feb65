import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="warning">
      {error}
    </Text>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap={6}>
      {!hideLabel && (
        <Text variant="caption" bold color="textMuted">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
