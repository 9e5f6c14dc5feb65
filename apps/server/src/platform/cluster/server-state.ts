import type { Bus } from './bus.ts';

/** Lazily created in-memory state. It belongs to a server, not to the module: tests run several in one process. */
export function defineServerState<State>(createState: (bus: Bus) => State): (context: { bus: Bus }) => State {
  const states = new WeakMap<Bus, State>();
  return ({ bus }) => {
    let state = states.get(bus);
    if (state === undefined) {
      state = createState(bus);
      states.set(bus, state);
    }
    return state;
  };
}
