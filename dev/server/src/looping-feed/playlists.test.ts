import { expect, test } from 'vitest';
import { buildLivePlaylist, buildReplayPlaylist } from './playlists.ts';

test('the live window advances by one segment every two seconds', () => {
  expect(buildLivePlaylist(3.9)).toContain('#EXT-X-MEDIA-SEQUENCE:1\n');
  expect(buildLivePlaylist(4)).toContain('#EXT-X-MEDIA-SEQUENCE:2\n');
});

test('a discontinuity precedes each repeat of the clip', () => {
  expect(buildLivePlaylist(16)).toContain('8.m4s\n#EXT-X-DISCONTINUITY\n#EXTINF:2,\n9.m4s');
});

test('a discontinuity that leaves the window is counted in the header', () => {
  const playlist = buildLivePlaylist(18);
  expect(playlist).toContain('#EXT-X-DISCONTINUITY-SEQUENCE:1\n');
  expect(playlist).not.toContain('#EXT-X-DISCONTINUITY\n');
});

test('only the replay ends', () => {
  expect(buildReplayPlaylist()).toContain('#EXT-X-ENDLIST');
  expect(buildLivePlaylist(0)).not.toContain('#EXT-X-ENDLIST');
});
