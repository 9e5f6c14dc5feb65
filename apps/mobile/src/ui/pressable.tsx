import {
  Platform,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewProps,
} from 'react-native';
import { useBoxStyle, type BoxStyleProps } from './layout';
import { runAfterPressFeedback } from './run-after-press-feedback';
import { PRESSED_OPACITY } from './tokens';

const PRESSED_STYLE = { opacity: PRESSED_OPACITY };
const DISABLED_STYLE = { opacity: 0.4 };
const TOGGLE_ROLES: ViewProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

interface PressableProps extends BoxStyleProps, Omit<NativePressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  /** Shows the pressed state before `onPress` renders a screen or a sheet. The default for links and tabs. */
  opensView?: boolean;
  style?: ViewProps['style'];
}

/** A Stack that can be pressed. It dims while pressed and is a button unless `role` says otherwise. */
export function Pressable({
  role = 'button',
  opensView = role === 'link' || role === 'tab',
  onPress,
  style,
  ...props
}: PressableProps) {
  const [boxStyle, pressableProps] = useBoxStyle(props);
  // react-native-web handles the space bar for buttons only.
  const needsSpaceHandler = Platform.OS === 'web' && TOGGLE_ROLES.includes(role) && !props.disabled;
  const pressOnSpace: ViewProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <NativePressable
      role={role}
      onPress={onPress && ((event) => (opensView ? runAfterPressFeedback(event, onPress) : void onPress()))}
      onKeyDown={needsSpaceHandler ? pressOnSpace : undefined}
      {...pressableProps}
      style={({ pressed }) => [boxStyle, props.disabled && DISABLED_STYLE, style, pressed && PRESSED_STYLE]}
    />
  );
}
