import type { NotificationType } from '@mall/core/notifications/types';
import type { QueryKey } from '@tanstack/react-query';
import { navigationRef } from '../../platform/navigation';

interface NotificationTarget {
  open: (id: string) => void;
  /** What an arriving notification has made out of date. */
  queryKeys: QueryKey[];
}

export const notificationTargets: Record<NotificationType, NotificationTarget> = {
  broadcastStart: { open: () => navigationRef.navigate('Inbox'), queryKeys: [['broadcast-alarms']] },
  orderStatus: {
    open: (orderId) => navigationRef.navigate('OrderDetail', { orderId }),
    queryKeys: [['orders']],
  },
  chatReply: { open: () => navigationRef.navigate('Inbox'), queryKeys: [['chat']] },
  coupon: { open: () => navigationRef.navigate('Inbox'), queryKeys: [['coupons']] },
  restock: {
    open: (productId) => navigationRef.navigate('Product', { productId }),
    queryKeys: [['products'], ['saved-products']],
  },
};
