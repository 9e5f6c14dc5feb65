import { defineStrings } from '../../../platform/i18n';

export const useHomeStrings = defineStrings('home', {
  ko: {
    mallName: '온샵',
    banners: '기획전',
    deals: '지금 가장 큰 할인',
    dealsDescription: '할인율이 높은 상품부터 모았어요',
    empty: '상품을 준비하고 있어요',
    refresh: '새로 고침',
  },
  en: {
    mallName: 'OnShop',
    banners: 'Featured',
    deals: 'Top deals',
    dealsDescription: 'The biggest discounts come first',
    empty: 'Products are on their way',
    refresh: 'Refresh',
  },
});
