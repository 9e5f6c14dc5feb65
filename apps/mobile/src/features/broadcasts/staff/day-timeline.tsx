import {
  getBroadcastStatus,
  getDayPeriod,
  getDurationMs,
  listFreeSlots,
  type TimeSlot,
} from '@mall/core/broadcasts/schedule';
import { MINUTE_MS } from '@mall/core/time/durations';
import type { Day } from '@mall/core/time/kst';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useServerNow, type ApiResponse } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Stack } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { GUTTER, TOUCH_TARGET } from '../../../ui/tokens';
import { useConsole } from '../../console/use-console';
import { useBroadcastStrings } from '../strings';
import { useScheduleEditorStrings } from './strings';

export type StaffBroadcast = ApiResponse<'/api/staff/broadcasts/{id}'>;

function BroadcastSlot({ broadcast, now }: { broadcast: StaffBroadcast; now: Date }) {
  const t = useScheduleEditorStrings();
  const tBroadcasts = useBroadcastStrings();
  const format = useFormat();
  const { recordId, openRecord } = useConsole();
  const status = getBroadcastStatus(broadcast, now);
  const color = status === 'ended' ? 'textMuted' : 'text';
  return (
    <Pressable
      direction="row"
      gap={16}
      paddingX={12}
      paddingY={8}
      radius="medium"
      background={recordId === broadcast.id ? 'brandSoft' : 'surface'}
      onPress={() => openRecord(broadcast.id)}
    >
      <Stack align="center">
        <Text bold tabular color={color}>
          {format.time24(broadcast.startsAt)}
        </Text>
        <Text variant="caption" tabular color="textMuted">
          {format.time24(broadcast.endsAt)}
        </Text>
      </Stack>
      <Stack flex>
        <Text color={color}>{broadcast.title}</Text>
        <Text variant="caption" color="textMuted">
          {t('summary', {
            minutes: getDurationMs(broadcast) / MINUTE_MS,
            count: broadcast.productIds.length,
          })}
        </Text>
      </Stack>
      {status === 'onAir' && <Badge tone="sale" label={tBroadcasts('status.onAir')} />}
    </Pressable>
  );
}

function FreeSlot({ slot, onPress }: { slot: TimeSlot; onPress: () => void }) {
  const t = useScheduleEditorStrings();
  const format = useFormat();
  const endText = format.time24(slot.endsAt).replace('00:00', '24:00');
  return (
    <Pressable
      direction="row"
      gap={8}
      padding={12}
      radius="medium"
      border="outline"
      style={styles.freeSlot}
      onPress={onPress}
    >
      <Icon icon={Plus} size={18} color="brand" />
      <Text variant="caption" tabular color="brand">
        {t('freeSlot', { period: `${format.time24(slot.startsAt)} – ${endText}` })}
      </Text>
    </Pressable>
  );
}

interface DayTimelineProps {
  day: Day;
  broadcasts: StaffBroadcast[];
  onFreeSlotPress: (slot: TimeSlot<Date>) => void;
}

function getStartMs(slot: TimeSlot) {
  return new Date(slot.startsAt).getTime();
}

/** Opens at the present, where an overrunning broadcast is. */
export function DayTimeline({ day, broadcasts, onFreeSlotPress }: DayTimelineProps) {
  const now = useServerNow();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const hasScrolledRef = useRef(false);
  const slots = [...broadcasts, ...listFreeSlots(broadcasts, getDayPeriod(day))].sort(
    (first, second) => getStartMs(first) - getStartMs(second),
  );

  function scrollIfCurrent(slot: TimeSlot, y: number) {
    if (hasScrolledRef.current || getBroadcastStatus(slot, now) !== 'onAir') return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {slots.map((slot) => (
        <Stack
          key={'id' in slot ? slot.id : getStartMs(slot)}
          paddingY={4}
          onLayout={({ nativeEvent }) => scrollIfCurrent(slot, nativeEvent.layout.y)}
        >
          {'id' in slot ? (
            <BroadcastSlot broadcast={slot} now={now} />
          ) : (
            <FreeSlot slot={slot} onPress={() => onFreeSlotPress(slot)} />
          )}
        </Stack>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  freeSlot: { minHeight: TOUCH_TARGET, borderStyle: 'dashed' },
});
