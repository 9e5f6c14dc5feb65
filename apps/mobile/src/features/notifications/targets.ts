import { notificationTypes, type NotificationType } from '@mall/core/notifications/types';
import type { QueryKey } from '@tanstack/react-query';
import { navigationRef } from '../../platform/navigation';

interface NotificationTarget {
  open: (id: string) => void;
  /** What an arriving notification has made out of date. */
  queryKeys: QueryKey[];
  /** Whether the current screen shows changes of the record `id` as they arrive, so that no alert is needed. */
  isOnScreen?: (id: string) => boolean;
}

function isThreadOnScreen(threadId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  // Without a `threadId` param the screen follows the latest thread, the only one that can get a reply.
  return route?.name === 'Chat' && (route.params?.threadId ?? threadId) === threadId;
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
    queryKeys: [['orders'], ['coupons'], ['membership']],
  },
  chatReply: {
    open: (threadId) => navigationRef.navigate('Chat', { threadId }),
    queryKeys: [['chat']],
    isOnScreen: isThreadOnScreen,
  },
  chatWaiting: { open: (id) => navigationRef.navigate('Console', { section: 'chats', id }), queryKeys: [] },
  inquiryAnswer: {
    open: (inquiryId) => navigationRef.navigate('Inquiry', { inquiryId }),
    queryKeys: [['inquiries']],
  },
  eventResult: {
    open: (eventId) => navigationRef.navigate('Event', { eventId }),
    queryKeys: [['events'], ['orders'], ['coupons']],
  },
  review: { open: () => navigationRef.navigate('MyReviews', { tab: 'written' }), queryKeys: [['reviews']] },
  post: { open: (postId) => navigationRef.navigate('Post', { postId }), queryKeys: [['community']] },
  coupon: { open: () => navigationRef.navigate('CouponWallet'), queryKeys: [['coupons'], ['membership']] },
  restock: {
    open: (productId) => navigationRef.navigate('Product', { productId }),
    queryKeys: [['products'], ['offers'], ['saved-products']],
  },
};

/** Undefined for a `type` that only a newer server knows. */
export function findNotificationTarget(type: unknown): NotificationTarget | undefined {
  const knownType = notificationTypes.find((candidate) => candidate === type);
  return knownType && notificationTargets[knownType];
}
