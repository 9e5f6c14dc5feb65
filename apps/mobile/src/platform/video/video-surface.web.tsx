import type HlsPlayer from 'hls.js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { VideoSurfaceProps } from './surface-props';

const HLS_CONFIG = {
  lowLatencyMode: true,
  // Playing slightly fast after a stall returns a live stream to its target latency.
  maxLiveSyncPlaybackRate: 1.5,
  // By default, one stall adds a whole second to that target.
  liveSyncOnStallIncrease: 0.2,
  backBufferLength: 30,
};

/** hls.js takes a delay of several seconds for a deliberate rewind, and would keep it after a long stall. */
function skipToLiveEdge(video: HTMLVideoElement, hls: HlsPlayer) {
  const { latestLevelDetails: playlist, mainForwardBufferInfo: buffer, liveSyncPosition } = hls;
  if (!playlist?.live || buffer === null || liveSyncPosition === null) return;
  const isFarBehind = liveSyncPosition - video.currentTime > playlist.targetduration;
  if (isFarBehind && liveSyncPosition < buffer.end) video.currentTime = liveSyncPosition;
}

async function attachHls(video: HTMLVideoElement, url: string, signal: AbortSignal, onError: () => void) {
  const { default: Hls } = await import('hls.js');
  if (signal.aborted) return;
  // Older iPhones have no Media Source Extensions, and play HLS natively.
  if (!Hls.isSupported()) {
    video.src = url;
    return;
  }
  const hls = new Hls(HLS_CONFIG);
  signal.addEventListener('abort', () => hls.destroy());
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
    if (fatal) onError();
  });
  hls.on(Hls.Events.FRAG_BUFFERED, () => skipToLiveEdge(video, hls));
  hls.loadSource(url);
  hls.attachMedia(video);
}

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
  onAutoplayBlocked,
}: VideoSurfaceProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const reportError = useEffectEvent(() => onStatusChange('error'));
  // play() also rejects when pause() interrupts it, or with an error that the element reports by itself.
  const handlePlayRejection = useEffectEvent((error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotAllowedError') onAutoplayBlocked();
  });

  function seekTo(positionSeconds: number) {
    if (videoRef.current) videoRef.current.currentTime = positionSeconds;
  }
  useImperativeHandle(ref, () => ({ seekTo }));

  useEffect(() => {
    if (!isHls || !videoRef.current) return;
    const controller = new AbortController();
    attachHls(videoRef.current, url, controller.signal, () => reportError()).catch(() => reportError());
    return () => controller.abort();
  }, [url, isHls]);

  useEffect(() => {
    if (hasLoaded && isPlaying)
      videoRef.current?.play().catch((error: unknown) => handlePlayRejection(error));
    else videoRef.current?.pause();
  }, [hasLoaded, isPlaying]);

  return (
    <video
      ref={videoRef}
      src={isHls ? undefined : url}
      muted={isMuted}
      playsInline
      aria-hidden
      onLoadedMetadata={() => {
        if (startSeconds !== null) seekTo(startSeconds);
        setHasLoaded(true);
      }}
      onCanPlay={() => onStatusChange('ready')}
      onPlaying={() => onStatusChange('ready')}
      onWaiting={() => onStatusChange('loading')}
      onEnded={() => onStatusChange('ended')}
      onError={() => onStatusChange('error')}
      onTimeUpdate={({ currentTarget: { currentTime, duration } }) => {
        if (hasLoaded)
          onProgress({
            positionSeconds: currentTime,
            durationSeconds: Number.isFinite(duration) ? duration : 0,
          });
      }}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
