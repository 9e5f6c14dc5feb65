import type { RecordKind } from '@mall/core/contract/console';
import { Fragment } from 'react';
import { Button } from '../../../ui/button';
import type { Form } from '../../../ui/form/use-form';
import { useFormat } from '../../../ui/format';
import { Card } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useConsoleStrings } from '../strings';
import type { FieldDescriptor } from './field-descriptor';
import { isSameValue } from './merge-edits';
import { useChosenRecords } from './record-field';

function RecordLabels({ kind, ids }: { kind: RecordKind; ids: string[] }) {
  return useChosenRecords(kind, ids)
    .map((record) => record.label)
    .join(', ');
}

/** `value` as text, for use inside a Text. */
function FieldValue<Values>({ field, value }: { field: FieldDescriptor<Values, string>; value: unknown }) {
  const t = useConsoleStrings();
  const format = useFormat();
  const items = [value ?? []].flat();

  if (items.length === 0 || value === '') return t('conflict.emptyValue');
  if (field.type === 'record' || field.type === 'records')
    return <RecordLabels kind={field.kind} ids={items.map(String)} />;
  if (field.type === 'select') return field.options.find((option) => option.value === value)?.label;
  if (field.type === 'custom') return t('conflict.changed');
  if (field.type === 'rows') {
    return items.map((row, rowIndex) => (
      <Fragment key={rowIndex}>
        {rowIndex > 0 && '\n'}
        {field.fields.map((rowField, fieldIndex) => (
          <Fragment key={rowField.name}>
            {fieldIndex > 0 && ' · '}
            <FieldValue field={rowField} value={(row as Record<string, unknown>)[rowField.name]} />
          </Fragment>
        ))}
      </Fragment>
    ));
  }
  if (typeof value === 'number') return field.type === 'won' ? format.won(value) : format.number(value);
  if (typeof value !== 'string') return t(value ? 'conflict.on' : 'conflict.off');
  return field.type === 'date' || field.type === 'dateTime' ? format[field.type](value) : value;
}

interface ConflictNoticeProps<Values> {
  form: Form<Values>;
  /** The fields that the other editor changed. */
  fields: FieldDescriptor<Values>[];
  remoteValues: Values;
}

export function ConflictNotice<Values>({ form, fields, remoteValues }: ConflictNoticeProps<Values>) {
  const t = useConsoleStrings();
  return (
    <Card role="group" aria-label={t('conflict.changesTitle')} background="warningSoft" padding={12}>
      <Text variant="caption" bold color="warning">
        {t('conflict.changesTitle')}
      </Text>
      {fields.map((field) => {
        const { value, onChange } = form.field(field.name);
        const remoteValue = remoteValues[field.name];
        return (
          <Card key={field.name} background="background" padding={12} gap={4}>
            <Text variant="small" bold color="textMuted">
              {field.label}
            </Text>
            <Text selectable>
              <FieldValue field={field} value={remoteValue} />
            </Text>
            {!isSameValue(value, remoteValue) && (
              <>
                <Text variant="caption" color="warning">
                  {t('conflict.overwrites')}
                </Text>
                <Button
                  variant="outline"
                  size="small"
                  label={t('conflict.useRemoteValue')}
                  onPress={() => onChange(remoteValue)}
                />
              </>
            )}
          </Card>
        );
      })}
    </Card>
  );
}
