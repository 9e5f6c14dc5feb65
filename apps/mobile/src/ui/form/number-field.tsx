import { useState } from 'react';
import { formatNumber } from '../format';
import { Text } from '../text';
import { parseNumber } from './parse-number';
import { useFormStrings } from './strings';
import { TextField, type TextFieldProps } from './text-field';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'kind'> {
  /** Null while the field is blank, and NaN while its text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit?: string;
  /** Offers a keyboard that has a minus sign. */
  signed?: boolean;
}

export function NumberField({ value, onChange, onBlur, unit, signed, ...props }: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatNumber(value);

  return (
    <TextField
      {...props}
      keyboardType={signed ? 'numbers-and-punctuation' : 'number-pad'}
      value={Object.is(parseNumber(typedText), value) ? typedText : formattedValue}
      onChange={(text) => {
        setTypedText(text);
        onChange(parseNumber(text));
      }}
      onBlur={() => {
        if (!Number.isNaN(value)) setTypedText(formattedValue);
        onBlur?.();
      }}
      trailing={
        unit !== undefined && (
          <Text color="textMuted" style={{ paddingRight: 14 }}>
            {unit}
          </Text>
        )
      }
    />
  );
}

export function WonField(props: Omit<NumberFieldProps, 'unit'>) {
  const t = useFormStrings();
  return <NumberField {...props} unit={t('wonUnit')} />;
}
