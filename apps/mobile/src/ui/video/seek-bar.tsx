import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SECOND_MS } from '@mall/core/time/durations';
import type { Playback } from '../../platform/video';
import { useFormat } from '../format';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { TOUCH_TARGET } from '../tokens';
import { useVideoStrings } from './strings';

const THUMB_SIZE = 14;

/** By screen-reader action and by key. */
const stepSecondsByInput: Partial<Record<string, number>> = {
  increment: 10,
  ArrowRight: 10,
  decrement: -10,
  ArrowLeft: -10,
};

/** The position of a replay, drawn over the video. Dragging seeks once, on release. */
export function SeekBar({ playback }: { playback: Playback }) {
  const t = useVideoStrings();
  const format = useFormat();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const durationSeconds = Math.floor(playback.durationSeconds);
  const clampSeconds = (seconds: number) => Math.min(Math.max(Math.floor(seconds), 0), durationSeconds);
  const shownSeconds = clampSeconds(draggedSeconds ?? playback.positionSeconds);
  const timeText = `${format.countdown(shownSeconds * SECOND_MS)} / ${format.countdown(durationSeconds * SECOND_MS)}`;

  function getTouchedSeconds({ nativeEvent }: GestureResponderEvent) {
    return clampSeconds((nativeEvent.locationX / trackWidth) * durationSeconds);
  }

  function seekByInput(inputName: string) {
    const stepSeconds = stepSecondsByInput[inputName];
    if (stepSeconds) playback.seekTo(clampSeconds(shownSeconds + stepSeconds));
  }

  return (
    <Row gap={12}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={shownSeconds}
        aria-valuetext={timeText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => seekByInput(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => seekByInput(nativeEvent.key)}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => durationSeconds > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderMove={(event) => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderTerminate={() => setDraggedSeconds(null)}
        onResponderRelease={(event) => {
          playback.seekTo(getTouchedSeconds(event));
          setDraggedSeconds(null);
        }}
        style={{ flex: 1, height: TOUCH_TARGET, justifyContent: 'center' }}
      >
        {/* locationX is relative to the touched view, so the parts of the track must not take touches. */}
        <Row style={{ pointerEvents: 'none' }}>
          <Stack background="onScrim" style={{ flexGrow: shownSeconds, height: 3 }} />
          <Stack background="onScrim" radius="full" style={{ width: THUMB_SIZE, height: THUMB_SIZE }} />
          <Stack
            background="onScrim"
            style={{ flexGrow: Math.max(durationSeconds, 1) - shownSeconds, height: 3, opacity: 0.4 }}
          />
        </Row>
      </View>
      <Text aria-hidden variant="small" color="onScrim" tabular>
        {timeText}
      </Text>
    </Row>
  );
}
