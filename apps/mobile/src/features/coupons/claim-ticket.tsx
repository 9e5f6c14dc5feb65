import { useMutation, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { hasErrorCode } from '../../platform/api';
import { useRequireSignIn } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { showErrorToast, showToast } from '../../ui/toast';
import { CouponTicket, type TicketStubProps } from './coupon-ticket';
import { claimProductCoupon, type ClaimableCoupon } from './queries';
import { useCouponStrings } from './strings';
import { useLevelName } from './use-level-name';

type ClaimState = ClaimableCoupon['claimState'];

const stubAppearances: Record<ClaimState, Pick<TicketStubProps, 'variant' | 'icon'>> = {
  claimable: { variant: 'primary', icon: Download },
  held: { variant: 'secondary', icon: Check },
  limitReached: { variant: 'muted', icon: Check },
  levelTooLow: { variant: 'muted', icon: Lock },
  outsideValidity: { variant: 'muted' },
  exhausted: { variant: 'muted' },
};

interface ClaimTicketProps {
  coupon: ClaimableCoupon;
  /** Sends the claim, for a coupon that is not a product's. */
  claimCoupon?: (couponId: string) => Promise<unknown>;
  /** Refetches the query that `coupon` came from, whose prices a claim can change. */
  onClaimed?: () => unknown;
}

/** A ticket with "Get coupon". A guest signs in first, and the claim then goes ahead. */
export function ClaimTicket({ coupon, claimCoupon = claimProductCoupon, onClaimed }: ClaimTicketProps) {
  const t = useCouponStrings();
  const format = useFormat();
  const getLevelName = useLevelName();
  const requireSignIn = useRequireSignIn();
  const queryClient = useQueryClient();
  const level = coupon.levelRequired && getLevelName(coupon.levelRequired);

  // The server's answer stands until the parent passes a fresher `coupon`.
  const [answer, setAnswer] = useState<{ coupon: ClaimableCoupon; claimState: ClaimState }>();
  const claimState = answer?.coupon === coupon ? answer.claimState : coupon.claimState;

  const claim = useMutation({
    mutationFn: () => claimCoupon(coupon.id),
    scope: { id: `claim:${coupon.id}` },
    onSuccess() {
      setAnswer({ coupon, claimState: 'held' });
      showToast(t('claimed'));
      void queryClient.invalidateQueries({ queryKey: ['coupons'] });
      onClaimed?.();
    },
    onError(error) {
      if (hasErrorCode(error, 'couponExhausted')) setAnswer({ coupon, claimState: 'exhausted' });
      if (hasErrorCode(error, 'couponLevelTooLow')) showToast(t('levelTooLow', { level }), { isError: true });
      else showErrorToast(error);
    },
  });

  return (
    <CouponTicket
      coupon={coupon}
      badges={
        coupon.totalLimit !== null && (
          <Badge tone="warning" label={t('firstCome', { amount: format.number(coupon.totalLimit) })} />
        )
      }
      stub={{
        ...stubAppearances[claimState],
        label: t(`claimState.${claimState}`, { level }),
        loading: claim.isPending,
        requiresNetwork: true,
        onPress: () => requireSignIn(claim.mutate),
      }}
    />
  );
}
