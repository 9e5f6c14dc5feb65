import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. The package's root would bundle every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  strokeWidth?: number;
  /** Omit when adjacent text says the same. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  filled,
  strokeWidth = 1.8,
  label,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
