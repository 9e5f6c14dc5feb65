import type { eventErrorStatuses } from '@mall/core/contract/errors/events';
import type { ErrorStrings } from '../../platform/api';

export const eventErrorStrings: ErrorStrings<typeof eventErrorStatuses> = {
  ko: {
    eventNotOpen: '응모 기간이 아니에요.',
    eventLevelTooLow: '지금 등급으로는 응모할 수 없어요.',
    eventAlreadyApplied: '이미 응모했어요.',
    eventStillOpen: '응모가 마감된 뒤에 발표할 수 있어요.',
    eventAlreadyAnnounced: '이미 발표한 이벤트는 바꿀 수 없어요.',
    eventCapacityExceeded: '선정한 인원이 당첨 인원보다 많을 수 없어요.',
    eventHasEntries: '응모자가 있는 이벤트는 상품과 쿠폰을 바꿀 수 없어요.',
    eventHasNoPicks: '먼저 응모자를 선정해 주세요.',
    eventStockShort: '당첨자에게 보낼 재고가 부족해요. 재고를 늘린 뒤 다시 발표해 주세요.',
    eventCouponUnavailable:
      '당첨자 모두에게 쿠폰을 줄 수 없어요. 쿠폰의 기간과 수량을 확인한 뒤 다시 발표해 주세요.',
  },
  en: {
    eventNotOpen: 'Applications are not open.',
    eventLevelTooLow: 'Your membership level is too low for this event.',
    eventAlreadyApplied: 'You have already applied.',
    eventStillOpen: 'Results can be announced once applications have closed.',
    eventAlreadyAnnounced: "An event can't change after its results.",
    eventCapacityExceeded: "There can't be more picks than winners.",
    eventHasEntries: "The product and the coupon can't change after the first entry.",
    eventHasNoPicks: 'Pick at least one applicant first.',
    eventStockShort: "There isn't enough stock for the winners. Add stock and announce again.",
    eventCouponUnavailable:
      "The coupon can't go to every winner. Check its dates and total limit, then announce again.",
  },
};
