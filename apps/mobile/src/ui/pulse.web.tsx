import { StyleSheet, View, type ViewProps } from 'react-native';

/** Uses a CSS animation, because Animated renders every frame on the browser's main thread. */
export function Pulse({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, styles.pulse]} />;
}

const animation = {
  animationKeyframes: [{ to: { opacity: 0.5 } }],
  animationDuration: '700ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const styles = StyleSheet.create({ pulse: { opacity: 1, ...animation } });
