import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Puts its panels side by side where there is room. */
export function PanelRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch" gap={16}>
      {children}
    </Row>
  );
}

export function Panel({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Stack
      border="border"
      radius="medium"
      padding={16}
      gap={12}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 360 }}
    >
      <Stack>
        <Text bold heading={2}>
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="small" color="textMuted">
            {note}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
