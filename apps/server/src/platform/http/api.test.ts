import { randomUUID } from 'node:crypto';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { runTransaction } from '../database/transaction.ts';
import type { Feature } from '../feature.ts';
import { claimIntent, idempotencyHeadersSchema, readIntent } from './idempotency.ts';

const sampleFeature: Feature = {
  routes: [
    (api, context) => {
      const body = z.object({ reason: z.string(), phone: z.string() });
      const rateLimit = { name: 'sample', maxRequests: 1, windowSeconds: 3600 };
      api.post('/member', { config: { access: 'member' } }, () => ({}));
      api.post('/limited', { config: { access: 'member', rateLimit } }, () => ({}));
      api.post(
        '/staff/:id',
        { config: { access: 'merchandiser' }, schema: { operationId: 'edit', body } },
        () => ({}),
      );
      api.post(
        '/intent',
        { config: { access: 'member' }, schema: { headers: idempotencyHeadersSchema } },
        (request) => runTransaction(context, (tx) => claimIntent(tx, readIntent(request))),
      );
    },
  ],
};

const server = await startTestServer({ features: [sampleFeature] });
afterAll(server.close);

describe('access', () => {
  test('a route without an access rule stops the server from starting', async () => {
    const feature: Feature = { routes: [(api) => api.post('/open', () => ({}))] };
    await expect(startTestServer({ features: [feature] })).rejects.toThrow(
      'config.access is missing on POST /api/open',
    );
  });

  test('a guest cannot call a member route', async () => {
    const response = await server.request('POST', '/api/member');
    expect(response.json()).toMatchObject({ code: 'unauthenticated' });
  });

  test('a consultant cannot call a merchandiser route', async () => {
    const consultant = await createUser(server.context, { role: 'consultant' });
    const response = await server.request('POST', '/api/staff/1', { as: consultant });
    expect(response.json()).toMatchObject({ code: 'forbidden' });
  });

  test('an expired session is refused', async () => {
    const member = await createUser(server.context);
    await server.db.updateTable('sessions').set({ expiresAt: server.clock.now() }).execute();
    const response = await server.request('POST', '/api/member', { as: member });
    expect(response.statusCode).toBe(401);
  });

  test.each([
    { origin: server.url, expectedStatus: 200 },
    { origin: 'https://other.example', expectedStatus: 403 },
  ])(
    'a cookie request is answered with $expectedStatus by its origin',
    async ({ origin, expectedStatus }) => {
      const member = await createUser(server.context);
      const response = await server.request('POST', '/api/member', {
        headers: { cookie: `session=${member.token}`, origin },
      });
      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

test('a request over the rate limit says when to retry', async () => {
  const member = await createUser(server.context);
  await server.request('POST', '/api/limited', { as: member });
  const response = await server.request('POST', '/api/limited', { as: member });
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a staff write is logged without personal text', async () => {
  const staff = await createUser(server.context, { role: 'merchandiser' });
  const id = randomUUID();
  await server.request('POST', `/api/staff/${id}`, {
    as: staff,
    body: { reason: '오배송', phone: '01012345678' },
  });
  const entry = await server.db.selectFrom('staffLogEntries').selectAll().executeTakeFirstOrThrow();
  expect(entry).toMatchObject({ staffId: staff.id, action: 'edit', targetId: id, statusCode: 200 });
  expect(entry.input).toEqual({ id, reason: '오배송' });
});

describe('idempotency keys', () => {
  test('concurrent repeats claim one record', async () => {
    const options = { as: await createUser(server.context), idempotencyKey: randomUUID() };
    const responses = await Promise.all([1, 2, 3].map(() => server.request('POST', '/api/intent', options)));
    const claims = responses.map((response) => response.json());
    expect(new Set(claims.map((claim) => claim.id)).size).toBe(1);
    expect(claims.filter((claim) => claim.isNew)).toHaveLength(1);
  });

  test('the same key with another body is a conflict', async () => {
    const options = { as: await createUser(server.context), idempotencyKey: randomUUID() };
    await server.request('POST', '/api/intent', { ...options, body: { qty: 1 } });
    const response = await server.request('POST', '/api/intent', { ...options, body: { qty: 2 } });
    expect(response.json()).toMatchObject({ code: 'idempotencyKeyReused' });
  });
});
