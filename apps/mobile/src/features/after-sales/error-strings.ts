import type { afterSalesErrorStatuses } from '@mall/core/contract/errors/after-sales';
import type { ErrorStrings } from '../../platform/api';

export const afterSalesErrorStrings: ErrorStrings<typeof afterSalesErrorStatuses> = {
  ko: {
    unitsNotClaimable: '이미 취소·반품·교환을 신청한 상품이에요. 최신 상태를 확인해 주세요.',
    returnWindowClosed: '이 사유로 신청할 수 있는 기간이 지났어요.',
    deductionExceedsRefund: '차감할 혜택이 환불 금액보다 커요. 나머지 상품도 함께 선택해 주세요.',
    refundChanged: '환불 금액이 바뀌었어요. 확인하고 다시 신청해 주세요.',
    replacementUnavailable: '교환할 상품이 품절됐어요. 다른 옵션을 고르거나 반품을 신청해 주세요.',
    claimMoveNotAllowed: '이미 처리된 신청이에요. 최신 상태를 확인해 주세요.',
    addressNotChangeable: '상품 준비가 시작되어 배송지를 바꿀 수 없어요.',
    orderNotAwaitingDeposit: '입금을 기다리는 주문이 아니에요. 최신 상태를 확인해 주세요.',
    shipmentHasNoAddress: '받는 분이 아직 배송지를 입력하지 않은 선물이에요.',
  },
  en: {
    unitsNotClaimable: 'Those items are already being cancelled, returned or exchanged.',
    returnWindowClosed: 'The period for that reason has ended.',
    deductionExceedsRefund: 'The lost benefits exceed the refund. Please select the remaining items too.',
    refundChanged: 'The refund has changed. Please check it and confirm again.',
    replacementUnavailable: 'The replacement is sold out. Choose another option, or return the item.',
    claimMoveNotAllowed: 'That request has already been handled. Please check its latest status.',
    addressNotChangeable: "The address can't be changed once preparing has started.",
    orderNotAwaitingDeposit: 'This order no longer awaits a deposit. Please check its latest status.',
    shipmentHasNoAddress: "The gift's recipient hasn't entered an address yet.",
  },
};
