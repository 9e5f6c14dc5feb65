import { randomUUID } from 'node:crypto';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import { defineCachedValue } from '../cluster/cache.ts';

const getPrice = vi.fn();
const cache = defineCachedValue({ name: 'terms', ttlMs: 3_600_000, load: () => Promise.resolve({}) });

function registerRoutes(api, context) {
  api.get(
    '/prices/:id',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: { response: { 200: z.object({ price: z.int() }) } },
    },
    async () => {
      await cache.get(context);
      return { price: await getPrice() };
    },
  );
}

const server = await startTestServer({ features: [{ routes: [registerRoutes] }] });
afterAll(server.close);

let url;
beforeEach(() => {
  url = `/api/prices/${randomUUID()}`;
  getPrice.mockReset().mockResolvedValueOnce(1).mockResolvedValue(2);
});

async function requestPrice(options?) {
  return (await server.request('GET', url, options)).json().price;
}

test('guests share a response within one second', async () => {
  expect([await requestPrice(), await requestPrice()]).toEqual([1, 1]);
});

test('a shared response has the headers of the first, and a request id of its own', async () => {
  const first = await server.request('GET', url);
  const second = await server.request('GET', url);
  expect(second.headers).toEqual({
    ...first.headers,
    date: expect.any(String),
    'x-request-id': expect.not.stringContaining(first.headers['x-request-id']),
  });
});

test('the next second of the clock gets a new response', async () => {
  await requestPrice();
  server.clock.advance(1000);
  expect(await requestPrice()).toBe(2);
});

test("a member does not get the guests' response", async () => {
  const member = await createUser(server.context);
  await requestPrice();
  expect(await requestPrice({ as: member })).toBe(2);
});

test("a guest does not get a member's response", async () => {
  await requestPrice({ as: await createUser(server.context) });
  expect(await requestPrice()).toBe(2);
});

test('an invalidation discards the response', async () => {
  await requestPrice();
  cache.invalidate(server.context);
  expect(await requestPrice()).toBe(2);
});

test('a response that was computed across an invalidation is not shared', async () => {
  getPrice
    .mockReset()
    .mockImplementationOnce(() => {
      cache.invalidate(server.context);
      return 1;
    })
    .mockResolvedValue(2);
  expect([await requestPrice(), await requestPrice()]).toEqual([1, 2]);
});

test('a refusal is not shared', async () => {
  getPrice
    .mockReset()
    .mockRejectedValueOnce(new ApiError('notFound', 'Price not found'))
    .mockResolvedValue(2);
  await server.request('GET', url);
  expect(await requestPrice()).toBe(2);
});
