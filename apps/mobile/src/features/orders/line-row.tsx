import type { ReactNode } from 'react';
import type { LineSummary } from '@mall/core/contract/orders';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { useOrderStrings } from './strings';

interface LineRowProps {
  line: LineSummary;
  /** Shown beside the price, in place of the quantity. */
  quantityControl?: ReactNode;
  /** Shown under the price. */
  children?: ReactNode;
}

export function LineRow({ line, quantityControl, children }: LineRowProps) {
  const t = useOrderStrings();
  const format = useFormat();
  const details = [line.optionLabel, !quantityControl && t('quantity', { count: line.qty })].filter(Boolean);
  return (
    <Row gap={12} align="flex-start">
      <Picture path={line.image} width={72} />
      <Stack flex gap={2}>
        <Text numberOfLines={2}>{line.title}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        )}
        <Row wrap justify="space-between" gap={4}>
          <Text bold tabular>
            {format.won(line.unitPrice * line.qty)}
          </Text>
          {quantityControl}
        </Row>
        {children}
      </Stack>
    </Row>
  );
}
