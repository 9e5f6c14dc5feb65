import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { openTab } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { useWallet, useWalletCounts, type UserCoupon } from './queries';
import { useCouponStrings } from './strings';
import { WalletTicket } from './wallet-ticket';

const STATUSES = ['available', 'used', 'expired'] as const;

export default function WalletScreen() {
  const t = useCouponStrings();
  const [status, setStatus] = useState<UserCoupon['status']>('available');
  const walletQuery = useWallet(status);
  const counts = useWalletCounts().data;
  const options = STATUSES.map((value) => {
    const name = t(`status.${value}`);
    return { value, label: counts ? `${name} ${counts[value]}` : name };
  });

  return (
    <Screen title={t('wallet')} scroll={false}>
      <Tabs label={t('wallet')} options={options} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={walletQuery}
        gap={12}
        getKey={(userCoupon) => String(userCoupon.id)}
        renderItem={(userCoupon) => <WalletTicket userCoupon={userCoupon} />}
        header={
          <Stack padding={GUTTER}>
            <Text variant="caption" color="textMuted">
              {t('walletHint')}
            </Text>
          </Stack>
        }
        empty={
          <EmptyState
            icon={Ticket}
            title={t(`empty.${status}`)}
            message={t('emptyHint')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
