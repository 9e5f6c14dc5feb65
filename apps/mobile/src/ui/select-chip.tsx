import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from './chip';
import type { SingleChoiceProps } from './option';
import { OptionSheet } from './option-sheet';

/** A sort or filter chip. The first option is the default, and any other highlights the chip. */
export function SelectChip<const Value>(props: SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = props.options.findIndex((option) => option.value === props.value);
  const shownLabel = props.options[selectedIndex]?.label;
  return (
    <>
      <Chip
        role="button"
        label={shownLabel ?? props.label}
        aria-label={shownLabel && `${props.label}, ${shownLabel}`}
        selected={selectedIndex > 0}
        trailingIcon={ChevronDown}
        opensView
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
