import { useState } from 'react';
import { EmptyState } from '../../../ui/empty-state';
import { SearchField } from '../../../ui/form/search-field';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { GUTTER } from '../../../ui/tokens';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { useSavedReplies } from './queries';
import { useChatStaffStrings } from './strings';

export function SavedReplySheet({
  onSelect,
  onClose,
}: {
  onSelect: (text: string) => void;
  onClose: () => void;
}) {
  const t = useChatStaffStrings();
  const [search, setSearch] = useState('');
  const query = useSavedReplies(useDebouncedValue(search.trim()));

  function selectReply(text: string) {
    onClose();
    onSelect(text);
  }

  return (
    <Sheet visible title={t('savedReplies')} scroll={false} onClose={onClose}>
      <Stack paddingX={GUTTER} paddingY={4}>
        <SearchField label={t('searchReplies')} value={search} onChange={setSearch} />
      </Stack>
      <PagedList
        query={query}
        dividers
        getKey={(reply) => reply.id}
        renderItem={(reply) => (
          <ListRow title={reply.title} description={reply.text} onPress={() => selectReply(reply.text)} />
        )}
        empty={<EmptyState title={t('noSavedReplies')} />}
      />
    </Sheet>
  );
}
