import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from './remote-image-props';
import { useTheme } from './theme';

/** Fills its parent. */
export function RemoteImage({ source, label, fit, isPrivate, onError }: RemoteImageProps) {
  const { isMotionReduced } = useTheme();
  return (
    <Image
      source={source}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      recyclingKey={source.uri}
      transition={isMotionReduced ? 0 : 120}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
