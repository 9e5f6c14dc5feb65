/** The server's address, which Expo inlines from the environment when it bundles the app. */
export function getBuildApiUrl(): string {
  const url: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof url !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return url;
}
