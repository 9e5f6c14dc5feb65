import { SwitchRow } from '../../../ui/choice';
import { DateField, DateTimeField } from '../../../ui/form/date-field';
import { Field } from '../../../ui/form/field';
import { NumberField, WonField } from '../../../ui/form/number-field';
import { SelectField } from '../../../ui/form/select-field';
import { TextField } from '../../../ui/form/text-field';
import type { Form } from '../../../ui/form/use-form';
import type { FieldDescriptor } from './field-descriptor';
import { RecordField, RecordsField } from './record-field';

interface FieldControlProps<Values> {
  form: Form<Values>;
  field: Exclude<FieldDescriptor<Values, string>, { type: 'rows' }>;
  path: string;
}

export function FieldControl<Values>({ form, field, path }: FieldControlProps<Values>) {
  const { label, hint, nullable, disabled } = field;
  const stringBinding = form.fieldAt<string | null>(path);
  const numberProps = { ...form.fieldAt<number | null>(path), label, hint, readOnly: disabled };
  const pickerProps = {
    ...stringBinding,
    label,
    hint,
    disabled,
    onClear: nullable ? () => stringBinding.onChange(null) : undefined,
  };
  const textProps = {
    ...stringBinding,
    label,
    hint,
    readOnly: disabled,
    value: stringBinding.value ?? '',
    onChange: (text: string) => stringBinding.onChange(nullable && text === '' ? null : text),
  };

  switch (field.type) {
    case 'text':
      return (
        <TextField {...textProps} kind={field.kind} placeholder={field.placeholder} autoComplete="off" />
      );
    case 'multiline':
      return <TextField {...textProps} multiline characterLimit={field.characterLimit} />;
    case 'number':
      return <NumberField {...numberProps} unit={field.unit} signed={field.signed} />;
    case 'won':
      return <WonField {...numberProps} />;
    case 'switch':
      return (
        <SwitchRow {...form.fieldAt<boolean>(path)} label={label} description={hint} disabled={disabled} />
      );
    case 'date':
      return <DateField {...pickerProps} />;
    case 'dateTime':
      return <DateTimeField {...pickerProps} />;
    case 'select': {
      const binding = form.fieldAt<string | number>(path);
      const selectValue = (value: string | number) => {
        if (field.clears !== undefined && value !== binding.value) form.fieldAt(field.clears).onChange(null);
        binding.onChange(value);
      };
      return <SelectField {...pickerProps} {...binding} options={field.options} onChange={selectValue} />;
    }
    case 'record':
      return <RecordField {...pickerProps} kind={field.kind} />;
    case 'records': {
      const { value, onChange, error } = form.fieldAt<string[] | null>(path);
      return (
        <RecordsField
          kind={field.kind}
          label={label}
          hint={hint}
          error={error}
          disabled={disabled}
          value={value ?? []}
          onChange={(ids) => onChange(nullable && ids.length === 0 ? null : ids)}
        />
      );
    }
    case 'custom':
      return (
        <Field label={label} hint={hint} error={stringBinding.error}>
          {field.render(form, path)}
        </Field>
      );
  }
}
