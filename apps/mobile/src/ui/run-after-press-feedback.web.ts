import { PRESSED_OPACITY } from './tokens';

/** React Native's minimum duration of the pressed state. */
const FEEDBACK_DURATION_MS = 130;

const pendingElements = new WeakSet<Element>();

/**
 * Dims the pressed element and runs `action` once that is painted. react-native-web shows no pressed state for a
 * short tap, and a browser paints nothing while `action` renders.
 */
export function runAfterPressFeedback(event: { currentTarget: EventTarget | null }, action: () => unknown) {
  const element = event.currentTarget;
  // For a key, the listener is on the document, and the element has been dimmed since the key went down.
  if (!(element instanceof Element)) {
    action();
    return;
  }
  // The second click of a double click would open the screen twice.
  if (pendingElements.has(element)) return;

  pendingElements.add(element);
  element.animate({ opacity: [PRESSED_OPACITY, PRESSED_OPACITY] }, FEEDBACK_DURATION_MS);
  // An animation frame callback runs before its frame is painted, and a timer runs after.
  requestAnimationFrame(() =>
    setTimeout(() => {
      pendingElements.delete(element);
      action();
    }),
  );
}
