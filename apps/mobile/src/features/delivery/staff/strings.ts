import { defineStrings } from '../../../platform/i18n';

export const useHolidayStrings = defineStrings('holidayEditor', {
  ko: {
    create: '휴일 등록',
    search: '휴일 이름 검색',
    name: '이름',
    day: '날짜',
    weekday: '요일',
    dayHint: '배송 예정일을 계산할 때 이 날을 건너뛰어요.',
    coverageWarning:
      '휴일이 앞으로 {{count}}일까지만 등록되어 있어요. 그 뒤의 휴일을 등록하지 않으면 배송 예정일이 틀릴 수 있어요.',
  },
  en: {
    create: 'New holiday',
    search: 'Search holiday names',
    name: 'Name',
    day: 'Date',
    weekday: 'Day',
    dayHint: 'Delivery dates skip this day.',
    coverageWarning:
      'Holidays cover only the next {{count}} days. Add the later ones, or delivery dates may be wrong.',
    coverageWarning_one:
      'Holidays cover only the next day. Add the later ones, or delivery dates may be wrong.',
  },
});
