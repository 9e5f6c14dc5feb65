import type { ReactNode } from 'react';
import type { LineSummary } from '@mall/core/contract/orders';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { useOrderStrings } from './strings';

/** `children` go under the price. */
export function LineRow({ line, children }: { line: LineSummary; children?: ReactNode }) {
  const t = useOrderStrings();
  const format = useFormat();
  return (
    <Row gap={12} align="flex-start">
      <Picture path={line.image} width={72} />
      <Stack flex gap={2}>
        <Text numberOfLines={2}>{line.title}</Text>
        <Text variant="caption" color="textMuted">
          {[line.optionLabel, t('quantity', { count: line.qty })].filter(Boolean).join(' · ')}
        </Text>
        <Text bold tabular>
          {format.won(line.unitPrice * line.qty)}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
