import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Keyboard } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Pressable } from '../pressable';
import { useUiStrings } from '../strings';
import { Text } from '../text';
import { Field, type FieldProps } from './field';
import { FIELD_HEIGHT } from './input';
import { useFormStrings } from './strings';

export interface PickerProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

interface PickerFieldProps extends PickerProps {
  valueText: string | undefined;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  valueText,
  placeholder,
  icon = ChevronDown,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const t = useFormStrings();
  const tUi = useUiStrings();
  const shownText = valueText ?? placeholder ?? t('select');
  const isClearable = onClear !== undefined && valueText !== undefined && !disabled;
  return (
    <Field {...fieldProps}>
      <Row background="surface" radius="medium" border={fieldProps.error ? 'warning' : 'border'}>
        <Pressable
          aria-label={`${fieldProps.label}, ${shownText}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          flex
          direction="row"
          gap={8}
          style={{ minHeight: FIELD_HEIGHT - 2, paddingHorizontal: 14, paddingVertical: 8 }}
        >
          <Text flex color={valueText === undefined ? 'textMuted' : 'text'}>
            {shownText}
          </Text>
          {!isClearable && <Icon icon={icon} size={20} color="textMuted" />}
        </Pressable>
        {isClearable && (
          <IconButton icon={X} size={20} color="textMuted" label={tUi('clear')} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}
