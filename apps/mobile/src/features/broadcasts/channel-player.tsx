import { SECOND_MS } from '@mall/core/time/durations';
import { useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useIsOnline, useServerNow } from '../../platform/api';
import { usePlayback, Video } from '../../platform/video';
import { Badge } from '../../ui/badge';
import { Deferred } from '../../ui/deferred';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { useTheme } from '../../ui/theme';
import { BufferingIndicator, MuteButton, PlayButton } from '../../ui/video/controls';
import { useIsOnScreen } from '../../ui/video/use-is-on-screen';
import type { Broadcast } from './queries';
import { useBroadcastStrings } from './strings';

export function LiveVideo({ url }: { url: string }) {
  const { isMotionReduced } = useTheme();
  const viewRef = useRef<ViewInstance>(null);
  const isVisible = useIsOnScreen(viewRef);
  const playback = usePlayback({ url, isLive: true, isVisible, startsPaused: isMotionReduced });
  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <Video playback={playback} />
      <BufferingIndicator playback={playback} />
      <Row style={styles.controls}>
        <PlayButton playback={playback} />
        <MuteButton playback={playback} />
      </Row>
    </View>
  );
}

function TimeLeftBadge({ endsAt }: { endsAt: string }) {
  const t = useBroadcastStrings();
  const format = useFormat();
  const now = useServerNow(SECOND_MS);
  return (
    <Badge
      tone="overlay"
      label={t('timeLeft', { time: format.countdown(Date.parse(endsAt) - now.getTime()) })}
    />
  );
}

/** The picture of a broadcast that is on air: the channel's video, over the main product as its poster. */
export function ChannelPlayer({
  broadcast,
  streamUrl,
}: {
  broadcast: Broadcast;
  streamUrl: string | undefined;
}) {
  const t = useBroadcastStrings();
  const isOnline = useIsOnline();
  return (
    <Stack radius="medium" style={styles.frame}>
      <Picture path={broadcast.products[0]?.image} aspectRatio={16 / 9} />
      <Deferred>{streamUrl !== undefined && isOnline && <LiveVideo url={streamUrl} />}</Deferred>
      <Row wrap gap={4} padding={12} style={styles.badges}>
        <Badge tone="sale" label={t('status.onAir')} />
        <TimeLeftBadge endsAt={broadcast.endsAt} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  badges: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { position: 'absolute', right: 4, bottom: 4 },
});
