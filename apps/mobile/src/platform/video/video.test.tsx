import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { getLastPlayer, players } from '../../../testing/mock-expo-video';
import { API_URL } from '../../../testing/mock-server';
import { setApiUrl } from '../api/connection';
import { usePlayback, Video } from '.';

function Player(options: Partial<Parameters<typeof usePlayback>[0]>) {
  return (
    <Video
      playback={usePlayback({
        url: 'https://cdn.test/replay.mp4',
        isLive: false,
        isVisible: true,
        ...options,
      })}
    />
  );
}

function emitEvent(name: string, payload: object) {
  return act(() => getLastPlayer().emit(name, payload));
}

beforeEach(() => {
  setApiUrl(API_URL);
  players.length = 0;
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('a video starts muted and playing', async () => {
  await render(<Player />);
  expect(getLastPlayer()).toMatchObject({ muted: true, playing: true });
});

test('a replay pauses off-screen', async () => {
  const { rerender } = await render(<Player />);
  await rerender(<Player isVisible={false} />);
  expect(getLastPlayer().playing).toBe(false);
});

test('a live stream returns on-screen in a new player, at the live edge', async () => {
  const { rerender } = await render(<Player isLive />);
  await rerender(<Player isLive isVisible={false} />);
  await rerender(<Player isLive />);
  expect(players).toHaveLength(2);
});

test('a replay seeks to startSeconds once it has loaded', async () => {
  await render(<Player startSeconds={90} />);
  await emitEvent('statusChange', { status: 'readyToPlay' });
  expect(getLastPlayer().currentTime).toBe(90);
});

test('a failed replay reloads at its last position', async () => {
  await render(<Player />);
  await emitEvent('statusChange', { status: 'readyToPlay' });
  await emitEvent('timeUpdate', { currentTime: 42 });
  await emitEvent('statusChange', { status: 'error' });
  await act(() => jest.runOnlyPendingTimers());
  await emitEvent('statusChange', { status: 'readyToPlay' });
  expect(players).toMatchObject([{ currentTime: 0 }, { currentTime: 42, playing: true }]);
});
