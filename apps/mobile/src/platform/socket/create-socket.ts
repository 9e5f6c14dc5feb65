import ReconnectingWebSocket from 'partysocket/ws';
import { getAuthorizationHeaders, resolveServerUrl } from '../api/connection';

// partysocket copies each message into a global MessageEvent, which React Native does not define.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init: { data: unknown }) {
      super(type);
      this.data = init.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}

/** React Native's WebSocket takes headers in a third parameter. Browsers ignore it and send the cookie. */
const WebSocketWithHeaders: new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

class AuthorizedWebSocket extends WebSocketWithHeaders {
  constructor(url: string) {
    super(url, [], { headers: getAuthorizationHeaders() });
  }
}

/** Creates a closed socket. Each connection reads the current session token. */
export function createSocket() {
  return new ReconnectingWebSocket(() => resolveServerUrl('/api/socket').replace(/^http/, 'ws'), null, {
    WebSocket: AuthorizedWebSocket,
    startClosed: true,
    // Randomised so that devices do not all reconnect at once after a server restart.
    minReconnectionDelay: 1000 + Math.random() * 2000,
  });
}
