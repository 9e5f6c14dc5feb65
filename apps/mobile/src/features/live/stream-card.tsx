import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import type { LiveSummary } from './queries';
import { SalePrice } from './sale-price';
import { StatusBadge } from './status-badge';
import { useStartTime } from './use-start-time';

const GRID_COLUMN_WIDTH = 180;

/** Fills its grid column, unless it has a `width`. */
export function StreamCard({ stream, width }: { stream: LiveSummary; width?: number }) {
  const navigation = useAppNavigation();
  const startTime = useStartTime(stream.startsAt);
  const { mainProduct } = stream;
  return (
    <Pressable
      role="link"
      gap={8}
      style={{ width }}
      onPress={() => navigation.push('LivePlayer', { streamId: stream.id })}
    >
      <Stack>
        <Picture path={mainProduct?.image} width={width ?? GRID_COLUMN_WIDTH} fluid aspectRatio={4 / 5} />
        <Stack padding={8} style={StyleSheet.absoluteFill}>
          <StatusBadge status={stream.status} />
        </Stack>
      </Stack>
      <Stack gap={2}>
        <Text variant="small" color="textMuted">
          {stream.status === 'scheduled' ? startTime : stream.hostName}
        </Text>
        <Text numberOfLines={2}>{stream.title}</Text>
        {mainProduct && <SalePrice product={mainProduct} />}
      </Stack>
    </Pressable>
  );
}
