import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { Feature } from '../../platform/navigation';
import { eventErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Events: undefined;
    Event: { eventId: string };
    EventEntries: undefined;
  }
}

export const eventsFeature: Feature = {
  screens: {
    Events: { path: 'events', access: 'guest', load: () => import('./events-screen') },
    Event: { path: 'events/:eventId', access: 'guest', load: () => import('./event-screen') },
    EventEntries: { path: 'event-entries', access: 'member', load: () => import('./entries-screen') },
  },
  consoleSections: [
    {
      name: 'events',
      group: 'marketing',
      roles: ['merchandiser'],
      icon: PartyPopper,
      title: { ko: '이벤트·체험단', en: 'Events' },
      queue: 'eventResults',
      logActions: {
        createEvent: { ko: '이벤트 등록', en: 'Create event' },
        updateEvent: { ko: '이벤트 수정', en: 'Edit event' },
        deleteEvent: { ko: '이벤트 삭제', en: 'Delete event' },
        listEventEntries: { ko: '응모자 조회', en: 'View applicants' },
        pickEventEntry: { ko: '응모자 선정', en: 'Pick applicant' },
        announceEventResults: { ko: '당첨자 발표', en: 'Announce results' },
      },
      load: () => import('./staff/events-section'),
    },
  ],
  errorStrings: eventErrorStrings,
};
