import type { checkoutErrorStatuses } from '@mall/core/contract/errors/checkout';
import type { ErrorStrings } from '../../platform/api';

export const checkoutErrorStrings: ErrorStrings<typeof checkoutErrorStatuses> = {
  ko: {
    linesSoldOut: '방금 품절된 상품이 있어요. 결제된 금액은 없어요.',
    memberLimitExceeded: '1인당 구매 수량을 넘은 상품이 있어요. 결제된 금액은 없어요.',
    quoteChanged: '가격이나 혜택이 바뀌어 결제하지 않았어요. 새 금액을 확인해 주세요.',
    orderTooLarge: '한 번에 주문할 수 있는 금액을 넘었어요. 나눠서 주문해 주세요.',
    paymentMethodUnavailable: '지금은 쓸 수 없는 결제 수단이에요. 다른 수단을 골라 주세요.',
    orderNotPayable: '이미 결제했거나 결제를 확인 중인 주문이에요. 주문 내역을 확인해 주세요.',
    addressNotFound: '배송지가 삭제됐어요. 배송지를 다시 골라 주세요.',
  },
  en: {
    linesSoldOut: 'An item has just sold out. Nothing was charged.',
    memberLimitExceeded: 'An item is over its limit per member. Nothing was charged.',
    quoteChanged: 'A price or benefit has changed, so nothing was charged. Please check the new total.',
    orderTooLarge: 'This is more than one order can hold. Please split it.',
    paymentMethodUnavailable: "That payment method isn't available now. Please choose another.",
    orderNotPayable: 'This order is already paid, or its payment is being checked. Please see your orders.',
    addressNotFound: 'That address was deleted. Please choose another.',
  },
};
