export interface RemoteImageProps {
  source: { uri: string; headers?: Record<string, string> };
  /** Empty for a decorative image. */
  label: string;
  fit: 'cover' | 'contain';
  isPrivate: boolean;
  onError: () => void;
}
