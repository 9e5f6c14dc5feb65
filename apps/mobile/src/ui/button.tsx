import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../platform/api';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Pressable } from './pressable';
import { useUiStrings } from './strings';
import { Text } from './text';
import { useTheme, type ColorName } from './theme';
import { TOUCH_TARGET } from './tokens';

export interface Action {
  label: string;
  /** May be async. It reports its own failure. */
  onPress: () => unknown;
}

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'outline' | 'text' | 'danger';

const variantColors: Record<ButtonVariant, { label: ColorName; background?: ColorName; border?: ColorName }> =
  {
    primary: { label: 'onBrand', background: 'brand' },
    secondary: { label: 'brand', background: 'brandSoft' },
    neutral: { label: 'text', background: 'surface' },
    outline: { label: 'text', border: 'border' },
    text: { label: 'brand' },
    danger: { label: 'warning', background: 'warningSoft' },
  };

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline and shows the reason on it. */
  requiresNetwork?: boolean;
  /** Shares the width of a Row equally with its `flex` siblings. */
  flex?: boolean;
  opensView?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  requiresNetwork = false,
  ...props
}: ButtonProps) {
  const t = useUiStrings();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isBlockedOffline = requiresNetwork && !isOnline;
  const isUnavailable = disabled || isBlockedOffline;
  const { background, border } = variantColors[variant];
  const labelColor = isUnavailable ? 'textMuted' : variantColors[variant].label;
  const isLarge = size === 'large';

  return (
    <Pressable
      {...props}
      onPress={onPress}
      disabled={isUnavailable || loading}
      aria-busy={loading}
      background={isUnavailable && background ? 'surface' : background}
      border={border}
      radius="medium"
      align="center"
      justify="center"
      paddingX={props.flex || variant === 'text' ? 8 : 16}
      paddingY={4}
      style={{
        minHeight: isLarge ? 54 : TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        opacity: isUnavailable ? 0.8 : 1,
      }}
    >
      <Row gap={6} style={{ maxWidth: '100%' }}>
        {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !loading && <Icon icon={icon} size={isLarge ? 20 : 18} color={labelColor} />}
        <Text variant={isLarge ? 'body' : 'caption'} bold color={labelColor} align="center">
          {label}
        </Text>
      </Row>
      {isBlockedOffline && (
        <Text variant="small" color="textMuted" align="center">
          {t('needsNetwork')}
        </Text>
      )}
    </Pressable>
  );
}
