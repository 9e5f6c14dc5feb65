import type { ServerFrame } from '@mall/core/contract/socket';

/** The global WebSocket in tests. It stays connecting until the test calls `accept`. */
export class MockWebSocket extends EventTarget {
  static instances: MockWebSocket[] = [];

  readyState = 0;
  readonly sentFrames: unknown[] = [];
  readonly headers: Record<string, string>;

  constructor(_url: string, _protocols: string[], options: { headers: Record<string, string> }) {
    super();
    this.headers = options.headers;
    MockWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  accept() {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  receiveFrame(frame: ServerFrame) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(frame) }));
  }
}
