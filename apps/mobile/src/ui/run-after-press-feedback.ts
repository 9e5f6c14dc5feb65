import type { GestureResponderEvent } from 'react-native';

/** A phone draws the pressed state on its UI thread, so a slow `action` does not delay it. */
export function runAfterPressFeedback(_event: GestureResponderEvent, action: () => unknown) {
  action();
}
