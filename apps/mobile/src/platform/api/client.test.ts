import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { idSchema } from '@mall/core/contract/fields';
import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { API_URL, createErrorReply, createReply, mockServer } from '../../../testing/mock-server';
import { setPreferences } from '../preferences';
import {
  api,
  ApiError,
  createIdempotencyKey,
  getErrorMessage,
  getImageSource,
  getServerNow,
  useIdempotencyKey,
} from '.';
import { setApiUrl, setBearerToken } from './connection';
import { probeServer } from './online-state';
import { sendRequest } from './send-request';

beforeEach(() => {
  jest.useFakeTimers();
  setApiUrl(API_URL);
  setBearerToken('token-1');
  onlineManager.setOnline(true);
});

afterEach(() => {
  jest.useRealTimers();
});

test('a request carries the bearer token', async () => {
  mockServer({ 'GET /api/session': (request) => createReply(request.headers.get('authorization')) });
  expect(await api.get('/api/session')).toBe('Bearer token-1');
});

test('a refusal is thrown with its code and field errors', async () => {
  const body = { code: 'invalidInput' as const, fieldErrors: [{ path: 'qty', message: 'Too big' }] };
  mockServer({ 'GET /api/session': () => createErrorReply(body) });
  await expect(api.get('/api/session')).rejects.toMatchObject(body);
});

test("a proxy's error page is a networkError", async () => {
  mockServer({ 'GET /api/session': () => new Response('<h1>Bad Gateway</h1>', { status: 502 }) });
  await expect(api.get('/api/session')).rejects.toMatchObject({ code: 'networkError' });
});

test('a request refused for overload is sent again with the same key and body', async () => {
  const attempts: string[] = [];
  mockServer({
    'POST /orders': async (request) => {
      attempts.push([request.headers.get('idempotency-key'), await request.text()].join());
      return attempts.length === 1
        ? createErrorReply({ code: 'overloaded' }, { 'retry-after': '1' })
        : createReply({});
    },
  });
  const request = new Request(`${API_URL}/orders`, {
    method: 'POST',
    headers: { 'idempotency-key': 'key' },
    body: 'body',
  });
  await Promise.all([sendRequest(request), jest.advanceTimersByTimeAsync(2000)]);
  expect(attempts).toEqual(['key,body', 'key,body']);
});

test('a lasting overload is thrown', async () => {
  mockServer({ 'GET /api/session': () => createErrorReply({ code: 'overloaded' }, { 'retry-after': '1' }) });
  await Promise.all([
    expect(api.get('/api/session')).rejects.toMatchObject({ code: 'overloaded' }),
    jest.advanceTimersByTimeAsync(10_000),
  ]);
});

test('a captive portal counts as offline', async () => {
  mockServer({ 'GET /api/session': () => new Response('Sign in to this Wi-Fi') });
  await probeServer();
  expect(onlineManager.isOnline()).toBe(false);
});

test("the clock follows the server's header", async () => {
  const serverTime = new Date('2031-05-05T00:00:00Z');
  mockServer({
    'GET /api/session': () => createReply({}, 200, { 'x-server-time': String(serverTime.getTime()) }),
  });
  await api.get('/api/session');
  expect(getServerNow()).toEqual(serverTime);
});

test('a private image on another host does not receive the token', () => {
  expect(getImageSource('https://other.test/photo', 200, { isPrivate: true }).headers).toBeUndefined();
});

test('an error is translated by its code', () => {
  setPreferences({ language: 'ko' });
  expect(getErrorMessage(new ApiError({ code: 'unauthenticated', message: '' }))).toBe('로그인이 필요해요.');
});

test("an idempotency key passes the contract's id schema", () => {
  expect(idSchema.safeParse(createIdempotencyKey()).success).toBe(true);
});

test.each([
  { code: 'networkError', secondQty: 1, expectedKeyCount: 1 },
  { code: 'networkError', secondQty: 2, expectedKeyCount: 2 },
  { code: 'forbidden', secondQty: 1, expectedKeyCount: 2 },
] as const)(
  'qty 1 failing with $code, then qty $secondQty, uses $expectedKeyCount idempotency key(s)',
  async ({ code, secondQty, expectedKeyCount }) => {
    const { result } = await renderHook(useIdempotencyKey);
    const keys = new Set<string>();
    for (const qty of [1, secondQty]) {
      const attempt = result.current({ qty }, (header) => {
        keys.add(header['idempotency-key']);
        return Promise.reject(new ApiError({ code, message: code }));
      });
      await expect(attempt).rejects.toThrow(code);
    }
    expect(keys.size).toBe(expectedKeyCount);
  },
);
