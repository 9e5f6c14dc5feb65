import { View } from 'react-native';
import { CountBadge } from './badge';
import type { Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import type { ColorName } from './theme';
import { TOUCH_TARGET } from './tokens';

interface IconButtonProps extends Action {
  icon: IconComponent;
  count?: number;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  opensView?: boolean;
}

export function IconButton({
  label,
  onPress,
  count = 0,
  background,
  disabled,
  opensView,
  ...iconProps
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={disabled}
      opensView={opensView}
      background={background}
      radius="full"
      align="center"
      justify="center"
      style={{ width: TOUCH_TARGET, height: TOUCH_TARGET }}
    >
      <Icon {...iconProps} />
      <View aria-hidden style={{ position: 'absolute', top: 3, right: 1 }}>
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}
