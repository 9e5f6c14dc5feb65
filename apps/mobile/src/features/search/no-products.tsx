import SearchX from 'lucide-react-native/icons/search-x';
import { openTab } from '../../platform/navigation';
import type { Action } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { ListingOptions } from './queries';
import { useSearchStrings } from './strings';

interface NoProductsProps {
  options: ListingOptions;
  onChange: (options: ListingOptions) => void;
  /** `message` and `action` apply when no filter is on. */
  message?: string;
  action?: Action;
}

export function NoProducts({ options, onChange, message, action }: NoProductsProps) {
  const t = useSearchStrings();
  const { sort, ...filters } = options;
  const nextStep = Object.values(filters).some(Boolean)
    ? {
        message: t('tryFewerFilters'),
        action: { label: t('clearFilters'), onPress: () => onChange({ sort }) },
      }
    : { message, action: action ?? { label: t('browseDeals'), onPress: () => openTab('Home') } };

  return <EmptyState icon={SearchX} title={t('noProducts')} {...nextStep} />;
}
