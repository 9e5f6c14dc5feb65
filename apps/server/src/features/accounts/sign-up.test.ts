import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mall/core/time/durations';
import {
  generatePhone,
  readVerificationCode,
  TEST_PASSWORD,
  verifyPhone,
} from '@mall/dev-server/fixtures/accounts';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
await createCoupon(server.context, { source: 'welcome', validDays: 30 });

const REQUIRED_CONSENTS = {
  age14: true,
  terms: true,
  privacy: true,
  marketing: false,
  nightMarketing: false,
};

function requestCode(phone) {
  return server.request('POST', '/api/phone-verifications', { body: { phone } });
}

async function startVerification(phone = generatePhone()) {
  const { verificationId } = (await requestCode(phone)).json();
  const code = readVerificationCode(server.outbox, phone);
  return { verificationId, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function confirmCode(verificationId, code) {
  const response = await server.request('POST', '/api/phone-verifications/confirm', {
    body: { verificationId, code },
  });
  return response.json();
}

async function signUp(verificationId, overrides = {}) {
  const details = { name: '김온샵', email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  const body = { verificationId, ...details, consents: REQUIRED_CONSENTS, ...overrides };
  return (await server.request('POST', '/api/accounts', { body })).json();
}

async function signUpWithPhone(phone, overrides) {
  return signUp(await verifyPhone(server, phone), overrides);
}

async function getAccount(session) {
  return (await server.request('GET', '/api/account', { as: session })).json();
}

describe('verification codes', () => {
  test('a code works until just before its fifth minute', async () => {
    const { verificationId, code } = await startVerification();
    server.clock.advance(5 * MINUTE_MS - 1);
    expect(await confirmCode(verificationId, code)).toMatchObject({ hasAccount: false });
  });

  test('a code expires after five minutes', async () => {
    const { verificationId, code } = await startVerification();
    server.clock.advance(5 * MINUTE_MS);
    expect(await confirmCode(verificationId, code)).toMatchObject({ code: 'codeExpired' });
  });

  test('a wrong code reports the attempts left', async () => {
    const { verificationId, wrongCode } = await startVerification();
    expect(await confirmCode(verificationId, wrongCode)).toMatchObject({
      code: 'wrongCode',
      details: { remainingAttempts: 4 },
    });
  });

  test('five concurrent wrong codes use up the attempts', async () => {
    const { verificationId, code, wrongCode } = await startVerification();
    await Promise.all(range(5).map(() => confirmCode(verificationId, wrongCode)));
    expect(await confirmCode(verificationId, code)).toMatchObject({ code: 'codeExpired' });
  });

  test('the code is not stored', async () => {
    const { verificationId, code } = await startVerification();
    const row = await server.db
      .selectFrom('phoneVerifications')
      .selectAll()
      .where('id', '=', verificationId)
      .executeTakeFirst();
    expect(row.codeHash).not.toContain(code);
  });

  test('only a confirmed code tells that a number has an account', async () => {
    const { phone } = await createUser(server.context);
    const sentCode = (await requestCode(phone)).json();
    expect(Object.keys(sentCode)).toEqual(['verificationId', 'expiresAt']);

    const code = readVerificationCode(server.outbox, phone);
    expect(await confirmCode(sentCode.verificationId, code)).toEqual({ phone, hasAccount: true });
  });

  test('the limit on texts applies per number, not per address', async () => {
    const phone = generatePhone();
    await Promise.all(range(5).map(() => requestCode(phone)));
    expect((await requestCode(phone)).statusCode).toBe(429);
    expect((await requestCode(generatePhone())).statusCode).toBe(200);
  });

  test('a failure of the SMS provider is reported', async () => {
    vi.spyOn(server.context.sms, 'send').mockRejectedValueOnce(new Error('Provider unavailable'));
    vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();
    expect((await requestCode(generatePhone())).json()).toMatchObject({ code: 'smsUnavailable' });
  });

  test('an expired verification is purged with its number', async () => {
    await startVerification();
    server.clock.advance(30 * MINUTE_MS);
    await server.runDueJobs();
    expect(await server.db.selectFrom('phoneVerifications').selectAll().execute()).toEqual([]);
  });
});

describe('signing up', () => {
  test('the email and number are stored normalised', async () => {
    const { verificationId } = (await requestCode('+82 10-1234-5678')).json();
    await confirmCode(verificationId, readVerificationCode(server.outbox, '01012345678'));
    const session = await signUp(verificationId, { email: 'Kim@Example.com ' });
    expect(await getAccount(session)).toMatchObject({ email: 'kim@example.com', phone: '01012345678' });
  });

  test('the password is stored as an Argon2id hash', async () => {
    const { user } = await signUpWithPhone(generatePhone());
    const row = await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('each given consent is recorded with its time', async () => {
    const session = await signUpWithPhone(generatePhone(), {
      consents: { ...REQUIRED_CONSENTS, marketing: true },
    });
    const grantedAt = server.clock.now().toISOString();
    expect((await getAccount(session)).consents).toEqual(
      ['age14', 'terms', 'privacy', 'marketing'].map((kind) => ({ kind, grantedAt })),
    );
  });

  test.each([
    ['consents.age14', { consents: { ...REQUIRED_CONSENTS, age14: false } }],
    ['consents.terms', { consents: { ...REQUIRED_CONSENTS, terms: false } }],
    ['consents.privacy', { consents: { ...REQUIRED_CONSENTS, privacy: false } }],
    ['consents.nightMarketing', { consents: { ...REQUIRED_CONSENTS, nightMarketing: true } }],
    ['password', { password: '1234567' }],
    ['name', { name: ' ' }],
  ])('an invalid %s is named', async (path, overrides) => {
    expect(await signUpWithPhone(generatePhone(), overrides)).toMatchObject({ fieldErrors: [{ path }] });
  });

  test('an unconfirmed verification is refused', async () => {
    const { verificationId } = await startVerification();
    expect(await signUp(verificationId)).toMatchObject({ code: 'verificationExpired' });
  });

  test('a confirmed verification expires after 30 minutes', async () => {
    const verificationId = await verifyPhone(server, generatePhone());
    server.clock.advance(30 * MINUTE_MS);
    expect(await signUp(verificationId)).toMatchObject({ code: 'verificationExpired' });
  });

  test('a taken email can be corrected without verifying again', async () => {
    const { email } = await createUser(server.context);
    const verificationId = await verifyPhone(server, generatePhone());
    expect(await signUp(verificationId, { email })).toMatchObject({ code: 'emailTaken' });
    expect(await signUp(verificationId)).toMatchObject({ welcomeCouponCount: 1 });
  });

  test('concurrent sign-ups with one number create one account', async () => {
    const phone = generatePhone();
    const verificationIds = [await verifyPhone(server, phone), await verifyPhone(server, phone)];
    const results = await Promise.all(verificationIds.map((id) => signUp(id)));
    expect(results.map((result) => result.code).sort()).toEqual(['phoneTaken', undefined]);
  });
});

describe('welcome coupons', () => {
  test('a new number gets them', async () => {
    const session = await signUpWithPhone(generatePhone());
    const wallet = await server.request('GET', '/api/coupon-wallet', { as: session });
    expect(wallet.json().items).toMatchObject([{ status: 'available', coupon: { source: 'welcome' } }]);
  });

  test('a number gets none again after its account moved to another number', async () => {
    const phone = generatePhone();
    const session = await signUpWithPhone(phone);
    const verificationId = await verifyPhone(server, generatePhone());
    await server.request('PUT', '/api/account/phone', { as: session, body: { verificationId } });
    expect(await signUpWithPhone(phone)).toMatchObject({ welcomeCouponCount: 0 });
  });

  test('a number gets none again after its account was anonymised', async () => {
    const phone = generatePhone();
    const { user } = await signUpWithPhone(phone);
    await server.db
      .updateTable('users')
      .set({ phone: null, email: null })
      .where('id', '=', user.id)
      .execute();
    expect(await signUpWithPhone(phone)).toMatchObject({ welcomeCouponCount: 0 });
  });
});
