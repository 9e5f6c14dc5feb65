import { resolveServerUrl } from '@mall/mobile/src/platform/api';
import { sendRequest } from '@mall/mobile/src/platform/api/send-request';

/** The dev server's routes are not in the OpenAPI description, so the caller names the response type. */
export async function getDevRoute<Body>(path: string): Promise<Body> {
  const response = await sendRequest(new Request(resolveServerUrl(path)));
  return (await response.json()) as Body;
}

export async function sendToDevRoute(method: 'POST' | 'PUT', path: string, body: object) {
  const headers = { 'content-type': 'application/json' };
  await sendRequest(new Request(resolveServerUrl(path), { method, headers, body: JSON.stringify(body) }));
}
