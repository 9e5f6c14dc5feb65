import { useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { HAS_NATIVE_DRIVER } from './enter-transition';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { useTheme } from './theme';
import { GUTTER, radii, type Radius } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  /** Replaces `height`. */
  aspectRatio?: number;
  radius?: Radius;
}

export function Skeleton({ width = '100%', height = 18, aspectRatio, radius = 'small' }: SkeletonProps) {
  const { colors, isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: HAS_NATIVE_DRIVER });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  const size = aspectRatio ? { width, aspectRatio } : { width, height };
  return (
    <Animated.View
      style={[size, { opacity, borderRadius: radii[radius], backgroundColor: colors.surface }]}
    />
  );
}

/** The default loading state: rows of text, or a grid of cards when `columns` is above 1. */
export function SkeletonList({ rows = 4, columns = 1 }: { rows?: number; columns?: number }) {
  const t = useUiStrings();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} padding={GUTTER} gap={24}>
      {Array.from({ length: rows }, (_, rowIndex) => (
        <Row key={rowIndex} gap={12}>
          {Array.from({ length: columns }, (_, columnIndex) => (
            <Stack key={columnIndex} flex gap={8}>
              {columns > 1 ? <Skeleton aspectRatio={1} radius="medium" /> : <Skeleton width="35%" />}
              <Skeleton />
              <Skeleton width="65%" />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
