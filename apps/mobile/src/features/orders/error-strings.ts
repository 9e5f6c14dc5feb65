import type { orderErrorStatuses } from '@mall/core/contract/errors/orders';
import type { ErrorStrings } from '../../platform/api';

export const orderErrorStrings: ErrorStrings<typeof orderErrorStatuses> = {
  ko: {
    orderBusy: '배송 정보를 반영하고 있어요. 잠시 후 다시 시도해 주세요.',
    shipmentMoveNotAllowed: '지금 배송 상태에서는 할 수 없어요. 최신 상태를 확인해 주세요.',
  },
  en: {
    orderBusy: "This order's delivery status is being updated. Please try again shortly.",
    shipmentMoveNotAllowed: "The shipment's status doesn't allow that. Please check its latest status.",
  },
};
