import { defineStrings } from '../../platform/i18n';

export const usePrivacyStrings = defineStrings('privacy', {
  ko: {
    title: '회원 탈퇴',
    heading: '온샵 계정과 개인정보를 삭제해요',
    timing:
      '모든 기기에서 바로 로그아웃돼요. 진행 중인 주문이 끝나는 대로, 늦어도 {{count}}일 안에 삭제해요.',
    erased: {
      title: '삭제하는 정보',
      description:
        '이름, 이메일, 휴대폰 번호, 배송지, 쿠폰, 장바구니, 찜, 알림, 응모 내역과 내가 올린 리뷰, 글, 댓글, 사진',
    },
    retained: {
      title: '법에 따라 보관하는 정보',
      description: '회원 정보와 따로 보관하고, 기간이 지나면 파기해요.',
      orders: '주문·결제·배송 기록',
      complaints: '상담·문의 기록',
      years: '{{count}}년',
      phoneHash: '휴대폰 번호의 해시값은 남아서, 같은 번호로 다시 가입해도 웰컴 쿠폰은 받을 수 없어요.',
    },
    privacyNotice: '개인정보 처리방침',
    signIn: '로그인하고 계속하기',
    openOrders:
      '진행 중인 주문이나 환불이 있어요. 탈퇴해도 계속 처리하지만, 조회·반품·환불 계좌 등록은 고객센터에 전화해야 해요.',
    password: '비밀번호',
    submit: '탈퇴하기',
    question: '정말 탈퇴할까요?',
    irreversible: '탈퇴는 되돌릴 수 없어요.',
    requested: '탈퇴를 접수했어요. 그동안 고마웠어요.',
  },
  en: {
    title: 'Delete account',
    heading: 'Delete your OnShop account and data',
    timing:
      'Every device is signed out at once. Your data is erased as soon as your open orders close, and within {{count}} days at most.',
    erased: {
      title: 'What we erase',
      description:
        'Your name, email, mobile number, addresses, coupons, cart, wishlist, notifications and entries, and your reviews, posts, comments and their photos.',
    },
    retained: {
      title: 'What the law has us keep',
      description: 'Kept apart from your profile, then erased.',
      orders: 'Orders, payments and deliveries',
      complaints: 'Chats and inquiries',
      years: '{{count}} years',
      phoneHash:
        "A hash of your mobile number stays, so joining again with it won't bring new welcome coupons.",
    },
    privacyNotice: 'Privacy notice',
    signIn: 'Sign in to continue',
    openOrders:
      "You have an open order or refund. It still goes ahead, but you'll need to call customer service to track it, return it or give a refund account.",
    password: 'Password',
    submit: 'Delete my account',
    question: 'Delete your account?',
    irreversible: "This can't be undone.",
    requested: 'Your account is being deleted. Thank you for shopping with us.',
  },
});
