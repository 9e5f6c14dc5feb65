import type { Ref } from 'react';

export type PlaybackStatus = 'loading' | 'ready' | 'ended' | 'error';

export interface PlaybackProgress {
  positionSeconds: number;
  /** 0 until it is known. */
  durationSeconds: number;
}

export interface VideoSurfaceHandle {
  seekTo: (positionSeconds: number) => void;
}

/** A surface plays one address once. To load another or to retry, mount a new one. */
export interface VideoSurfaceProps {
  ref: Ref<VideoSurfaceHandle>;
  url: string;
  isHls: boolean;
  /** Read once, when the video has loaded. Null starts a live stream at its live edge. */
  startSeconds: number | null;
  isPlaying: boolean;
  isMuted: boolean;
  fit: 'cover' | 'contain';
  onStatusChange: (status: PlaybackStatus) => void;
  onProgress: (progress: PlaybackProgress) => void;
  /** The browser refused to play without a tap. */
  onAutoplayBlocked: () => void;
}
