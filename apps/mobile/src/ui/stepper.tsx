import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { useUiStrings } from './strings';
import { Text } from './text';

interface StepperProps {
  /** The accessible name of the group. Defaults to "Quantity". */
  label?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  disabled?: boolean;
}

export function Stepper({ label, value, onChange, min = 1, max, disabled = false }: StepperProps) {
  const t = useUiStrings();
  // `value` exceeds `max` when stock fell after it was chosen; one press then returns to the range.
  const decreasedValue = Math.max(min, Math.min(value - 1, max));
  return (
    <Row>
      <Row
        role="group"
        aria-label={label ?? t('quantity')}
        border="border"
        background="background"
        radius="medium"
      >
        <IconButton
          icon={Minus}
          size={18}
          label={t('decrease')}
          disabled={disabled || value <= min}
          onPress={() => onChange(decreasedValue)}
        />
        <Text bold tabular align="center" aria-live="polite" style={{ minWidth: 24 }}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          size={18}
          label={t('increase')}
          disabled={disabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}
