import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewProps,
} from 'react-native';
import { useBoxStyle, type BoxStyleProps } from './layout';

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

interface PressableProps extends BoxStyleProps, Omit<NativePressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** A Stack that can be pressed. It dims while pressed and is a button unless `role` says otherwise. */
export function Pressable({ style, ...props }: PressableProps) {
  const [boxStyle, pressableProps] = useBoxStyle(props);
  return (
    <NativePressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [boxStyle, props.disabled && DISABLED_STYLE, style, pressed && PRESSED_STYLE]}
    />
  );
}
