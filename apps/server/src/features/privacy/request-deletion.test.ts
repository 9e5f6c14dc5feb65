import {
  createUserWithPassword,
  generatePhone,
  TEST_PASSWORD,
  verifyPhone,
} from '@mall/dev-server/fixtures/accounts';
import { createTransferOrder, makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createClaim } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { requestDeletion } from '@mall/dev-server/fixtures/privacy';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { moveShipments } from '../orders/move-shipments.ts';
import { anonymizeMembersJob } from './anonymize-members.ts';

const server = await startTestServer();
const { context, db, request } = server;
afterAll(server.close);

const lines = [{ productId: (await createProduct(context)).id }];

async function isAnonymizedByNextRun(member) {
  await anonymizeMembersJob.run(context);
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return user.email === null;
}

async function signUp(phone) {
  const body = {
    verificationId: await verifyPhone(server, phone),
    name: '김온샵',
    email: 'returning@example.com',
    password: TEST_PASSWORD,
    consents: { age14: true, terms: true, privacy: true, marketing: false, nightMarketing: false },
  };
  return (await request('POST', '/api/accounts', { body })).json();
}

function listCoupons(user) {
  return db.selectFrom('userCoupons').select('id').where('userId', '=', user.id).execute();
}

test('a request ends sessions and sign-ins at once', async () => {
  const member = await createUserWithPassword(context);
  expect((await requestDeletion(server, member)).statusCode).toBe(204);

  expect((await request('GET', '/api/account', { as: member })).statusCode).toBe(401);
  const signIn = await request('POST', '/api/session', {
    body: { email: member.email, password: TEST_PASSWORD },
  });
  expect(signIn.json().code).toBe('accountBeingDeleted');
});

test('a wrong password deletes nothing', async () => {
  const member = await createUserWithPassword(context);
  expect((await requestDeletion(server, member, 'wrong password')).json().code).toBe('wrongPassword');
  expect(await isAnonymizedByNextRun(member)).toBe(false);
});

test('the last merchandiser is refused', async () => {
  const merchandiser = await createUserWithPassword(context, { role: 'merchandiser' });
  expect((await requestDeletion(server, merchandiser)).json().code).toBe('lastMerchandiser');
});

test('anonymisation waits until an order is delivered', async () => {
  const member = await createUserWithPassword(context);
  const order = await createOrder(context, member, lines, { status: 'shipped' });
  await requestDeletion(server, member);
  expect(await isAnonymizedByNextRun(member)).toBe(false);

  await runTransaction(context, (tx) => moveShipments(tx, order.id, 'deliver'));
  expect(await isAnonymizedByNextRun(member)).toBe(true);
});

test('anonymisation waits until a refund is sent', async () => {
  const member = await createUserWithPassword(context);
  await createClaim(context, await createOrder(context, member, lines));
  await requestDeletion(server, member);
  expect(await isAnonymizedByNextRun(member)).toBe(false);

  await server.runQueuedJobs();
  expect(await isAnonymizedByNextRun(member)).toBe(true);
});

test('anonymisation waits for an open return', async () => {
  const member = await createUserWithPassword(context);
  await createClaim(context, await createOrder(context, member, lines, { status: 'delivered' }), {
    kind: 'return',
  });
  await requestDeletion(server, member);
  expect(await isAnonymizedByNextRun(member)).toBe(false);
});

test('anonymisation waits for a duplicate deposit to be returned', async () => {
  const member = await createUserWithPassword(context);
  const order = await createTransferOrder(context, member, lines);
  await makeDeposit(context, order.id);
  await makeDeposit(context, order.id);
  for (const event of ['prepare', 'ship', 'deliver'] as const) {
    await runTransaction(context, (tx) => moveShipments(tx, order.id, event));
  }
  await requestDeletion(server, member);
  expect(await isAnonymizedByNextRun(member)).toBe(false);
});

test('the same number can sign up again, without welcome coupons', async () => {
  await createCoupon(context, { source: 'welcome', validDays: 30 });
  const phone = generatePhone();
  const firstSession = await signUp(phone);
  expect(await listCoupons(firstSession.user)).toHaveLength(1);
  await requestDeletion(server, firstSession);
  await anonymizeMembersJob.run(context);

  expect(await listCoupons((await signUp(phone)).user)).toEqual([]);
});
