import Heart from 'lucide-react-native/icons/heart';
import { memo, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { HAS_NATIVE_DRIVER } from '../../../ui/enter-transition';
import { palettes } from '../../../ui/theme';

const FLIGHT_DURATION_MS = 1800;
const COLORS = [palettes.dark.sale, palettes.dark.warning, palettes.dark.sale, palettes.dark.brand];

/** Rises once and fades. `serial` varies its colour and path. */
export const FloatingHeart = memo(function FloatingHeart({ serial }: { serial: number }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: FLIGHT_DURATION_MS,
      easing: Easing.out(Easing.poly(2)),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const color = COLORS[serial % COLORS.length];
  const driftX = ((serial * 37) % 60) - 44;
  const interpolateProgress = (outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  return (
    <Animated.View
      aria-hidden
      style={{
        position: 'absolute',
        alignSelf: 'center',
        pointerEvents: 'none',
        opacity: interpolateProgress([1, 1, 0]),
        transform: [
          { translateY: interpolateProgress([0, -140, -280 + driftX]) },
          { translateX: interpolateProgress([0, driftX, driftX / 2]) },
          { scale: interpolateProgress([0.5, 1.2, 1]) },
        ],
      }}
    >
      <Heart size={28} color={color} fill={color} />
    </Animated.View>
  );
});
