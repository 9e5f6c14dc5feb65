import { defineStrings } from '../../platform/i18n';

export const useWishlistStrings = defineStrings('wishlist', {
  ko: {
    browse: '상품 둘러보기',
    remove: '{{title}} 삭제',
    wishlist: {
      title: '찜한 상품',
      empty: '찜한 상품이 없어요',
      emptyHint: '마음에 드는 상품에서 하트를 눌러 보세요.',
      add: '찜하기',
      remove: '찜 해제',
      added: '찜한 상품에 담았어요.',
      view: '보기',
    },
    restockAlerts: {
      title: '재입고 알림',
      empty: '신청한 재입고 알림이 없어요',
      emptyHint: '품절된 상품에서 신청할 수 있어요.',
      add: '재입고 알림 받기',
      remove: '재입고 알림 해제',
      added: '다시 들어오면 알려 드릴게요.',
    },
    recentlyViewed: {
      title: '최근 본 상품',
      empty: '최근 본 상품이 없어요',
      emptyHint: '둘러본 상품은 이 기기에만 기록돼요.',
      clear: '전체 삭제',
      confirmClear: '최근 본 상품을 모두 지울까요?',
    },
  },
  en: {
    browse: 'Browse products',
    remove: 'Remove {{title}}',
    wishlist: {
      title: 'Wishlist',
      empty: 'Your wishlist is empty',
      emptyHint: 'Tap the heart on a product to keep it here.',
      add: 'Add to wishlist',
      remove: 'Remove from wishlist',
      added: 'Added to your wishlist.',
      view: 'View',
    },
    restockAlerts: {
      title: 'Restock alerts',
      empty: 'No restock alerts',
      emptyHint: 'You can set one on a sold-out product.',
      add: 'Notify me when it is back',
      remove: 'Cancel restock alert',
      added: 'We will tell you when it is back.',
    },
    recentlyViewed: {
      title: 'Recently viewed',
      empty: 'No recently viewed products',
      emptyHint: 'What you view is remembered on this device only.',
      clear: 'Clear all',
      confirmClear: 'Clear your recently viewed products?',
    },
  },
});
