import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Calendar } from '../../../ui/form/calendar';
import { useFormat } from '../../../ui/format';
import type { Option } from '../../../ui/option';
import { SelectChip } from '../../../ui/select-chip';
import { Sheet } from '../../../ui/sheet';
import { useUiStrings } from '../../../ui/strings';
import { useConsoleStrings } from '../strings';

interface SelectFilter {
  label: string;
  options: readonly Option<string>[];
  /** Starts at the first option and offers no "All". */
  required?: boolean;
}

export type Filter = SelectFilter | { label: string; type: 'date' };

export type FilterValues<Filters> = {
  [Name in keyof Filters]?: Filters[Name] extends { options: readonly Option<infer Value>[] }
    ? Value
    : string;
};

export function getInitialFilterValue(filter: Filter): string | undefined {
  return 'options' in filter && filter.required ? filter.options[0]?.value : undefined;
}

interface FilterChipProps {
  filter: Filter;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function DateFilterChip({ filter: { label }, value, onChange }: FilterChipProps) {
  const t = useUiStrings();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day?: string) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <Chip
        role="button"
        icon={CalendarIcon}
        label={value ? `${label}: ${format.day(value)}` : label}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={
          value !== undefined && <Button variant="neutral" label={t('clear')} onPress={() => selectDay()} />
        }
      >
        <Calendar value={value ?? null} onChange={selectDay} />
      </Sheet>
    </>
  );
}

export function FilterChip({ filter, value, onChange }: FilterChipProps) {
  const t = useConsoleStrings();
  if (!('options' in filter)) return <DateFilterChip filter={filter} value={value} onChange={onChange} />;
  const { label, options, required } = filter;
  const allOption = { value: undefined, label: t('list.all', { label }) };
  return (
    <SelectChip<string | undefined>
      label={label}
      options={required ? options : [allOption, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
