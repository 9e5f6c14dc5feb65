import { useAppNavigation } from '../../platform/navigation';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { AlarmButton } from './alarm-button';
import type { LiveSummary } from './queries';
import { useStartTime } from './use-start-time';

export function ScheduledRow({ stream }: { stream: LiveSummary }) {
  const navigation = useAppNavigation();
  const startTime = useStartTime(stream.startsAt);
  return (
    <Row wrap gap={8} justify="flex-end">
      <Pressable
        flex
        role="link"
        direction="row"
        gap={12}
        style={{ minWidth: 220 }}
        onPress={() => navigation.push('LivePlayer', { streamId: stream.id })}
      >
        <Picture path={stream.mainProduct?.image} width={68} aspectRatio={4 / 5} />
        <Stack flex gap={2}>
          <Text variant="small" bold color="brand">
            {startTime}
          </Text>
          <Text numberOfLines={2}>{stream.title}</Text>
          <Text variant="small" color="textMuted">
            {stream.hostName}
          </Text>
        </Stack>
      </Pressable>
      <AlarmButton stream={stream} />
    </Row>
  );
}
