import type { GiftStatus } from '@mall/core/contract/gifts';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { useOrderStrings } from '../orders/strings';
import type { ReceivedGift } from './queries';
import { useGiftStrings } from './strings';

const STATUS_TONES = {
  unpaid: 'warning',
  sent: 'warning',
  addressed: 'brand',
  declined: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
} as const;

export function GiftStatusBadge({ status }: { status: GiftStatus }) {
  const t = useGiftStrings();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function GiftMessage({ message }: { message: string }) {
  if (message === '') return null;
  return (
    <Stack padding={16} radius="medium" background="surface">
      <Text align="center">“{message}”</Text>
    </Stack>
  );
}

/** Unlike an order's lines, these show no price. */
export function GiftLines({ lines }: Pick<ReceivedGift, 'lines'>) {
  const t = useOrderStrings();
  return lines.map(({ title, optionLabel, image, qty }, index) => (
    <Row key={index} gap={12}>
      <Picture path={image} width={88} />
      <Stack flex gap={2}>
        <Text>{title}</Text>
        <Text variant="caption" color="textMuted">
          {[optionLabel, t('quantity', { count: qty })].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  ));
}
