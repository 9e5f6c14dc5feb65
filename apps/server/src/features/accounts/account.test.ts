import { DAY_MS } from '@mall/core/time/durations';
import {
  createUserWithPassword,
  generatePhone,
  TEST_PASSWORD,
  verifyPhone,
} from '@mall/dev-server/fixtures/accounts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { createSession } from '../../platform/sessions/sessions.ts';

const server = await startTestServer();
afterAll(server.close);

async function getJson(url, session, query) {
  return (await server.request('GET', url, { as: session, query })).json();
}

function updateAccount(member, part, body) {
  return server.request('PUT', `/api/account/${part}`, { as: member, body });
}

async function signInDevice(member, deviceName) {
  server.clock.advance(1);
  return { token: await createSession(server.context, member.id, deviceName) };
}

async function isSignedIn(session) {
  return (await getJson('/api/session', session)).user !== null;
}

describe('details', () => {
  test('a new name shows in the session at once', async () => {
    const member = await createUser(server.context);
    await updateAccount(member, 'name', { name: ' 이새봄 ' });
    expect((await getJson('/api/session', member)).user.name).toBe('이새봄');
  });

  test('a verified number replaces the old one', async () => {
    const member = await createUser(server.context);
    const phone = generatePhone();
    await updateAccount(member, 'phone', { verificationId: await verifyPhone(server, phone) });
    expect(await getJson('/api/account', member)).toMatchObject({ phone });
  });

  test("another account's number is refused", async () => {
    const member = await createUser(server.context);
    const { phone } = await createUser(server.context);
    const response = await updateAccount(member, 'phone', {
      verificationId: await verifyPhone(server, phone),
    });
    expect(response.json()).toMatchObject({ code: 'phoneTaken' });
  });

  test('the choice of biometric login is recorded', async () => {
    const member = await createUser(server.context);
    await updateAccount(member, 'biometric-login', { biometricEnabled: true });
    expect(await getJson('/api/account', member)).toMatchObject({ biometricEnabled: true });
  });
});

describe('changing the password', () => {
  test('a wrong current password is refused', async () => {
    const member = await createUserWithPassword(server.context);
    const response = await updateAccount(member, 'password', {
      currentPassword: 'wrong',
      newPassword: 'a new password',
    });
    expect(response.json()).toMatchObject({ code: 'wrongPassword' });
  });

  test('only the device that changed it stays signed in', async () => {
    const member = await createUserWithPassword(server.context);
    const tablet = await signInDevice(member, 'Tablet');
    await updateAccount(member, 'password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'a new password',
    });
    expect([await isSignedIn(member), await isSignedIn(tablet)]).toEqual([true, false]);
  });

  test('a Hangul password matches whether composed or decomposed', async () => {
    const member = await createUserWithPassword(server.context);
    const newPassword = '우리집강아지이름은보리';
    await updateAccount(member, 'password', { currentPassword: TEST_PASSWORD, newPassword });
    const body = { email: member.email, password: newPassword.normalize('NFD') };
    expect((await server.request('POST', '/api/session', { body })).statusCode).toBe(200);
  });
});

describe('marketing consents', () => {
  test('repeating a consent keeps its date', async () => {
    const member = await createUser(server.context);
    const grantedAt = server.clock.now().toISOString();
    await updateAccount(member, 'marketing-consents', { marketing: true, nightMarketing: false });
    server.clock.advance(DAY_MS);
    await updateAccount(member, 'marketing-consents', { marketing: true, nightMarketing: false });
    expect((await getJson('/api/account', member)).consents).toEqual([{ kind: 'marketing', grantedAt }]);
  });

  test('a withdrawal ends the consent and keeps its history', async () => {
    const member = await createUser(server.context);
    await updateAccount(member, 'marketing-consents', { marketing: true, nightMarketing: false });
    await updateAccount(member, 'marketing-consents', { marketing: false, nightMarketing: false });
    const history = await server.db
      .selectFrom('consents')
      .selectAll()
      .where('userId', '=', member.id)
      .execute();
    expect((await getJson('/api/account', member)).consents).toEqual([]);
    expect(history).toMatchObject([{ kind: 'marketing', withdrawnAt: server.clock.now() }]);
  });
});

describe('devices', () => {
  test('the list pages from the newest and marks the current device', async () => {
    const member = await createUser(server.context);
    await signInDevice(member, 'Tablet');
    const firstPage = await getJson('/api/sessions', member, { limit: 1 });
    const secondPage = await getJson('/api/sessions', member, { cursor: firstPage.nextCursor });
    expect(firstPage.items).toMatchObject([{ deviceName: 'Tablet', isCurrent: false }]);
    expect(secondPage).toMatchObject({ items: [{ isCurrent: true }], nextCursor: null });
  });

  test('a member signs one device out', async () => {
    const member = await createUser(server.context);
    const tablet = await signInDevice(member, 'Tablet');
    const [tabletSession] = (await getJson('/api/sessions', tablet)).items;
    await server.request('DELETE', `/api/sessions/${tabletSession.id}`, { as: member });
    expect([await isSignedIn(member), await isSignedIn(tablet)]).toEqual([true, false]);
  });

  test('a member signs every other device out', async () => {
    const member = await createUser(server.context);
    const devices = [member, await signInDevice(member, 'Tablet'), await signInDevice(member, 'Laptop')];
    await server.request('DELETE', '/api/sessions', { as: member });
    expect(await Promise.all(devices.map(isSignedIn))).toEqual([true, false, false]);
  });

  test("another member's session cannot be revoked", async () => {
    const member = await createUser(server.context);
    const [session] = (await getJson('/api/sessions', member)).items;
    await server.request('DELETE', `/api/sessions/${session.id}`, { as: await createUser(server.context) });
    expect(await isSignedIn(member)).toBe(true);
  });
});
