import { createIdempotencyKey, type ApiBody } from '../../platform/api';
import { createAccountStore } from '../../platform/session';

const keyStore = createAccountStore<Partial<Record<string, string>>>('post-idempotency-keys', {});

/** The key is stored like the draft, so resending `body` after a lost reply and a restart does not post it twice. */
export function getPostIdempotencyKey(body: ApiBody<'/api/posts'>): string {
  const serializedBody = JSON.stringify(body);
  const key = keyStore.getState()[serializedBody] ?? createIdempotencyKey();
  keyStore.setState({ [serializedBody]: key });
  return key;
}

export function clearPostIdempotencyKeys(): void {
  void keyStore.setState({}, true);
}
