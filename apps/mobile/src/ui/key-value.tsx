import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';

// A short value, such as an amount, moves below the label when it does not fit. Longer text wraps beside it.
const MAX_UNBROKEN_LENGTH = 20;

interface KeyValueProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Emphasises the row, as the total of a breakdown. */
  strong?: boolean;
  /** A control after the value, such as a CopyButton. */
  trailing?: ReactNode;
}

export function KeyValue({ label, value, color, strong, trailing }: KeyValueProps) {
  const canWrap = value.length <= MAX_UNBROKEN_LENGTH;
  return (
    <Row gap={8}>
      <Row flex accessible wrap={canWrap} align="baseline" style={{ columnGap: 16 }}>
        <Text
          bold={strong}
          color={strong ? 'text' : 'textMuted'}
          style={{ maxWidth: canWrap ? '100%' : '55%', flexShrink: 0 }}
        >
          {label}
        </Text>
        <Text style={{ flexGrow: 1 }} variant={strong ? 'title' : 'body'} color={color} align="right">
          {value}
        </Text>
      </Row>
      {trailing}
    </Row>
  );
}
