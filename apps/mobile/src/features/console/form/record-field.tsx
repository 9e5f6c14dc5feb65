import type { RecordKind, RecordOption } from '@mall/core/contract/console';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { PickerField, type PickerProps } from '../../../ui/form/picker-field';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Picture } from '../../../ui/picture';
import { useUiStrings } from '../../../ui/strings';
import { useConsoleStrings } from '../strings';
import { ItemControls } from './item-controls';
import { RecordPickerSheet } from './record-picker-sheet';
import { useRecordOptions } from './record-queries';

interface RecordFieldProps extends PickerProps {
  kind: RecordKind;
}

/** The records of `ids` in the same order, with a placeholder for each that has not loaded. */
export function useChosenRecords(kind: RecordKind, ids: string[]): RecordOption[] {
  const t = useUiStrings();
  const { data, isFetching } = useRecordOptions(kind, ids);
  const placeholder = { label: t(isFetching ? 'loading' : 'loadFailed'), description: null, image: null };
  return ids.map((id) => data?.find((option) => option.id === id) ?? { id, ...placeholder });
}

export function RecordField({
  kind,
  value,
  onChange,
  ...pickerProps
}: RecordFieldProps & { value: string | null; onChange: (id: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = value ? [value] : [];
  const [record] = useChosenRecords(kind, selectedIds);

  function pickRecord(id: string) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <PickerField {...pickerProps} icon={Search} valueText={record?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RecordPickerSheet
          title={pickerProps.label}
          kind={kind}
          selectedIds={selectedIds}
          onPick={pickRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function RecordsField({
  kind,
  value,
  onChange,
  ...pickerProps
}: RecordFieldProps & { value: string[]; onChange: (ids: string[]) => void }) {
  const t = useConsoleStrings();
  const [isOpen, setIsOpen] = useState(false);
  const records = useChosenRecords(kind, value);
  const toggleRecord = (id: string) =>
    onChange(value.includes(id) ? value.filter((otherId) => otherId !== id) : [...value, id]);

  return (
    <Stack gap={4}>
      <PickerField
        {...pickerProps}
        icon={Search}
        valueText={value.length > 0 ? t('list.selectedCount', { count: value.length }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {records.map(({ id, label, image }, index) => (
        <ListRow
          key={id}
          title={label}
          leading={image !== null && <Picture path={image} width={44} radius="small" />}
          trailing={
            !pickerProps.disabled && (
              <ItemControls label={label} items={value} index={index} onChange={onChange} />
            )
          }
        />
      ))}
      {isOpen && (
        <RecordPickerSheet
          multiple
          title={pickerProps.label}
          kind={kind}
          selectedIds={value}
          onPick={toggleRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}
