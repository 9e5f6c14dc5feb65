import type { liveErrorStatuses } from '@mall/core/contract/errors/live';
import type { ErrorStrings } from '../../platform/api';

export const liveErrorStrings: ErrorStrings<typeof liveErrorStatuses> = {
  ko: {
    bannedWord: '채팅에 쓸 수 없는 말이 들어 있어요.',
    streamUrlRequired: '미디어 서버가 없어서 HLS 주소가 필요해요.',
    containsStreamKey: '스트림 키가 들어 있어요. 시청자에게 보이는 내용이니 키를 지워 주세요.',
    chatMuted: '이 방송에서는 채팅이 제한됐어요.',
    streamNotLive: '지금은 방송 중이 아니에요.',
    streamAlreadyStarted: '이미 시작했거나 끝난 방송이에요.',
    streamStillLive: '방송을 먼저 종료해 주세요.',
    slowMode: '저속 모드예요. {{waitSeconds}}초 뒤에 보낼 수 있어요.',
  },
  en: {
    bannedWord: 'Your message has a word that is not allowed.',
    streamUrlRequired: 'There is no media server, so the stream needs an HLS address.',
    containsStreamKey: 'This contains a stream key, which viewers would see. Remove it first.',
    chatMuted: 'You have been muted in this stream.',
    streamNotLive: 'This stream is not live now.',
    streamAlreadyStarted: 'This stream has already started or ended.',
    streamStillLive: 'End the stream first.',
    slowMode: 'Slow mode is on. You can send again in {{waitSeconds}} s.',
  },
};
