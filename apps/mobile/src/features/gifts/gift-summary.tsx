import Gift from 'lucide-react-native/icons/gift';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { GiftLines, GiftMessage } from './gift-parts';
import type { ReceivedGift } from './queries';

export function GiftSummary({ headline, gift }: { headline: string; gift: ReceivedGift }) {
  return (
    <Section gap={20}>
      <Stack align="center" gap={16}>
        <Stack padding={16} radius="full" background="brand">
          <Icon icon={Gift} size={32} color="onBrand" />
        </Stack>
        <Text variant="title" align="center" heading={2}>
          {headline}
        </Text>
      </Stack>
      <GiftMessage message={gift.message} />
      <GiftLines lines={gift.lines} />
    </Section>
  );
}
