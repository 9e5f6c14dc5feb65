import type { ErrorBody } from '@mall/core/contract/errors';
import { MAX_OVERLOAD_RETRIES } from '@mall/core/overload-retry';
import { onlineManager } from '@tanstack/react-query';
import { createEmitter } from '../create-emitter';
import { ApiError } from './api-error';
import { getAuthorizationHeaders } from './connection';
import { probeServer } from './online-state';
import { syncServerClock } from './server-clock';
import { isOverloaded, waitForRetry } from './overload';

const READ_TIMEOUT_MS = 15_000;
/** Writes include photo uploads and payments that wait for a gateway. */
export const WRITE_TIMEOUT_MS = 60_000;
const LONG_REQUEST_TIMEOUT_MS = 300_000;

const unauthenticatedReplies = createEmitter();
export const onUnauthenticated = unauthenticatedReplies.subscribe;

export function createNetworkError(cause: unknown) {
  return new ApiError({ code: 'networkError', message: 'No reply from the server' }, { cause });
}

async function fetchOnce(request: Request, timeoutMs: number): Promise<Response> {
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
  try {
    return await fetch(request.clone(), { signal });
  } catch (error) {
    if (!request.signal.aborted) void probeServer();
    throw createNetworkError(error);
  }
}

export function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

async function readError(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  if (isErrorBody(body)) return new ApiError(body);

  // Any other body comes from a proxy that could not reach the server.
  void probeServer();
  return createNetworkError(new Error(`HTTP ${response.status} without an error body`));
}

/** Resolves to a successful response or throws an ApiError. Retries keep the idempotency key. */
async function sendWithTimeout(request: Request, timeoutMs: number): Promise<Response> {
  for (const [name, value] of Object.entries(getAuthorizationHeaders())) request.headers.set(name, value);

  let response = await fetchOnce(request, timeoutMs);
  for (let retryCount = 0; retryCount < MAX_OVERLOAD_RETRIES && isOverloaded(response); retryCount++) {
    await waitForRetry(response);
    response = await fetchOnce(request, timeoutMs);
  }
  syncServerClock(response.headers);

  if (response.ok) {
    if (!onlineManager.isOnline()) void probeServer();
    return response;
  }
  const error = await readError(response);
  if (error.code === 'unauthenticated') unauthenticatedReplies.emit();
  throw error;
}

export function sendRequest(request: Request): Promise<Response> {
  return sendWithTimeout(request, request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
}

/** The `fetch` option of an `api` call that may take minutes, such as one for a large spreadsheet. */
export function sendLongRequest(request: Request): Promise<Response> {
  return sendWithTimeout(request, LONG_REQUEST_TIMEOUT_MS);
}
