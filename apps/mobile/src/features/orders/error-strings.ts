import type { orderErrorStatuses } from '@mall/core/contract/errors/orders';
import type { ErrorStrings } from '../../platform/api';

export const orderErrorStrings: ErrorStrings<typeof orderErrorStatuses> = {
  ko: { shipmentMoveNotAllowed: '지금 배송 상태에서는 할 수 없어요. 최신 상태를 확인해 주세요.' },
  en: { shipmentMoveNotAllowed: "The shipment's status doesn't allow that. Please check its latest status." },
};
