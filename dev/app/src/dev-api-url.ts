import { getBuildApiUrl } from '@mall/mobile/src/platform/api/build-api-url';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** `npm run dev` sets EXPO_PUBLIC_API_PORT: the API then listens on that port of Metro's host. */
export function getDevApiUrl(): string {
  const apiPort: unknown = process.env.EXPO_PUBLIC_API_PORT;
  if (typeof apiPort !== 'string') return getBuildApiUrl();

  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const url = new URL(`http://${metroHost ?? 'localhost'}`);
  url.port = apiPort;
  return url.origin;
}
