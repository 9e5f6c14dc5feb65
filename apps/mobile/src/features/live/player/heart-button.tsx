import type { LiveEvent } from '@mall/core/contract/live';
import Heart from 'lucide-react-native/icons/heart';
import { useRef, useState } from 'react';
import { sendSignal, useTopic } from '../../../platform/socket';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { useLiveStrings } from '../strings';
import { FloatingHeart } from './floating-heart';
import { SideButton } from './side-button';

const MAX_DRAWN_HEARTS = 16;
const MAX_DRAWN_HEARTS_PER_BATCH = 2;

export function HeartButton({ streamId }: { streamId: string }) {
  const t = useLiveStrings();
  const format = useFormat();
  const { isMotionReduced } = useTheme();
  const [heartCount, setHeartCount] = useState(0);
  const [drawnCount, setDrawnCount] = useState(0);
  // The viewer's own hearts are shown at once, and must not be shown again when the room echoes them.
  const unechoedCountRef = useRef(0);

  function showHearts(count: number) {
    setHeartCount((current) => current + count);
    setDrawnCount((current) => current + Math.min(count, MAX_DRAWN_HEARTS_PER_BATCH));
  }

  function applyEvent(event: LiveEvent) {
    if (event.type === 'audience') setHeartCount(event.heartCount + unechoedCountRef.current);
    if (event.type !== 'hearts') return;
    const ownCount = Math.min(event.count, unechoedCountRef.current);
    unechoedCountRef.current -= ownCount;
    showHearts(event.count - ownCount);
  }

  function sendHeart() {
    sendSignal(`live:${streamId}`, { type: 'hearts', count: 1 });
    unechoedCountRef.current += 1;
    showHearts(1);
  }

  useTopic<LiveEvent>(`live:${streamId}`, { onEvents: (events) => events.forEach(applyEvent) });

  const serials = Array.from(
    { length: Math.min(drawnCount, MAX_DRAWN_HEARTS) },
    (_, index) => drawnCount - index,
  );
  return (
    <Stack>
      <SideButton
        icon={Heart}
        label={t('sendHeart')}
        caption={format.compactNumber(heartCount)}
        onPress={sendHeart}
      />
      {!isMotionReduced && serials.map((serial) => <FloatingHeart key={serial} serial={serial} />)}
    </Stack>
  );
}
