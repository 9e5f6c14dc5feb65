import { createUserWithPassword, generatePhone, TEST_PASSWORD } from '@mall/dev-server/fixtures/accounts';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { features } from '../features.ts';
import { createLogger } from './logger.ts';

const SECRET = 'private-text';

let output = '';
const logger = createLogger(
  { LOG_LEVEL: 'debug', LOG_ERROR_MESSAGES: false },
  { write: (line) => (output += line) },
);

/** SMTP servers and SOLAPI quote the rejected message in theirs, and the libraries attach it as properties. */
const quotingSender = {
  send: (message) =>
    Promise.reject(Object.assign(new Error(`Rejected ${message.to}: ${message.text}`), message)),
};

function registerFailingRoute(api, { db }) {
  api.post('/failing/:code', { config: { access: 'public' } }, ({ params }) =>
    sql`select ${params.code}::integer`.execute(db),
  );
}

const server = await startTestServer({
  runsWorkers: true,
  features: [...features, { routes: [registerFailingRoute] }],
  services: { logger, sms: quotingSender, mail: quotingSender },
});
afterAll(server.close);
beforeEach(() => {
  output = '';
});

test('a failed request is logged with its request id, route and error code', async () => {
  const { headers } = await server.request('POST', `/api/failing/${SECRET}`);

  const entry = JSON.parse(output.split('\n').find((line) => line.includes('Request failed')));
  expect(entry).toMatchObject({
    reqId: headers['x-request-id'],
    route: '/api/failing/:code',
    err: { code: '22P02' },
  });
});

test('a value that PostgreSQL quotes is not logged, nor is the URL or the body', async () => {
  await server.request('POST', `/api/failing/${SECRET}?q=${SECRET}`, { body: { text: SECRET } });

  expect(output).not.toContain(SECRET);
});

test('a failed SMS is logged without its number or code', async () => {
  const phone = generatePhone();

  await server.request('POST', '/api/phone-verifications', { body: { phone } });

  expect(output).toContain('Could not send a verification code');
  expect(output).not.toMatch(new RegExp(`${phone}|Rejected|인증`));
});

test('a failed mail is logged without its address or link', async () => {
  const { email } = await createUserWithPassword(server.context);

  await server.request('POST', '/api/password-resets', { body: { email } });

  await expect.poll(() => output).toContain('Job failed');
  expect(output).not.toContain(email);
  expect(output).not.toContain(server.url);
});

test('signing in, chatting and opening a gift link log no password, token, message or code', async () => {
  const { email } = await createUserWithPassword(server.context);

  const session = await server.request('POST', '/api/session', { body: { email, password: TEST_PASSWORD } });
  await server.request('POST', '/api/chat/messages', { as: session.json(), body: { text: SECRET } });
  await server.request('GET', `/api/gift-links/${SECRET}`);

  for (const secret of [email, TEST_PASSWORD, session.json().token, SECRET])
    expect(output).not.toContain(secret);
});

test.each([
  ['a thrown string', SECRET],
  ['a cause', new Error('Outer', { cause: new Error(SECRET) })],
  ['a message that imitates a stack frame', new Error(`First line\n    at ${SECRET}`)],
])('the text of %s is not logged', (_title, error) => {
  logger.error({ err: error }, 'Failed');

  expect(output).not.toContain(SECRET);
});
