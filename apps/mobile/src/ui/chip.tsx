import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import type { SingleChoiceProps } from './option';
import { Pressable } from './pressable';
import { Strip } from './strip';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Omit for a chip that only acts. */
  selected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  disabled?: boolean;
  opensView?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  role = selected === undefined ? 'button' : 'checkbox',
  ...props
}: ChipProps) {
  const color = selected ? 'onBrand' : 'text';
  return (
    <Pressable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      paddingY={4}
      style={{ maxWidth: '100%' }}
    >
      <Row
        gap={4}
        paddingX={16}
        paddingY={4}
        radius="full"
        background={selected ? 'brand' : 'surface'}
        style={{ minHeight: 40 }}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="caption" bold={selected} color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </Row>
    </Pressable>
  );
}

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Wraps inside the parent's gutters instead of scrolling edge to edge. */
  wrap?: boolean;
}

export function ChipGroup<const Value>({ label, options, value, onChange, wrap }: ChipGroupProps<Value>) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={{ columnGap: 8 }}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <Strip>{chips}</Strip>;
}
