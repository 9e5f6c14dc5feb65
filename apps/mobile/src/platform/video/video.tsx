import type { VideoSurfaceProps } from './surface-props';
import type { Playback } from './use-playback';
import { VideoSurface } from './video-surface';

/** The picture alone, filling its parent. It is transparent until the first frame, so a poster goes under it. */
export function Video({
  playback: { surface },
  fit = 'cover',
}: {
  playback: Playback;
  fit?: VideoSurfaceProps['fit'];
}) {
  return surface && <VideoSurface key={surface.key} {...surface.props} fit={fit} />;
}
