import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { FieldError } from './form/field';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, TOUCH_TARGET } from './tokens';

interface LabelProps {
  label: string;
  description?: string;
}

function ChoiceLabel({ label, description }: LabelProps) {
  return (
    <Stack shrink gap={2} style={styles.grow}>
      <Text>{label}</Text>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </Stack>
  );
}

interface ToggleProps extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface CheckboxProps extends ToggleProps {
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  /** A separate control at the end of the row, such as a link to the terms. */
  trailing?: ReactNode;
}

export function Checkbox({
  label,
  description,
  value,
  onChange,
  disabled,
  hideLabel,
  error,
  trailing,
}: CheckboxProps) {
  return (
    <Stack shrink={!hideLabel}>
      <Row gap={8}>
        <Pressable
          role="checkbox"
          aria-checked={value}
          aria-label={hideLabel ? label : undefined}
          disabled={disabled}
          onPress={() => onChange(!value)}
          direction="row"
          justify="center"
          shrink
          style={[styles.row, styles.grow]}
        >
          <Stack
            align="center"
            justify="center"
            radius="small"
            border={value ? 'brand' : 'outline'}
            background={value ? 'brand' : undefined}
            style={styles.indicator}
          >
            {value && <Icon icon={Check} size={16} color="onBrand" strokeWidth={3} />}
          </Stack>
          {!hideLabel && <ChoiceLabel label={label} description={description} />}
        </Pressable>
        {trailing}
      </Row>
      <FieldError error={error} />
    </Stack>
  );
}

interface RadioRowProps extends LabelProps {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Not interactive: a price or a badge. */
  trailing?: ReactNode;
}

export function RadioRow({ label, description, selected, onPress, disabled, trailing }: RadioRowProps) {
  const { colors } = useTheme();
  const ringStyle = selected
    ? { borderWidth: 7, borderColor: colors.brand }
    : { borderColor: colors.outline };
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      direction="row"
      style={styles.row}
    >
      <View style={[styles.indicator, { borderRadius: radii.full }, ringStyle]} />
      <ChoiceLabel label={label} description={description} />
      {trailing}
    </Pressable>
  );
}

export function RadioGroup<const Value>({
  label,
  options,
  value,
  onChange,
  error,
}: SingleChoiceProps<Value> & { error?: string }) {
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...option }) => (
        <RadioRow
          key={String(optionValue)}
          {...option}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
      <FieldError error={error} />
    </Stack>
  );
}

export function SwitchRow({ label, description, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on with its own prop.
  const thumbColors = { thumbColor: colors.onScrim, activeThumbColor: colors.onScrim };
  return (
    <Row style={[styles.row, { minHeight: 56 }]}>
      <Pressable
        flex
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        hitSlop={{ top: 8, bottom: 8 }}
        onPress={() => onChange(!value)}
      >
        <ChoiceLabel label={label} description={description} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.brand }}
        {...thumbColors}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, gap: 12, paddingVertical: 8 },
  grow: { flexGrow: 1 },
  indicator: { width: 24, height: 24, borderWidth: 1.5 },
});
