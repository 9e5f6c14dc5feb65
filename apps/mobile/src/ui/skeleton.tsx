import { View, type DimensionValue } from 'react-native';
import { Row, Stack } from './layout';
import { Pulse } from './pulse';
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
  const size = aspectRatio ? { width, aspectRatio } : { width, height };
  const style = [size, { borderRadius: radii[radius], backgroundColor: colors.surface }];
  return isMotionReduced ? <View style={style} /> : <Pulse style={style} />;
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
