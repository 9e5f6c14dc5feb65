/** The server also serves the web app. */
export function getBuildApiUrl(): string {
  return window.location.origin;
}
