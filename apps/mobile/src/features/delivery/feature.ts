import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { Feature } from '../../platform/navigation';

export const deliveryFeature: Feature = {
  consoleSections: [
    {
      name: 'holidays',
      group: 'administration',
      roles: ['merchandiser'],
      icon: CalendarOff,
      title: { ko: '배송 휴일', en: 'Holidays' },
      logActions: {
        createHoliday: { ko: '휴일 등록', en: 'Create holiday' },
        updateHoliday: { ko: '휴일 수정', en: 'Edit holiday' },
        deleteHoliday: { ko: '휴일 삭제', en: 'Delete holiday' },
      },
      load: () => import('./staff/holidays-section'),
    },
  ],
};
