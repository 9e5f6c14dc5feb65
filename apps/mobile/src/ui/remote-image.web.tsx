import type { RemoteImageProps } from './remote-image-props';

/** A plain element, because expo-image's web view renders again as each image loads and fades in. */
export function RemoteImage({ source, label, fit, onError }: RemoteImageProps) {
  return (
    <img
      // An element that is reused shows its previous image until the next one has loaded.
      key={source.uri}
      loading="lazy"
      decoding="async"
      src={source.uri}
      alt={label}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
