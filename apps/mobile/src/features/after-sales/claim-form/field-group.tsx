import type { ReactNode } from 'react';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';

export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={8}>
      <Text variant="subtitle" heading={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
