import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import Ticket from 'lucide-react-native/icons/ticket';
import { useAppNavigation } from '../../platform/navigation';
import { Icon, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useWalletCounts } from '../coupons/queries';
import { useMyStrings } from './strings';

function Shortcut({ icon, label, onPress }: { icon: IconComponent; label: string; onPress: () => void }) {
  return (
    <Pressable
      flex
      align="center"
      gap={8}
      paddingX={4}
      paddingY={16}
      radius="medium"
      background="surface"
      opensView
      onPress={onPress}
    >
      <Icon icon={icon} size={26} color="brand" />
      <Text variant="caption" bold align="center">
        {label}
      </Text>
    </Pressable>
  );
}

export function Shortcuts() {
  const t = useMyStrings();
  const navigation = useAppNavigation();
  const { data: couponCounts } = useWalletCounts();
  return (
    <Row gap={8} align="stretch">
      <Shortcut icon={Package} label={t('orders')} onPress={() => navigation.navigate('Orders')} />
      <Shortcut
        icon={Ticket}
        label={couponCounts ? t('couponCount', { count: couponCounts.available }) : t('coupons')}
        onPress={() => navigation.navigate('CouponWallet')}
      />
      <Shortcut icon={Heart} label={t('wishlist')} onPress={() => navigation.navigate('Wishlist')} />
    </Row>
  );
}
