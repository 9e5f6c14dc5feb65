import { useState } from 'react';
import { createEmitter } from '../src/platform/create-emitter';

/** @public Reached through `jest.mock('expo-video')`. */
export { View as VideoView } from 'react-native';

function createPlayer() {
  const events = createEmitter<{ name: string; payload: object }>();
  return {
    playing: false,
    muted: false,
    currentTime: 0,
    duration: 0,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    emit: (name: string, payload: object) => events.emit({ name, payload }),
    addListener: (name: string, listener: (payload: object) => void) => ({
      remove: events.subscribe((event) => {
        if (event.name === name) listener(event.payload);
      }),
    }),
  };
}

/** Every player created so far. */
export const players: ReturnType<typeof createPlayer>[] = [];

export function getLastPlayer() {
  const player = players.at(-1);
  if (!player) throw new Error('No video player has been created');
  return player;
}

/** @public Reached through `jest.mock('expo-video')`. */
export function useVideoPlayer() {
  const [player] = useState(() => {
    players.push(createPlayer());
    return getLastPlayer();
  });
  return player;
}
