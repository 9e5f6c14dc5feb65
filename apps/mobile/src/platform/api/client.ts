import createClient from 'openapi-fetch';
import { ApiError } from './api-error';
import { resolveServerUrl } from './connection';
import type { paths } from './schema.generated';
import { createNetworkError, sendRequest } from './send-request';

/** Resolves the path per request, because the entry point sets the API address after this module loads. */
class ServerRequest extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(typeof input === 'string' ? resolveServerUrl(input) : input, init);
  }
}

const client = createClient<paths>({ Request: ServerRequest, fetch: sendRequest, credentials: 'include' });

type SuccessBody<Result> = Result extends { data: infer Body } ? Body : never;

function unwrapBody<Args extends unknown[], Result extends { data?: unknown }>(
  send: (...args: Args) => Promise<Result>,
) {
  return async (...args: Args) => {
    try {
      // sendRequest throws on every failure, so the result is always openapi-fetch's success case.
      return (await send(...args)).data as SuccessBody<Result>;
    } catch (error) {
      // The connection can also drop while the body is being read.
      throw error instanceof ApiError ? error : createNetworkError(error);
    }
  };
}

/** openapi-fetch's methods, changed to resolve to the response body and to throw an ApiError. */
export const api = {
  get: unwrapBody(client.GET),
  post: unwrapBody(client.POST),
  put: unwrapBody(client.PUT),
  patch: unwrapBody(client.PATCH),
  delete: unwrapBody(client.DELETE),
};
