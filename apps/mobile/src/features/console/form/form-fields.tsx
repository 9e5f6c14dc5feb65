import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/form/field';
import type { Form } from '../../../ui/form/use-form';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { FieldControl } from './field-control';
import type { FieldDescriptor, RowsControl } from './field-descriptor';
import { ItemControls } from './item-controls';

interface RowsFieldProps<Values> {
  form: Form<Values>;
  field: FieldDescriptor<Values, string> & RowsControl<Values>;
  path: string;
}

function RowsField<Values>({ form, field, path }: RowsFieldProps<Values>) {
  const { value: rows, onChange, error } = form.fieldAt<object[]>(path);
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      {rows.map((_, rowIndex) => {
        const rowLabel = `${field.label} ${rowIndex + 1}`;
        return (
          <Card
            key={rowIndex}
            role="group"
            aria-label={rowLabel}
            padding={12}
            gap={0}
            style={{ paddingTop: 0 }}
          >
            <Row style={styles.rowHeader}>
              <Text flex variant="caption" bold>
                {rowLabel}
              </Text>
              {!field.disabled && (
                <ItemControls label={rowLabel} items={rows} index={rowIndex} onChange={onChange} />
              )}
            </Row>
            <FormFields form={form} fields={field.fields} pathPrefix={`${path}.${rowIndex}.`} />
          </Card>
        );
      })}
      <Button
        variant="outline"
        size="small"
        icon={Plus}
        label={field.addLabel}
        disabled={field.disabled}
        onPress={() => onChange([...rows, field.emptyRow])}
      />
    </Field>
  );
}

interface FormFieldsProps<Values> {
  form: Form<Values>;
  fields: FieldDescriptor<Values, string>[];
  pathPrefix?: string;
}

export function FormFields<Values>({ form, fields, pathPrefix = '' }: FormFieldsProps<Values>) {
  return (
    <Row wrap align="flex-start" gap={16}>
      {fields
        .filter((field) => !field.hidden)
        .map((field) => (
          <Stack key={field.name} style={field.half ? styles.half : styles.full}>
            {field.type === 'rows' ? (
              <RowsField form={form} field={field} path={pathPrefix + field.name} />
            ) : (
              <FieldControl form={form} field={field} path={pathPrefix + field.name} />
            )}
          </Stack>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  full: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%', minWidth: 200 },
  rowHeader: { minHeight: 48, marginRight: -12 },
});
