import type { broadcastErrorStatuses } from '@mall/core/contract/errors/broadcasts';
import type { ErrorStrings } from '../../platform/api';

export const broadcastErrorStrings: ErrorStrings<typeof broadcastErrorStatuses> = {
  ko: {
    broadcastAlreadyStarted: '이미 시작한 방송이에요.',
    broadcastOverlap: '‘{{title}}’ 방송과 시간이 겹쳐요.',
    broadcastTooLong: '한 방송은 {{limit}}분까지 편성할 수 있어요.',
    nothingToCopy: '이날은 복사할 방송이 없어요.',
    tooManyAlarms: '알림은 {{limit}}개까지 신청할 수 있어요.',
  },
  en: {
    broadcastAlreadyStarted: 'This broadcast has already started.',
    broadcastOverlap: 'This overlaps “{{title}}”.',
    broadcastTooLong: 'A broadcast can last up to {{limit}} minutes.',
    nothingToCopy: 'This day has no broadcasts to copy.',
    tooManyAlarms: 'You can set up to {{limit}} alarms.',
  },
};
