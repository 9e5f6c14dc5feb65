import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from './surface-props';

const PROGRESS_INTERVAL_SECONDS = 0.5;

function seekPlayer(player: VideoPlayer, positionSeconds: number) {
  player.currentTime = positionSeconds;
}

function applyControls(player: VideoPlayer, isPlaying: boolean, isMuted: boolean) {
  player.muted = isMuted;
  // A muted preview neither keeps the screen awake nor stops the shopper's music.
  player.keepScreenOnWhilePlaying = !isMuted;
  player.audioMixingMode = 'auto';
  if (isPlaying) player.play();
  else player.pause();
}

/** The hook releases the player on unmount, after which any call throws, so no effect here has a clean-up. */
export function VideoSurface({
  ref,
  url,
  isHls,
  startSeconds,
  isPlaying,
  isMuted,
  fit,
  onStatusChange,
  onProgress,
}: VideoSurfaceProps) {
  const hasLoaded = useRef(false);
  const player = useVideoPlayer({ uri: url, contentType: isHls ? 'hls' : 'progressive' }, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  });

  useEffect(() => applyControls(player, isPlaying, isMuted), [player, isPlaying, isMuted]);
  useImperativeHandle(ref, () => ({ seekTo: (positionSeconds) => seekPlayer(player, positionSeconds) }));

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay' && !hasLoaded.current) {
      hasLoaded.current = true;
      if (startSeconds !== null) seekPlayer(player, startSeconds);
    }
    if (status !== 'idle') onStatusChange(status === 'readyToPlay' ? 'ready' : status);
  });
  useEventListener(player, 'playToEnd', () => onStatusChange('ended'));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (hasLoaded.current) onProgress({ positionSeconds: currentTime, durationSeconds: player.duration });
  });

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit={fit}
      // Android's default surface ignores rounded corners and overlapping views.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
