import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Playback } from '../../platform/video';
import type { Action } from '../button';
import { Icon, type IconComponent } from '../icon';
import { Row, Stack } from '../layout';
import { Pressable } from '../pressable';
import { Text } from '../text';
import { useTheme } from '../theme';
import { useVideoStrings } from './strings';

/** A full touch target around a smaller disc, which hides less of the picture. */
export function OverlayButton({ icon, label, onPress }: Action & { icon: IconComponent }) {
  return (
    <Pressable aria-label={label} onPress={() => void onPress()} padding={6}>
      <Stack padding={8} radius="full" background="scrim">
        <Icon icon={icon} size={20} color="onScrim" />
      </Stack>
    </Pressable>
  );
}

export function MuteButton({ playback: { isMuted, setIsMuted } }: { playback: Playback }) {
  const t = useVideoStrings();
  return (
    <OverlayButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'unmute' : 'mute')}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

export function PlayButton({ playback: { isPaused, play, pause } }: { playback: Playback }) {
  const t = useVideoStrings();
  return (
    <OverlayButton
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'play' : 'pause')}
      onPress={isPaused ? play : pause}
    />
  );
}

/** Centred over the video while it buffers or reconnects. */
export function BufferingIndicator({ playback: { isBuffering, isReconnecting } }: { playback: Playback }) {
  const t = useVideoStrings();
  const { colors } = useTheme();
  if (!isBuffering && !isReconnecting) return null;
  return (
    <Stack
      align="center"
      justify="center"
      padding={16}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Row gap={8} padding={12} radius="full" background="scrim">
        <ActivityIndicator aria-label={t('buffering')} color={colors.onScrim} />
        {isReconnecting && (
          <Text variant="caption" color="onScrim">
            {t('reconnecting')}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
