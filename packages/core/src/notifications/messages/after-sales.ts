import type { MessageCatalog } from '../types.ts';

export const afterSalesMessages = {
  shipmentPreparing: {
    type: 'orderStatus',
    ko: { title: '상품을 준비하고 있어요', body: '{{title}}' },
    en: { title: 'Your order is being prepared', body: '{{title}}' },
  },
  shipmentShipped: {
    type: 'orderStatus',
    ko: { title: '상품이 출발했어요', body: '{{title}}' },
    en: { title: 'Your order has shipped', body: '{{title}}' },
  },
  shipmentDelivered: {
    type: 'orderStatus',
    ko: { title: '배송이 완료됐어요', body: '{{title}}' },
    en: { title: 'Your order was delivered', body: '{{title}}' },
  },
  orderAddressChanged: {
    type: 'orderStatus',
    ko: { title: '배송지를 변경했어요', body: '{{title}}' },
    en: { title: 'The delivery address was changed', body: '{{title}}' },
  },
  cancellationRequested: {
    type: 'orderStatus',
    ko: { title: '취소를 접수했어요', body: '{{title}} · 출고 중지가 확인되면 환불해 드려요.' },
    en: {
      title: 'Cancellation received',
      body: '{{title}} · We refund it once the seller has stopped the shipment.',
    },
  },
  returnRequested: {
    type: 'orderStatus',
    ko: { title: '반품을 접수했어요', body: '{{title}} · 기사님이 상품을 가지러 방문해요.' },
    en: { title: 'Return requested', body: '{{title}} · A courier will collect it.' },
  },
  exchangeRequested: {
    type: 'orderStatus',
    ko: { title: '교환을 접수했어요', body: '{{title}} · 기사님이 상품을 가지러 방문해요.' },
    en: { title: 'Exchange requested', body: '{{title}} · A courier will collect it.' },
  },
  claimReceived: {
    type: 'orderStatus',
    ko: { title: '보내신 상품이 도착했어요', body: '{{title}} · 상품을 확인하고 있어요.' },
    en: { title: 'We received your item', body: '{{title}} · We are checking it.' },
  },
  cancellationCompleted: {
    type: 'orderStatus',
    ko: { title: '주문이 취소됐어요', body: '{{title}} · 환불 {{refundWon}}' },
    en: { title: 'Your order was cancelled', body: '{{title}} · Refund of {{refundWon}}' },
  },
  returnCompleted: {
    type: 'orderStatus',
    ko: { title: '반품이 완료됐어요', body: '{{title}} · 환불 {{refundWon}}' },
    en: { title: 'Your return is complete', body: '{{title}} · Refund of {{refundWon}}' },
  },
  exchangeCompleted: {
    type: 'orderStatus',
    ko: { title: '교환 상품이 출발했어요', body: '{{title}}' },
    en: { title: 'Your replacement has shipped', body: '{{title}}' },
  },
  claimWithdrawn: {
    type: 'orderStatus',
    ko: { title: '반품·교환 신청을 철회했어요', body: '{{title}}' },
    en: { title: 'Your request was withdrawn', body: '{{title}}' },
  },
  refundRevised: {
    type: 'orderStatus',
    ko: {
      title: '환불 금액이 늘었어요',
      body: '먼저 신청한 반품의 결과를 반영해 {{title}}의 환불 금액은 모두 {{refundWon}}이에요.',
    },
    en: {
      title: 'Your refund has gone up',
      body: 'Now that your earlier return is settled, the refund for {{title}} is {{refundWon}} in all.',
    },
  },
  claimRejected: {
    type: 'orderStatus',
    ko: { title: '반품·교환 신청이 반려됐어요', body: '{{title}} · {{reason}}' },
    en: { title: 'Your request was declined', body: '{{title}} · {{reason}}' },
  },
} as const satisfies MessageCatalog;
