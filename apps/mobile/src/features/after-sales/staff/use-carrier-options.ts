import { carrierSchema } from '@mall/core/contract/orders';
import { carrierNames } from '@mall/core/orders/carriers';
import { useLanguage } from '../../../platform/i18n';

export function useCarrierOptions() {
  const language = useLanguage();
  return carrierSchema.options.map((carrier) => ({ value: carrier, label: carrierNames[carrier][language] }));
}
