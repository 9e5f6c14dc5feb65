import { useQuery } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { useRequireSignIn } from '../../../platform/session';
import { Sheet } from '../../../ui/sheet';
import { ClaimTicket } from '../../coupons/claim-ticket';
import type { Coupon } from '../../coupons/queries';
import { useLiveStrings } from '../strings';
import { SideButton } from './side-button';

interface CouponDropProps {
  streamId: string;
  coupon: Coupon;
}

function DropTicket({ streamId, coupon }: CouponDropProps) {
  const params = { path: { id: streamId, couponId: coupon.id } };
  const query = useQuery({
    queryKey: ['coupons', 'drop', params],
    queryFn: ({ signal }) => api.get('/api/live-streams/{id}/drops/{couponId}', { params, signal }),
    gcTime: 0,
  });
  return (
    <ClaimTicket
      // It is a race, so the member can claim without waiting for the query.
      coupon={query.data ?? { ...coupon, claimState: 'claimable' }}
      claimCoupon={() => api.post('/api/live-streams/{id}/drops/{couponId}/claim', { params })}
    />
  );
}

export function CouponDrop(props: CouponDropProps) {
  const t = useLiveStrings();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SideButton
        icon={Ticket}
        label={t('openDrop')}
        caption={t('coupon')}
        isHighlighted
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <Sheet visible={isOpen} title={t('couponDrop')} onClose={() => setIsOpen(false)}>
        <DropTicket {...props} />
      </Sheet>
    </>
  );
}
