import type { LiveEvent } from '@mall/core/contract/live';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTopic } from '../../../platform/socket';
import { usePlayback, Video } from '../../../platform/video';
import { Stack } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { HEADER_HEIGHT } from '../../../ui/tokens';
import { OverlayButton } from '../../../ui/video/controls';
import { StatusBadge } from '../status-badge';
import { useLiveStrings } from '../strings';
import { closeMiniPlayer, type MiniPlayerSession } from './mini-player-store';

/** Floats under Product Detail's header, clear of its price and purchase bar. */
export default function MiniPlayer({
  session,
  isVisible,
}: {
  session: MiniPlayerSession;
  isVisible: boolean;
}) {
  const t = useLiveStrings();
  const insets = useSafeAreaInsets();
  const playback = usePlayback({ ...session, isVisible });
  useEffect(() => session.onProgress(playback.positionSeconds), [session, playback.positionSeconds]);
  useTopic<LiveEvent>(`live:${session.streamId}`, {
    onEvents(events) {
      const isVideoUnavailable = events.some(
        (event) => event.type === 'state' && event.state.videoUrl !== session.url,
      );
      if (isVideoUnavailable) closeMiniPlayer();
    },
  });

  if (!isVisible) return null;
  const status = session.isLive ? 'live' : 'ended';
  return (
    <Stack
      role="complementary"
      aria-label={t('title')}
      radius="medium"
      background="scrim"
      border="border"
      style={[styles.frame, { top: insets.top + HEADER_HEIGHT + 8 }]}
    >
      <Video playback={playback} />
      <Pressable
        aria-label={`${t('returnToStream')}, ${t(`status.${status}`)}`}
        justify="flex-end"
        padding={6}
        style={StyleSheet.absoluteFill}
        onPress={session.returnToPlayer}
      >
        <StatusBadge status={status} />
      </Pressable>
      <OverlayButton icon={X} label={t('closeMiniPlayer')} onPress={closeMiniPlayer} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: 8,
    width: 104,
    height: 176,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
});
