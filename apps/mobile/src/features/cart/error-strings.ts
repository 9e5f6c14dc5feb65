import type { cartErrorStatuses } from '@mall/core/contract/errors/cart';
import type { ErrorStrings } from '../../platform/api';

export const cartErrorStrings: ErrorStrings<typeof cartErrorStatuses> = {
  ko: {
    cartOptionRequired: '옵션을 선택해 주세요.',
    cartFull: '장바구니에는 {{limit}}가지까지 담을 수 있어요. 다른 상품을 빼고 다시 담아 주세요.',
    cartProductUnavailable: '지금은 판매하지 않는 상품이에요.',
    cartProductSoldOut: '품절된 상품이에요.',
    cartStockExceeded: '장바구니에 담은 수량을 합쳐 {{stock}}개까지 남아 있어요.',
    cartMemberLimitExceeded: '장바구니에 담은 수량을 합쳐 1인당 {{limit}}개까지 살 수 있어요.',
    cartQuantityExceeded: '한 상품은 {{limit}}개까지 담을 수 있어요.',
  },
  en: {
    cartOptionRequired: 'Please choose an option.',
    cartFull: 'The cart holds up to {{limit}} items. Remove one and try again.',
    cartProductUnavailable: 'This product is no longer on sale.',
    cartProductSoldOut: 'Sold out',
    cartStockExceeded: 'Only {{stock}} left, counting those in your cart.',
    cartMemberLimitExceeded: 'The limit is {{limit}} per member, counting those in your cart.',
    cartQuantityExceeded: 'The cart holds up to {{limit}} of one item.',
  },
};
