import type { catalogErrorStatuses } from '@mall/core/contract/errors/catalog';
import type { ErrorStrings } from '../../platform/api';

export const catalogErrorStrings: ErrorStrings<typeof catalogErrorStatuses> = {
  ko: { stockBelowZero: '지금 재고가 {{stock}}개라서 그보다 많이 뺄 수 없어요.' },
  en: { stockBelowZero: "You can't remove more than the {{stock}} now in stock." },
};
