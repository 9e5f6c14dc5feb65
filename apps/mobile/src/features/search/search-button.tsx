import Search from 'lucide-react-native/icons/search';
import { openTab } from '../../platform/navigation';
import { IconButton } from '../../ui/icon-button';
import { useSearchStrings } from './strings';

export function SearchButton() {
  const t = useSearchStrings();
  return (
    <IconButton
      icon={Search}
      label={t('searchProducts')}
      opensView
      onPress={() => openTab('Search', { focusField: true })}
    />
  );
}
