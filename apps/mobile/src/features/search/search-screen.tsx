import { MAX_QUERY_LENGTH } from '@mall/core/search/listing-options';
import { useEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import type { TabScreenProps } from '../../platform/navigation';
import { SearchField } from '../../ui/form/search-field';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { addRecentSearch } from './recent-search-store';
import { SearchResults } from './search-results';
import { SearchStart } from './search-start';
import { useSearchStrings } from './strings';
import { SuggestionList } from './suggestion-list';

export default function SearchScreen({ route, navigation }: TabScreenProps<'Search'>) {
  const t = useSearchStrings();
  const { q: submittedQuery = '', focusField } = route.params ?? {};
  const fieldRef = useRef<TextInputInstance>(null);
  // Null until the shopper edits the field. It is trimmed only on submit, which leaves Hangul composition alone.
  const [draft, setDraft] = useState<string | null>(null);
  const fieldText = draft ?? submittedQuery;
  const showsResults = draft === null && submittedQuery !== '';

  useEffect(() => {
    if (!focusField) return;
    fieldRef.current?.focus();
    navigation.setParams({ focusField: undefined });
  }, [focusField, navigation]);

  function submitQuery(text: string) {
    const query = text.trim();
    if (query.length > MAX_QUERY_LENGTH) {
      showToast(t('queryTooLong', { count: MAX_QUERY_LENGTH }), { isError: true });
      return;
    }
    if (query !== '') addRecentSearch(query);
    fieldRef.current?.blur();
    navigation.setParams({ q: query || undefined });
    setDraft(null);
  }

  function renderContent() {
    if (showsResults)
      return <SearchResults key={submittedQuery} query={submittedQuery} onSearch={submitQuery} />;
    if (fieldText.trim() !== '') return <SuggestionList text={fieldText.trim()} onSearch={submitQuery} />;
    return <SearchStart onSearch={submitQuery} />;
  }

  return (
    <Screen
      title={t('title')}
      scroll={!showsResults}
      onBack={submittedQuery === '' ? undefined : () => submitQuery('')}
      headerContent={
        <Stack style={{ paddingTop: 8, paddingBottom: 4 }}>
          <SearchField
            ref={fieldRef}
            label={t('searchProducts')}
            value={fieldText}
            onChange={setDraft}
            onSubmitEditing={({ nativeEvent }) => submitQuery(nativeEvent.text)}
          />
        </Stack>
      }
    >
      {renderContent()}
    </Screen>
  );
}
