import { MINUTE_MS } from '@mall/core/time/durations';
import {
  createUserWithPassword,
  readResetLink,
  TEST_PASSWORD,
  verifyPhone,
} from '@mall/dev-server/fixtures/accounts';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const NEW_PASSWORD = 'a brand new password';

function signIn(email, password, options = {}) {
  return server.app.inject({ method: 'POST', url: '/api/session', body: { email, password }, ...options });
}

async function getSessionUser(session) {
  return (await server.request('GET', '/api/session', { as: session })).json().user;
}

async function requestResetToken(email) {
  await server.request('POST', '/api/password-resets', { body: { email } });
  await server.runQueuedJobs();
  return readResetLink(server.outbox, email).searchParams.get('token');
}

function resetPassword(token) {
  return server.request('POST', '/api/password-resets/confirm', { body: { token, password: NEW_PASSWORD } });
}

describe('signing in and out', () => {
  test('a phone gets a token, however the email is capitalised', async () => {
    const member = await createUserWithPassword(server.context);
    const response = await signIn(` ${member.email.toUpperCase()}`, TEST_PASSWORD);
    expect(await getSessionUser(response.json())).toMatchObject({ id: member.id });
  });

  test('a browser gets an HttpOnly cookie instead of the token', async () => {
    const { email } = await createUserWithPassword(server.context);
    const response = await signIn(email, TEST_PASSWORD, { headers: { 'x-session-transport': 'cookie' } });
    expect(response.json().token).toBeNull();
    expect(response.cookies).toMatchObject([{ httpOnly: true }]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await createUserWithPassword(server.context);
    const wrongPassword = await signIn(email, 'not the password');
    const unknownEmail = await signIn('nobody@example.com', TEST_PASSWORD);
    expect(wrongPassword.statusCode).toBe(401);
    expect(unknownEmail.json()).toEqual(wrongPassword.json());
  });

  test('an account that is being deleted cannot sign in', async () => {
    const { email } = await createUserWithPassword(server.context, {
      deletionRequestedAt: server.clock.now(),
    });
    expect((await signIn(email, TEST_PASSWORD)).json()).toMatchObject({ code: 'accountBeingDeleted' });
  });

  test('signing out ends the session', async () => {
    const member = await createUserWithPassword(server.context);
    await server.request('DELETE', '/api/session', { as: member });
    expect(await getSessionUser(member)).toBeNull();
  });
});

describe('sign-in limits', () => {
  async function createMemberWithFailures(failureCount) {
    const member = await createUserWithPassword(server.context);
    await Promise.all(range(failureCount).map(() => signIn(member.email, 'not the password')));
    return member;
  }

  test('ten failures block that email from that address only', async () => {
    const member = await createMemberWithFailures(10);
    const otherMember = await createUserWithPassword(server.context);
    expect((await signIn(member.email, TEST_PASSWORD)).statusCode).toBe(429);
    expect((await signIn(otherMember.email, TEST_PASSWORD)).statusCode).toBe(200);
    expect((await signIn(member.email, TEST_PASSWORD, { remoteAddress: '127.0.0.2' })).statusCode).toBe(200);
  });

  test('a success resets the count', async () => {
    const { email } = await createMemberWithFailures(9);
    await signIn(email, TEST_PASSWORD);
    expect((await signIn(email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('sixty failures from many addresses block the email everywhere', async () => {
    const { email } = await createUserWithPassword(server.context);
    await Promise.all(
      range(60).map((index) => signIn(email, 'not the password', { remoteAddress: `127.0.1.${index}` })),
    );
    expect((await signIn(email, TEST_PASSWORD)).statusCode).toBe(429);
  });
});

describe('finding the email', () => {
  test("the holder of a number gets its account's email, masked", async () => {
    const { phone } = await createUserWithPassword(server.context, { email: 'minjun@example.com' });
    const body = { verificationId: await verifyPhone(server, phone) };
    expect((await server.request('POST', '/api/email-lookups', { body })).json()).toEqual({
      maskedEmail: 'min***@example.com',
    });
  });

  test("the holder of a number can have a reset link mailed to its account's email", async () => {
    const { id, email, phone } = await createUserWithPassword(server.context);
    const body = { verificationId: await verifyPhone(server, phone) };
    await server.request('POST', '/api/email-lookups/password-reset', { body });
    await server.runQueuedJobs();

    const response = await resetPassword(readResetLink(server.outbox, email).searchParams.get('token'));
    expect(response.json()).toMatchObject({ user: { id } });
  });

  test.each(['/api/email-lookups', '/api/email-lookups/password-reset'])(
    '%s refuses an unconfirmed verification',
    async (path) => {
      const { phone } = await createUserWithPassword(server.context);
      const sentCode = await server.request('POST', '/api/phone-verifications', { body: { phone } });
      const response = await server.request('POST', path, { body: sentCode.json() });
      expect(response.json()).toMatchObject({ code: 'verificationExpired' });
    },
  );
});

describe('resetting the password', () => {
  test('the new password replaces the old one', async () => {
    const { email } = await createUserWithPassword(server.context);
    await resetPassword(await requestResetToken(email));
    expect((await signIn(email, TEST_PASSWORD)).statusCode).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  test('a new session replaces the earlier ones', async () => {
    const member = await createUserWithPassword(server.context);
    const response = await resetPassword(await requestResetToken(member.email));
    expect(await getSessionUser(member)).toBeNull();
    expect(await getSessionUser(response.json())).toMatchObject({ id: member.id });
  });

  test('a link works once, even when used twice at the same time', async () => {
    const { email } = await createUserWithPassword(server.context);
    const token = await requestResetToken(email);
    const responses = await Promise.all([resetPassword(token), resetPassword(token)]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
  });

  test('a link expires after 30 minutes', async () => {
    const { email } = await createUserWithPassword(server.context);
    const token = await requestResetToken(email);
    server.clock.advance(30 * MINUTE_MS);
    expect((await resetPassword(token)).json()).toMatchObject({ code: 'resetLinkExpired' });
  });

  test('changing the password voids an earlier link', async () => {
    const member = await createUserWithPassword(server.context);
    const token = await requestResetToken(member.email);
    const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
    await server.request('PUT', '/api/account/password', { as: member, body });
    expect((await resetPassword(token)).json()).toMatchObject({ code: 'resetLinkExpired' });
  });

  test('an unknown email gets the usual answer and no mail', async () => {
    const email = 'nobody@example.com';
    const response = await server.request('POST', '/api/password-resets', { body: { email } });
    await server.runQueuedJobs();
    expect(response.statusCode).toBe(204);
    expect(server.outbox.messages.map((message) => message.to)).not.toContain(email);
  });
});
