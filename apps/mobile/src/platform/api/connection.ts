let apiUrl = '';
let bearerToken: string | null = null;

export function setApiUrl(url: string) {
  apiUrl = url;
}

/** Turns a server path into an absolute URL. An absolute URL is returned as it is. */
export function resolveServerUrl(path: string): string {
  return new URL(path, apiUrl).href;
}

export function getBearerToken(): string | null {
  return bearerToken;
}

export function setBearerToken(token: string | null) {
  bearerToken = token;
}

/** Empty for guests and in browsers, where the session is an HttpOnly cookie. */
export function getAuthorizationHeaders(): Record<string, string> {
  return bearerToken === null ? {} : { authorization: `Bearer ${bearerToken}` };
}
