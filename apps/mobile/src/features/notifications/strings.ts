import { defineStrings } from '../../platform/i18n';

export const useNotificationStrings = defineStrings('notifications', {
  ko: {
    inbox: '알림',
    unread: '읽지 않음',
    markAllRead: '모두 읽음',
    empty: '받은 알림이 없어요',
    emptyHint: '방송 알림을 신청하면 시작할 때 알려 드려요.',
    openSchedule: '편성표 보기',
    retention: '알림은 90일 동안 보관돼요.',
    advertisement: '(광고) {{title}}',
    optOutHint: '수신 거부: 마이 > 설정',
    unknown: { title: '새 알림이 있어요', body: '앱을 업데이트하면 내용을 볼 수 있어요.' },
    settings: '알림 설정',
    settingsHint: '꺼 둔 알림도 알림함에서는 볼 수 있어요.',
    permission: {
      message: '기기 알림이 꺼져 있어 알림함으로만 알려 드려요.',
      allow: '알림 켜기',
    },
    inboxOnly: '신청했어요. 기기 알림이 꺼져 있어 알림함으로 알려 드려요.',
    kinds: {
      orders: { label: '주문·배송', description: '결제, 배송, 취소와 선물 소식' },
      broadcasts: { label: '방송 알림', description: '신청한 TV 방송과 라이브' },
      restocks: { label: '재입고 알림', description: '신청한 품절 상품' },
      support: { label: '상담·문의 답변', description: '채팅 상담과 문의' },
      benefits: { label: '쿠폰·혜택', description: '쿠폰과 회원 등급' },
      activity: { label: '내 활동', description: '이벤트 결과, 리뷰와 게시글' },
    },
  },
  en: {
    inbox: 'Notifications',
    unread: 'Unread',
    markAllRead: 'Mark all read',
    empty: 'No notifications',
    emptyHint: 'Set an alarm on a broadcast to hear when it starts.',
    openSchedule: 'See the TV schedule',
    retention: 'Notifications are kept for 90 days.',
    // The law prescribes this label, whatever the language of the text.
    advertisement: '(광고) {{title}}',
    optOutHint: 'Advertisement. Opt out in My > Settings.',
    unknown: { title: 'You have a new notification', body: 'Update the app to read it.' },
    settings: 'Notification settings',
    settingsHint: 'What you turn off still reaches your inbox.',
    permission: {
      message: 'Notifications are off on this device, so they reach only your inbox.',
      allow: 'Turn on notifications',
    },
    inboxOnly: 'Done. Notifications are off on this device, so look in your inbox.',
    kinds: {
      orders: { label: 'Orders and delivery', description: 'Payments, deliveries, cancellations and gifts' },
      broadcasts: { label: 'Broadcast alarms', description: 'TV broadcasts and live streams that you chose' },
      restocks: { label: 'Restock alerts', description: 'Sold-out products that you chose' },
      support: { label: 'Replies', description: 'Chat and inquiries' },
      benefits: { label: 'Coupons and benefits', description: 'Coupons and your membership level' },
      activity: { label: 'Your activity', description: 'Event results, reviews and posts' },
    },
  },
});
