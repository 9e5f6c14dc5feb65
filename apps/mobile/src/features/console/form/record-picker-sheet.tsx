import type { RecordKind, RecordOption } from '@mall/core/contract/console';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { Checkbox, RadioRow } from '../../../ui/choice';
import { EmptyState } from '../../../ui/empty-state';
import { SearchField } from '../../../ui/form/search-field';
import { Stack } from '../../../ui/layout';
import { PagedList } from '../../../ui/paged-list';
import { Picture } from '../../../ui/picture';
import { Sheet } from '../../../ui/sheet';
import { GUTTER } from '../../../ui/tokens';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { useConsoleStrings } from '../strings';
import { useRecordSearch } from './record-queries';

interface RecordPickerSheetProps {
  title: string;
  kind: RecordKind;
  multiple?: boolean;
  selectedIds: string[];
  /** Called with the pressed record, whether or not it was selected. */
  onPick: (id: string) => void;
  onClose: () => void;
}

export function RecordPickerSheet({
  title,
  kind,
  multiple,
  selectedIds,
  onPick,
  onClose,
}: RecordPickerSheetProps) {
  const t = useConsoleStrings();
  const [searchText, setSearchText] = useState('');
  const query = useRecordSearch(kind, useDebouncedValue(searchText.trim()));

  function renderOption({ id, label, description, image }: RecordOption) {
    const rowProps = {
      label,
      description: description ?? undefined,
      trailing: image !== null && <Picture path={image} width={44} radius="small" />,
    };
    const isSelected = selectedIds.includes(id);
    if (multiple) return <Checkbox {...rowProps} value={isSelected} onChange={() => onPick(id)} />;
    return <RadioRow {...rowProps} selected={isSelected} onPress={() => onPick(id)} />;
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={title}
      onClose={onClose}
      footer={
        multiple && (
          <Button label={t('form.finishPicking', { count: selectedIds.length })} onPress={onClose} />
        )
      }
    >
      <Stack paddingX={GUTTER} paddingY={4}>
        <SearchField label={t('form.searchRecords')} value={searchText} onChange={setSearchText} />
      </Stack>
      <PagedList
        query={query}
        getKey={(option) => option.id}
        renderItem={renderOption}
        estimatedRowHeight={62}
        empty={<EmptyState title={t(searchText ? 'list.noMatches' : 'list.empty')} />}
      />
    </Sheet>
  );
}
