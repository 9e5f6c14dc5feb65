import { createUserWithPassword, TEST_PASSWORD } from '@mall/dev-server/fixtures/accounts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { accountsFeature } from '../../features/accounts/feature.ts';

// Requests are injected, so these documentation addresses are only labels.
const PROXY_ADDRESS = '192.0.2.1';
const PUBLIC_URL = 'https://mall.example.com';

const rateLimit = { name: 'sample', maxRequests: 1, windowSeconds: 3600 };
const registerRoutes = (api) => api.post('/limited', { config: { access: 'public', rateLimit } }, () => ({}));

const server = await startTestServer({
  features: [accountsFeature, { routes: [registerRoutes] }],
  environment: { TRUSTED_PROXIES: PROXY_ADDRESS, PUBLIC_URL },
});
afterAll(server.close);

describe('rate limits behind a proxy', () => {
  async function postFrom(forwardedFor, { url = '/api/limited', ...options } = {}) {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await server.request('POST', url, { remoteAddress: PROXY_ADDRESS, headers, ...options }))
      .statusCode;
  }

  test.each([
    ['different addresses have their own allowances', '203.0.113.1', '203.0.113.2', 200],
    ['an address that the client prepends is ignored', '203.0.113.3', '198.51.100.1, 203.0.113.3', 429],
    ['an IPv4-mapped address counts as its IPv4 address', '203.0.113.4', '::ffff:203.0.113.4', 429],
    ['one IPv6 /64 is one address', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['different IPv6 /64s have their own allowances', '2001:db8:0:2::1', '2001:db8:0:3::1', 200],
  ])('%s', async (_title, firstAddress, secondAddress, expectedStatus) => {
    await postFrom(firstAddress);

    expect(await postFrom(secondAddress)).toBe(expectedStatus);
  });

  test('X-Forwarded-For from an untrusted peer is ignored', async () => {
    await postFrom('203.0.113.5', { remoteAddress: '198.51.100.2' });

    expect(await postFrom('203.0.113.6', { remoteAddress: '198.51.100.2' })).toBe(429);
  });

  test("members who share a carrier's address have their own allowances", async () => {
    await postFrom('203.0.113.7', { as: await createUser(server.context) });

    expect(await postFrom('203.0.113.7', { as: await createUser(server.context) })).toBe(200);
  });

  test('a password guesser does not lock out another member on the same address', async () => {
    const member = await createUserWithPassword(server.context);
    const signIn = (email) =>
      postFrom('203.0.113.8', { url: '/api/session', body: { email, password: TEST_PASSWORD } });

    expect(await Promise.all(range(11).map(() => signIn('guessed@example.com')))).toContain(429);
    expect(await signIn(member.email)).toBe(200);
  });
});

describe('cookie requests', async () => {
  const cookie = `session=${(await createUser(server.context)).token}`;

  test.each([
    [{ origin: PUBLIC_URL }, 200],
    [{ 'sec-fetch-site': 'same-origin' }, 200],
    [{ origin: 'https://other.example.com' }, 403],
    [{ origin: 'null' }, 403],
    [{ 'sec-fetch-site': 'cross-site' }, 403],
  ])('a request with %j gets %i', async (headers, expectedStatus) => {
    const response = await server.request('GET', '/api/sessions', { headers: { cookie, ...headers } });

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('a socket from another site is refused', async () => {
    const headers = { cookie, origin: 'https://other.example.com' };

    await expect(server.app.injectWS('/api/socket', { headers })).rejects.toThrow('403');
  });
});

describe.each(['/api/session', '/api/sessions', '/missing'])('the response to %s', (url) => {
  test('has the security headers and a request id', async () => {
    expect((await server.request('GET', url)).headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
    });
  });

  test('allows no foreign or inline script and no foreign frame', async () => {
    const { headers } = await server.request('GET', url);

    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["script-src 'self'", "object-src 'none'", "frame-ancestors 'self'"]),
    );
  });
});
