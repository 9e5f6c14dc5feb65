import { defineStrings } from '../../platform/i18n';

export const useVideoStrings = defineStrings('video', {
  ko: {
    play: '재생',
    pause: '일시 정지',
    mute: '소리 끄기',
    unmute: '소리 켜기',
    position: '재생 위치',
    buffering: '영상을 불러오는 중',
    reconnecting: '영상에 다시 연결하고 있어요',
  },
  en: {
    play: 'Play',
    pause: 'Pause',
    mute: 'Mute',
    unmute: 'Unmute',
    position: 'Playback position',
    buffering: 'Loading the video',
    reconnecting: 'Reconnecting',
  },
});
