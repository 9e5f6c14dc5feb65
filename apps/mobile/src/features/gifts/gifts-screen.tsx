import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import { openTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Pressable } from '../../ui/pressable';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { GiftLines, GiftStatusBadge } from './gift-parts';
import { useReceivedGifts, useSentGifts, type ReceivedGift, type SentGift } from './queries';
import { useGiftStrings } from './strings';

const TAB_NAMES = ['sent', 'received'] as const;
const ROW_HEIGHT = 176;

function GiftRow({
  title,
  gift,
  onPress,
}: {
  title: string;
  gift: SentGift | ReceivedGift;
  onPress: () => void;
}) {
  const format = useFormat();
  return (
    <Pressable role="link" gap={12} paddingY={16} onPress={onPress}>
      <Row wrap justify="space-between" gap={8}>
        <Stack shrink>
          <Text bold>{title}</Text>
          <Text variant="caption" color="textMuted">
            {format.date(gift.createdAt)}
          </Text>
        </Stack>
        <GiftStatusBadge status={gift.status} />
      </Row>
      <GiftLines lines={gift.lines} />
    </Pressable>
  );
}

function SentGifts() {
  const t = useGiftStrings();
  const navigation = useAppNavigation();
  const giftsQuery = useSentGifts();
  return (
    <PagedList
      query={giftsQuery}
      dividers
      estimatedRowHeight={ROW_HEIGHT}
      getKey={(gift) => gift.code}
      renderItem={(gift) => (
        <GiftRow
          title={t('to', { name: gift.recipientName })}
          gift={gift}
          onPress={() => navigation.navigate('OrderDetail', { orderId: gift.orderId })}
        />
      )}
      empty={
        <EmptyState
          icon={Gift}
          title={t('list.emptySent')}
          message={t('list.emptySentHint')}
          action={{ label: t('browse'), onPress: () => openTab('Home') }}
        />
      }
    />
  );
}

function ReceivedGifts() {
  const t = useGiftStrings();
  const navigation = useAppNavigation();
  const giftsQuery = useReceivedGifts();
  return (
    <PagedList
      query={giftsQuery}
      dividers
      estimatedRowHeight={ROW_HEIGHT}
      getKey={(gift) => gift.code}
      renderItem={(gift) => (
        <GiftRow
          title={t('from', { name: gift.senderName })}
          gift={gift}
          onPress={() => navigation.navigate('GiftLink', { code: gift.code })}
        />
      )}
      empty={<EmptyState icon={Gift} title={t('list.emptyReceived')} message={t('list.emptyReceivedHint')} />}
    />
  );
}

export default function GiftsScreen() {
  const t = useGiftStrings();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('sent');
  return (
    <Screen title={t('list.title')} scroll={false}>
      <Tabs
        label={t('list.title')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'sent' ? <SentGifts /> : <ReceivedGifts />}
    </Screen>
  );
}
