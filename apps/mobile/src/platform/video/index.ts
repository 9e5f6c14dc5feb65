export { usePlayback, type Playback } from './use-playback';
export { Video } from './video';
