import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useTheme } from './theme';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

interface EnterTransitionProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Vertical distance from which the view slides to its position. */
  offsetY: number;
}

export function EnterTransition({ offsetY, style, children }: EnterTransitionProps) {
  const { isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offsetY));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.bezier(0.33, 1, 0.68, 1),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
