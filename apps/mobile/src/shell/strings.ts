import { defineStrings } from '../platform/i18n';

export const useShellStrings = defineStrings('shell', {
  ko: {
    appName: '온샵',
    tabs: { Home: '홈', Tv: 'TV', Live: '라이브', Search: '검색', My: '마이' },
    busy: '접속자가 많아요. 잠시만 기다려 주세요.',
    offline: '오프라인이에요. 저장된 내용만 볼 수 있어요.',
    loading: '불러오는 중',
    goHome: '홈으로 가기',
    retry: '다시 시도',
    notFound: { title: '페이지를 찾을 수 없어요', message: '주소가 바뀌었거나 잘못 입력되었어요.' },
    forbidden: { title: '접근 권한이 없어요', message: '담당 직원 계정으로만 볼 수 있는 화면이에요.' },
    failed: { title: '화면을 열지 못했어요', message: '인터넷 연결을 확인하고 다시 시도해 주세요.' },
  },
  en: {
    appName: 'OnShop',
    tabs: { Home: 'Home', Tv: 'TV', Live: 'Live', Search: 'Search', My: 'My' },
    busy: "It's busy right now. Please wait a moment.",
    offline: "You're offline. Showing saved content.",
    loading: 'Loading',
    goHome: 'Go to Home',
    retry: 'Try again',
    notFound: { title: 'Page not found', message: 'The link may have changed or been mistyped.' },
    forbidden: {
      title: "You don't have access",
      message: 'This screen is only for the staff in charge of it.',
    },
    failed: { title: "We couldn't open this screen", message: 'Check your connection and try again.' },
  },
});
