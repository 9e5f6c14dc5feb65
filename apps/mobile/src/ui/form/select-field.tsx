import { useState } from 'react';
import type { SingleChoiceProps } from '../option';
import { OptionSheet } from '../option-sheet';
import { PickerField, type PickerProps } from './picker-field';

export function SelectField<const Value>({
  options,
  value,
  onChange,
  ...pickerProps
}: PickerProps & SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        label={pickerProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
