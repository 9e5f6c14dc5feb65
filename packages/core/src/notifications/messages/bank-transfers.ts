import type { MessageCatalog } from '../types.ts';

export const bankTransferMessages = {
  depositReminder: {
    type: 'orderStatus',
    ko: { title: '입금 기한이 얼마 남지 않았어요', body: '{{dueAt}}까지 {{amountWon}}을 입금해 주세요.' },
    en: { title: 'Your transfer is due soon', body: 'Please transfer {{amountWon}} by {{dueAt}}.' },
  },
  depositUnmatched: {
    type: 'orderStatus',
    ko: {
      title: '주문에 반영하지 못한 입금이 있어요',
      body: '{{amountWon}}을 돌려드릴게요. 환불 계좌를 확인해 주세요.',
    },
    en: {
      title: "A deposit couldn't be applied to your order",
      body: "We'll return {{amountWon}}. Please check your refund account.",
    },
  },
  refundAccountNeeded: {
    type: 'orderStatus',
    ko: { title: '환불받을 계좌를 알려 주세요', body: '계좌를 입력하면 {{amountWon}}을 보내 드려요.' },
    en: { title: 'Where should we send your refund?', body: 'Enter an account to receive {{amountWon}}.' },
  },
  refundTransferred: {
    type: 'orderStatus',
    ko: { title: '환불금을 보냈어요', body: '{{amountWon}}을 계좌로 보냈어요.' },
    en: { title: 'Your refund was sent', body: '{{amountWon}} was transferred to your account.' },
  },
} as const satisfies MessageCatalog;
