import type { ImportPreview } from '@mall/core/contract/spreadsheets';
import { choiceLabelsByColumn } from '@mall/core/spreadsheets/choices';
import { columnLabels, type ColumnName } from '@mall/core/spreadsheets/columns';
import { ScrollView } from 'react-native';
import { useLanguage } from '../../../platform/i18n';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useImportStrings } from './import-strings';

function TableColumn({ title, cells }: { title: string; cells: string[] }) {
  return (
    <Stack gap={8} style={{ maxWidth: 240 }}>
      <Text variant="small" color="textMuted" numberOfLines={1}>
        {title}
      </Text>
      {cells.map((cell, index) => (
        <Text key={index} variant="caption" numberOfLines={1}>
          {cell}
        </Text>
      ))}
    </Stack>
  );
}

export function SampleTable({ preview: { columns, sampleRows } }: { preview: ImportPreview }) {
  const t = useImportStrings();
  const format = useFormat();
  const language = useLanguage();

  function formatValue(column: ColumnName, value: string | number | null = null): string {
    if (value === null || value === '') return '–';
    if (typeof value === 'number') return format.number(value);
    if (column === 'depositedAt') return format.dateTime(value);
    return choiceLabelsByColumn[column]?.[value]?.[language] ?? value;
  }

  return (
    <Stack gap={12}>
      <Text variant="subtitle" heading={2}>
        {t('sampleRows')}
      </Text>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ gap: 20, paddingBottom: 12 }}>
        <TableColumn title="#" cells={sampleRows.map(({ rowNumber }) => String(rowNumber))} />
        {columns.map(({ name }, index) => (
          <TableColumn
            key={name}
            title={columnLabels[name][language]}
            cells={sampleRows.map(({ values }) => formatValue(name, values[index]))}
          />
        ))}
      </ScrollView>
    </Stack>
  );
}
