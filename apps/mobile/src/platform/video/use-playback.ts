import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { resolveServerUrl } from '../api';
import type { PlaybackStatus, VideoSurfaceHandle, VideoSurfaceProps } from './surface-props';

const RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 10_000;
const STALL_TIMEOUT_MS = 20_000;

interface PlaybackOptions {
  /** HLS or MP4. A path is on our own server. */
  url: string;
  isLive: boolean;
  /** False while the video is scrolled away or its screen is covered. */
  isVisible: boolean;
  startSeconds?: number;
  startsPaused?: boolean;
  startsMuted?: boolean;
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The state and controls of one video, which `<Video>` draws. It reloads by itself after a failure. */
export function usePlayback({
  url,
  isLive,
  isVisible,
  startSeconds = 0,
  startsPaused = false,
  startsMuted = true,
}: PlaybackOptions) {
  const surfaceRef = useRef<VideoSurfaceHandle>(null);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [isMuted, setIsMuted] = useState(startsMuted);
  const [isPaused, setIsPaused] = useState(startsPaused);
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const [progress, setProgress] = useState({ positionSeconds: startSeconds, durationSeconds: 0 });
  const [reloadCount, setReloadCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  const isPlaying = isVisible && isInForeground && !isPaused;
  // A live stream that nobody watches is unloaded: it downloads nothing, and resumes at the live edge.
  const loadedUrl = isPlaying || !isLive ? url : null;

  const [previousUrl, setPreviousUrl] = useState(loadedUrl);
  if (loadedUrl !== previousUrl) {
    setPreviousUrl(loadedUrl);
    setStatus('loading');
    setFailureCount(0);
    setProgress({ positionSeconds: startSeconds, durationSeconds: 0 });
  }

  useEffect(() => {
    if (!isPlaying || status === 'ready' || status === 'ended') return;
    const retryDelayMs = Math.min(RETRY_DELAY_MS * (failureCount + 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(
      () => {
        setStatus('loading');
        setFailureCount(failureCount + 1);
        setReloadCount((count) => count + 1);
      },
      status === 'error' ? retryDelayMs : STALL_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, status, failureCount]);

  function handleStatusChange(nextStatus: PlaybackStatus) {
    // A live playlist also ends when its encoder drops, and may come back.
    setStatus(isLive && nextStatus === 'ended' ? 'error' : nextStatus);
    if (nextStatus === 'ready') setFailureCount(0);
    if (nextStatus === 'ended' && !isLive) setIsPaused(true);
  }

  function seekTo(positionSeconds: number) {
    setProgress({ ...progress, positionSeconds });
    if (status === 'ended') setStatus('ready');
    surfaceRef.current?.seekTo(positionSeconds);
  }

  function play() {
    if (status === 'ended') seekTo(0);
    setIsPaused(false);
  }

  const surfaceProps: Omit<VideoSurfaceProps, 'fit'> = {
    ref: surfaceRef,
    url: resolveServerUrl(url),
    isHls: isLive || /\.m3u8($|[?#])/i.test(url),
    startSeconds: isLive ? null : progress.positionSeconds,
    isPlaying,
    isMuted,
    onStatusChange: handleStatusChange,
    onProgress: (nextProgress) => {
      if (!isLive) setProgress(nextProgress);
    },
    onAutoplayBlocked: () => setIsPaused(true),
  };

  return {
    ...progress,
    isLive,
    isMuted,
    isPaused,
    isBuffering: isPlaying && status === 'loading',
    isReconnecting: isPlaying && (status === 'error' || failureCount > 0),
    setIsMuted,
    play,
    pause: () => setIsPaused(true),
    seekTo,
    surface: loadedUrl === null ? null : { key: `${reloadCount} ${url}`, props: surfaceProps },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
