import { defineStrings } from '../../platform/i18n';

export const useSellerStrings = defineStrings('seller', {
  ko: {
    title: '판매자 정보',
    name: '상호',
    representative: '대표자',
    businessNumber: '사업자등록번호',
    mailOrderNumber: '통신판매업 신고',
    address: '주소',
    phone: '전화',
    email: '이메일',
  },
  en: {
    title: 'Seller',
    name: 'Business name',
    representative: 'Representative',
    businessNumber: 'Business number',
    mailOrderNumber: 'Mail-order registration',
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
  },
});
