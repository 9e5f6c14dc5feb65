import { StyleSheet } from 'react-native';
import { Stack } from './layout';

interface BackdropProps {
  onPress: () => void;
  transparent?: boolean;
}

/** Dims what is behind a modal. It takes no focus, since keyboards and screen readers have a Close button. */
export function Backdrop({ onPress, transparent }: BackdropProps) {
  return (
    <Stack
      aria-hidden
      background={transparent ? undefined : 'scrim'}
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
