import { Row } from './layout';
import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { TOUCH_TARGET } from './tokens';

/** Underlined tabs that switch the content below them. Place them edge to edge. */
export function Tabs<const Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      aria-label={label}
      wrap
      align="stretch"
      style={{ borderBottomWidth: 1, borderColor: colors.border }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            justify="center"
            padding={8}
            style={{
              flexGrow: 1,
              minHeight: TOUCH_TARGET,
              marginBottom: -1,
              borderBottomWidth: 2,
              borderColor: isSelected ? colors.brand : 'transparent',
            }}
          >
            <Text bold={isSelected} color={isSelected ? 'brand' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

/** A switch between two to four views. Place it inside gutters. */
export function SegmentedTabs<const Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const { isDark } = useTheme();
  const selectedBackground = isDark ? 'border' : 'background';
  return (
    <Row
      role="tablist"
      aria-label={label}
      wrap
      align="stretch"
      padding={2}
      radius="medium"
      background="surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 2, bottom: 2 }}
            justify="center"
            padding={8}
            background={isSelected ? selectedBackground : undefined}
            border={isSelected ? 'border' : 'surface'}
            style={{ flexGrow: 1, minHeight: TOUCH_TARGET - 4, borderRadius: 10 }}
          >
            <Text bold={isSelected} color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}
