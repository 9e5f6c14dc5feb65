import { productStatusSchema } from '@mall/core/contract/catalog-staff';
import { useCatalogEditorStrings } from './strings';

export function useStatusOptions() {
  const t = useCatalogEditorStrings();
  return productStatusSchema.options.map((value) => ({ value, label: t(`statuses.${value}`) }));
}
