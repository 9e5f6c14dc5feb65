import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Tv from 'lucide-react-native/icons/tv';
import type { Feature } from '../../platform/navigation';
import { broadcastErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Tv: { day?: string; channel?: string } | undefined;
  }
  interface RouteParams {
    Broadcast: { broadcastId: string };
    BroadcastAlarms: undefined;
    SeenOnTv: undefined;
  }
}

export const broadcastsFeature: Feature = {
  tabs: { Tv: () => import('./tv-screen') },
  screens: {
    Broadcast: { path: 'broadcasts/:broadcastId', access: 'guest', load: () => import('./broadcast-screen') },
    BroadcastAlarms: { path: 'broadcast-alarms', access: 'member', load: () => import('./alarms-screen') },
    SeenOnTv: { path: 'seen-on-tv', access: 'guest', load: () => import('./seen-on-tv-screen') },
  },
  overlays: [() => import('./alarm-scheduler')],
  errorStrings: broadcastErrorStrings,
  consoleSections: [
    {
      name: 'schedule',
      group: 'broadcasting',
      roles: ['merchandiser'],
      icon: CalendarClock,
      title: { ko: 'TV 편성', en: 'TV schedule' },
      logActions: {
        createBroadcast: { ko: '방송 편성', en: 'Add broadcast' },
        updateBroadcast: { ko: '방송 수정', en: 'Edit broadcast' },
        deleteBroadcast: { ko: '방송 삭제', en: 'Delete broadcast' },
        extendBroadcast: { ko: '방송 연장', en: 'Extend broadcast' },
        copyBroadcastDay: { ko: '하루 편성 복사', en: 'Copy schedule day' },
      },
      load: () => import('./staff/schedule-section'),
    },
    {
      name: 'channels',
      group: 'broadcasting',
      roles: ['merchandiser'],
      icon: Tv,
      title: { ko: 'TV 채널', en: 'TV channels' },
      logActions: { updateChannel: { ko: '채널 주소 수정', en: 'Edit channel address' } },
      load: () => import('./staff/channels-section'),
    },
  ],
};
