import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { clearRecentSearches, removeRecentSearch, useRecentSearches } from './recent-search-store';
import { useSearchStrings } from './strings';

export function RecentSearches({ onSearch }: { onSearch: (query: string) => void }) {
  const t = useSearchStrings();
  const { queries } = useRecentSearches();
  if (queries.length === 0) return null;

  return (
    <Section title={t('recentSearches')} action={{ label: t('clearAll'), onPress: clearRecentSearches }}>
      <Row wrap gap={8}>
        {queries.map((query) => (
          <Row key={query} border="border" radius="full" style={{ maxWidth: '100%' }}>
            <Pressable
              shrink
              justify="center"
              onPress={() => onSearch(query)}
              style={{ minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingLeft: 18 }}
            >
              <Text numberOfLines={1}>{query}</Text>
            </Pressable>
            <IconButton
              icon={X}
              size={16}
              color="textMuted"
              label={t('removeRecent', { query })}
              onPress={() => removeRecentSearch(query)}
            />
          </Row>
        ))}
      </Row>
    </Section>
  );
}
