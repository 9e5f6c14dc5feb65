import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

/** A view that fades out and in for as long as it is mounted. */
export function Pulse({ style }: Pick<ViewProps, 'style'>) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} />;
}
