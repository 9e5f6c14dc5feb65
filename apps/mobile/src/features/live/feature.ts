import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Radio from 'lucide-react-native/icons/radio';
import type { Feature } from '../../platform/navigation';
import { liveErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Live: undefined;
  }
  interface RouteParams {
    /** `startSeconds` opens a replay at that position. */
    LivePlayer: { streamId: string; startSeconds?: number };
  }
}

export const liveFeature: Feature = {
  tabs: { Live: () => import('./live-screen') },
  screens: {
    LivePlayer: {
      path: 'live/:streamId',
      parse: { startSeconds: (text) => (/^\d{1,6}$/.test(text) ? Number(text) : 0) },
      access: 'guest',
      load: () => import('./player/player-screen'),
    },
  },
  overlays: [() => import('./alarm-scheduler'), () => import('./player/mini-player-overlay')],
  errorStrings: liveErrorStrings,
  consoleSections: [
    {
      name: 'live',
      group: 'broadcasting',
      roles: ['merchandiser'],
      icon: Radio,
      title: { ko: '라이브 방송', en: 'Live streams' },
      logActions: {
        createLiveStream: { ko: '라이브 예약', en: 'Schedule live stream' },
        updateLiveStream: { ko: '라이브 수정', en: 'Edit live stream' },
        deleteLiveStream: { ko: '라이브 삭제', en: 'Delete live stream' },
        startLiveStream: { ko: '라이브 시작', en: 'Start live stream' },
        endLiveStream: { ko: '라이브 종료', en: 'End live stream' },
        rotateLiveStreamKey: { ko: '스트림 키 재발급', en: 'Replace stream key' },
        updateLiveControls: {
          ko: '라이브 상품 고정·공지·저속 모드',
          en: 'Set live pin, notice or slow mode',
        },
        dropLiveCoupon: { ko: '라이브 쿠폰 발행', en: 'Drop live coupon' },
        deleteLiveMessage: { ko: '라이브 채팅 삭제', en: 'Delete live message' },
        muteLiveAuthor: { ko: '라이브 채팅 금지', en: 'Mute live viewer' },
        unmuteLiveMember: { ko: '라이브 채팅 금지 해제', en: 'Unmute live viewer' },
      },
      load: () => import('./staff/streams-section'),
    },
    {
      name: 'live-words',
      group: 'broadcasting',
      roles: ['merchandiser'],
      icon: MessageSquareOff,
      title: { ko: '채팅 금칙어', en: 'Chat word list' },
      logActions: { updateLiveWordList: { ko: '채팅 금칙어 수정', en: 'Edit chat word list' } },
      load: () => import('./staff/word-list-section'),
    },
  ],
};
