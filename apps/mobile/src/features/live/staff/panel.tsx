import type { ReactNode } from 'react';
import { Card, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';

export function Panel({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card gap={12}>
      <Stack gap={2}>
        <Text heading={2} variant="subtitle">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
