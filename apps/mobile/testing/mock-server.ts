import { jest } from '@jest/globals';
import { errorStatuses, type ErrorBody } from '@mall/core/contract/errors';
import type { SessionUser } from '../src/platform/session';

export const API_URL = 'https://mall.test';

export const member: SessionUser = { id: 'member-1', name: '김온샵', role: 'member', level: 'welcome' };

export function createReply(body: unknown, status = 200, headers: Record<string, string> = {}) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'x-server-time': String(Date.now()), ...headers },
  });
}

export function createErrorReply(body: Omit<ErrorBody, 'message'>, headers?: Record<string, string>) {
  return createReply({ message: body.code, ...body }, errorStatuses[body.code], headers);
}

/** Replaces fetch. `routes` is keyed like `GET /api/session`; any other request fails as if offline. */
export function mockServer(routes: Record<string, (request: Request) => Response | Promise<Response>>) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = new Request(input);
    const route = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (!route) throw new TypeError('Network request failed');
    return route(request);
  });
}
