import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './layout';

/** True over a video, which a sheet must not dim. */
export const TransparentBackdropContext = createContext(false);

/** Dims what is behind a modal. It takes no focus, since keyboards and screen readers have a Close button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const isTransparent = use(TransparentBackdropContext);
  return (
    <Stack
      aria-hidden
      background={isTransparent ? undefined : 'scrim'}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A touch browser would otherwise send a click to the element that the backdrop covered.
        event.preventDefault();
        onPress();
      }}
    />
  );
}
