import { RadioGroup } from './choice';
import type { SingleChoiceProps } from './option';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> extends SingleChoiceProps<Value> {
  visible: boolean;
  onClose: () => void;
}

/** A sheet of options that closes when one is chosen. */
export function OptionSheet<const Value>({
  visible,
  onClose,
  onChange,
  ...choiceProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet visible={visible} title={choiceProps.label} onClose={onClose}>
      <RadioGroup
        {...choiceProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
