import type { bankTransferErrorStatuses } from '@mall/core/contract/errors/bank-transfers';
import type { ErrorStrings } from '../../platform/api';

export const bankTransferErrorStrings: ErrorStrings<typeof bankTransferErrorStatuses> = {
  ko: {
    accountPoolEmpty:
      '지금은 입금 계좌를 발급할 수 없어요. 다른 결제 수단을 쓰거나 나중에 다시 시도해 주세요.',
    tooManyOpenTransfers: '입금 전 주문은 {{limit}}건까지 가능해요. 이전 주문을 입금하거나 취소해 주세요.',
    tooManyUnpaidTransfers:
      '하루 동안 입금하지 않은 주문이 {{limit}}건이에요. 무통장 입금은 내일 다시 이용해 주세요.',
    tooManyUnpaidUnits: '방송 상품은 입금 전에 {{limit}}개까지만 주문할 수 있어요.',
    refundAccountMissing: '환불 계좌를 먼저 입력해 주세요.',
    cashReceiptIssued: '이미 발급된 현금영수증이에요. 변경은 고객센터에 문의해 주세요.',
    depositResolved: '이미 처리된 입금이에요.',
  },
  en: {
    accountPoolEmpty:
      "We can't issue an account for a transfer right now. Use another method or try again later.",
    tooManyOpenTransfers: 'At most {{limit}} orders can await a transfer. Pay or cancel one first.',
    tooManyUnpaidTransfers:
      "You've left {{limit}} transfers unpaid in a day. Try bank transfer again tomorrow.",
    tooManyUnpaidUnits: 'You can have at most {{limit}} unpaid units of a product on air.',
    refundAccountMissing: 'Enter the refund account first.',
    cashReceiptIssued: 'This cash receipt has been issued. Ask customer service to change it.',
    depositResolved: 'This deposit has already been resolved.',
  },
};
