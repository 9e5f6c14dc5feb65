import type { MessageCatalog } from '../types.ts';

export const giftMessages = {
  giftAddressed: {
    type: 'orderStatus',
    ko: { title: '{{name}}님이 선물을 수락했어요', body: '배송지가 입력되어 곧 배송을 준비해요.' },
    en: { title: '{{name}} accepted your gift', body: 'They entered an address, so it will ship soon.' },
  },
  giftDeclined: {
    type: 'orderStatus',
    ko: { title: '{{name}}님이 선물을 사양했어요', body: '주문을 취소하고 결제한 금액을 돌려드려요.' },
    en: { title: '{{name}} declined your gift', body: 'The order is cancelled and will be refunded.' },
  },
  giftReminder: {
    type: 'orderStatus',
    ko: {
      title: '{{name}}님이 아직 배송지를 입력하지 않았어요',
      body: '{{expiresAt}}까지 입력하지 않으면 선물이 취소돼요.',
    },
    en: {
      title: "{{name}} hasn't entered an address yet",
      body: 'Without one by {{expiresAt}}, the gift is cancelled.',
    },
  },
  giftExpired: {
    type: 'orderStatus',
    ko: {
      title: '{{name}}님에게 보낸 선물의 기한이 지났어요',
      body: '주문을 취소하고 결제한 금액을 돌려드려요.',
    },
    en: { title: 'Your gift to {{name}} has expired', body: 'The order is cancelled and will be refunded.' },
  },
} as const satisfies MessageCatalog;
