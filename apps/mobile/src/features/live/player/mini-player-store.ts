import { StackActions, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';
import { useAppNavigation } from '../../../platform/navigation';
import type { Playback } from '../../../platform/video';

export interface MiniPlayerSession {
  streamId: string;
  url: string;
  isLive: boolean;
  startSeconds: number;
  startsMuted: boolean;
  onProgress: (positionSeconds: number) => void;
  returnToPlayer: () => void;
}

export const useMiniPlayerStore = create<{ session: MiniPlayerSession | null }>(() => ({ session: null }));

export function closeMiniPlayer(): void {
  useMiniPlayerStore.setState({ session: null });
}

/** Returns the function that continues `playback` in the mini-player. The player takes over again when it regains focus. */
export function useMiniPlayerHandover(playback: Playback) {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const positionRef = useRef<number>(null);

  const resumePlayback = useEffectEvent(() => {
    closeMiniPlayer();
    if (positionRef.current !== null && !playback.isLive) playback.seekTo(positionRef.current);
    positionRef.current = null;
  });
  useEffect(() => {
    if (isFocused) resumePlayback();
  }, [isFocused]);
  useEffect(() => closeMiniPlayer, []);

  return function startMiniPlayer(streamId: string, url: string) {
    const session: MiniPlayerSession = {
      streamId,
      url,
      isLive: playback.isLive,
      startSeconds: playback.positionSeconds,
      startsMuted: playback.isMuted,
      onProgress(positionSeconds) {
        positionRef.current = positionSeconds;
      },
      returnToPlayer: () => navigation.dispatch(StackActions.popTo(route.name, route.params)),
    };
    useMiniPlayerStore.setState({ session });
  };
}
