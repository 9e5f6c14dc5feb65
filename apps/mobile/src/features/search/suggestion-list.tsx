import Search from 'lucide-react-native/icons/search';
import { useAppNavigation } from '../../platform/navigation';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Picture } from '../../ui/picture';
import { GUTTER } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useSuggestions } from './queries';
import { useSearchStrings } from './strings';

const DEBOUNCE_MS = 150;

export function SuggestionList({ text, onSearch }: { text: string; onSearch: (query: string) => void }) {
  const t = useSearchStrings();
  const navigation = useAppNavigation();
  const { data } = useSuggestions(useDebouncedValue(text, DEBOUNCE_MS));
  const { keywords = [], products = [] } = data ?? {};

  return (
    <Stack paddingX={GUTTER}>
      <ListRow
        icon={Search}
        color="brand"
        title={t('searchFor', { query: text })}
        onPress={() => onSearch(text)}
      />
      {keywords
        .filter((keyword) => keyword !== text)
        .map((keyword) => (
          <ListRow key={keyword} icon={Search} title={keyword} onPress={() => onSearch(keyword)} />
        ))}
      {products.length > 0 && <Divider />}
      <Stack paddingY={8}>
        {products.map(({ id, title, image }) => (
          <ListRow
            key={id}
            leading={<Picture path={image} width={48} radius="small" />}
            title={title}
            onPress={() => navigation.navigate('Product', { productId: id })}
          />
        ))}
      </Stack>
    </Stack>
  );
}
