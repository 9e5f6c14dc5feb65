import { countDaysBetween, getKstDay } from '@mall/core/time/kst';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { getServerNow } from '../../platform/api';
import { openTab, useAppNavigation } from '../../platform/navigation';
import { Badge } from '../../ui/badge';
import { CouponTicket } from './coupon-ticket';
import type { UserCoupon } from './queries';
import { useCouponStrings } from './strings';
import { getLastValidInstant } from './use-coupon-text';

const EXPIRY_WARNING_DAYS = 3;

function ExpiryBadge({ validTo }: { validTo: string }) {
  const t = useCouponStrings();
  const count = countDaysBetween(getKstDay(getServerNow()), getKstDay(getLastValidInstant(validTo)));
  if (count < 0 || count > EXPIRY_WARNING_DAYS) return null;
  return <Badge tone="warning" label={count === 0 ? t('expiresToday') : t('daysLeft', { count })} />;
}

export function WalletTicket({ userCoupon }: { userCoupon: UserCoupon }) {
  const t = useCouponStrings();
  const navigation = useAppNavigation();
  const { status, validTo } = userCoupon;
  // A copy shows its own expiry rather than the coupon's rule for it.
  const coupon = { ...userCoupon.coupon, validTo, validDays: null };

  if (status !== 'available')
    return <CouponTicket coupon={coupon} stub={{ variant: 'muted', label: t(`status.${status}`) }} />;

  const action =
    coupon.scopeProductCount === null
      ? { label: t('shop'), onPress: () => openTab('Home') }
      : {
          label: t('seeProducts'),
          onPress: () => navigation.navigate('CouponProducts', { couponId: coupon.id }),
        };
  return (
    <CouponTicket
      coupon={coupon}
      badges={<ExpiryBadge validTo={validTo} />}
      stub={{ variant: 'secondary', icon: ShoppingBag, ...action }}
    />
  );
}
