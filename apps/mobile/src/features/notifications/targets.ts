import type { NotificationType } from '@mall/core/notifications/types';
import type { QueryKey } from '@tanstack/react-query';
import { navigationRef } from '../../platform/navigation';

interface NotificationTarget {
  open: (id: string) => void;
  /** What an arriving notification has made out of date. */
  queryKeys: QueryKey[];
}

export const notificationTargets: Record<NotificationType, NotificationTarget> = {
  broadcastStart: {
    open: (broadcastId) => navigationRef.navigate('Broadcast', { broadcastId }),
    queryKeys: [['broadcast-alarms'], ['broadcasts']],
  },
  liveStart: {
    open: (streamId) => navigationRef.navigate('LivePlayer', { streamId }),
    queryKeys: [['live-alarms'], ['live-streams']],
  },
  orderStatus: {
    open: (orderId) => navigationRef.navigate('OrderDetail', { orderId }),
    queryKeys: [['orders']],
  },
  chatReply: { open: () => navigationRef.navigate('Inbox'), queryKeys: [['chat']] },
  coupon: { open: () => navigationRef.navigate('CouponWallet'), queryKeys: [['coupons']] },
  restock: {
    open: (productId) => navigationRef.navigate('Product', { productId }),
    queryKeys: [['products'], ['offers'], ['saved-products']],
  },
};
