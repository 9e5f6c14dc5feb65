import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import { getKstMonthStart } from '@mall/core/time/kst';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { NOTIFICATION_BATCH_SIZE } from '../notifications/notify.ts';
import { reviewMembersJob } from './review-members.ts';

const server = await startTestServer();
afterAll(server.close);

for (const level of ['welcome', 'silver', 'gold', 'vip']) {
  await createCoupon(server.context, { name: level, source: 'monthly', levelRequired: level, validTo: null });
}

// Each test has a month of its own, because a month is reviewed only once.
let reviewAt;
beforeEach(() => {
  reviewAt = getKstMonthStart(server.clock.now(), 1);
});

async function recordLedgerEntry(attemptId, kind, amountWon, createdAt = server.clock.now()) {
  await server.db
    .insertInto('ledgerEntries')
    .values({ causeKey: randomUUID(), attemptId, kind, amountWon, createdAt })
    .execute();
}

/** Returns the id of the payment attempt. */
async function recordPayment(member, amountWon, paidAt = server.clock.now()) {
  const id = randomUUID();
  await server.db
    .insertInto('paymentAttempts')
    .values({
      id,
      orderId: randomUUID(),
      userId: member.id,
      method: 'card',
      status: 'paid',
      amountWon,
      createdAt: paidAt,
      expiresAt: paidAt,
    })
    .execute();
  await recordLedgerEntry(id, 'charge', amountWon, paidAt);
  return id;
}

function runReview(at = reviewAt) {
  server.clock.set(at);
  return reviewMembersJob.run(server.context);
}

async function getJson(url, member) {
  return (await server.request('GET', url, { as: member })).json();
}

async function getLevel(member) {
  return (await getJson('/api/session', member)).user.level;
}

async function listCouponNames(member) {
  return (await getJson('/api/coupon-wallet', member)).items.map(({ coupon }) => coupon.name);
}

describe('the monthly level', () => {
  test.each([
    [199_999, 'welcome'],
    [200_000, 'silver'],
    [499_999, 'silver'],
    [500_000, 'gold'],
    [999_999, 'gold'],
    [1_000_000, 'vip'],
  ])('%i won gives the %s level and its coupon', async (amountWon, expectedLevel) => {
    const member = await createUser(server.context);
    await recordPayment(member, amountWon);
    await runReview();
    expect(await getLevel(member)).toBe(expectedLevel);
    expect(await listCouponNames(member)).toEqual([expectedLevel]);
  });

  test.each([
    ['just before the six months', -6, -1, 'welcome'],
    ['at their start', -6, 0, 'silver'],
    ['just before the 1st', 0, -1, 'silver'],
    ['at 00:00 on the 1st', 0, 0, 'welcome'],
  ])('a payment %s', async (_description, monthOffset, offsetMs, expectedLevel) => {
    const member = await createUser(server.context);
    await recordPayment(member, 200_000, addDuration(getKstMonthStart(reviewAt, monthOffset), offsetMs));
    await runReview();
    expect(await getLevel(member)).toBe(expectedLevel);
  });

  test('a refund is subtracted', async () => {
    const member = await createUser(server.context);
    await recordLedgerEntry(await recordPayment(member, 500_000), 'refund', 1);
    await runReview();
    expect(await getLevel(member)).toBe('silver');
  });

  test('a refund of a payment before the six months is not subtracted', async () => {
    const member = await createUser(server.context);
    await recordPayment(member, 200_000);
    await recordLedgerEntry(
      await recordPayment(member, 90_000, getKstMonthStart(reviewAt, -7)),
      'refund',
      90_000,
    );
    await runReview();
    expect(await getLevel(member)).toBe('silver');
  });

  test('a second deposit for one order is not counted', async () => {
    const member = await createUser(server.context);
    await recordLedgerEntry(await recordPayment(member, 100_000), 'deposit', 100_000);
    await runReview();
    expect(await getLevel(member)).toBe('welcome');
  });

  test('a level falls at 00:00 on the 1st and no earlier', async () => {
    const member = await createUser(server.context, { level: 'gold' });
    await runReview(addDuration(reviewAt, -1));
    expect(await getLevel(member)).toBe('gold');
    await runReview();
    expect(await getLevel(member)).toBe('welcome');
  });
});

describe('the monthly coupons', () => {
  test('they are issued once after downtime, however often the job runs', async () => {
    const member = await createUser(server.context);
    const restartedAt = addDuration(reviewAt, 2 * DAY_MS);
    await Promise.all([runReview(restartedAt), runReview(restartedAt)]);
    await runReview(restartedAt);
    expect(await listCouponNames(member)).toEqual(['welcome']);
  });

  test.each(['createdAt', 'deletionRequestedAt'])('a member with %s on the 1st gets none', async (column) => {
    const member = await createUser(server.context, { [column]: reviewAt });
    await runReview();
    expect(await listCouponNames(member)).toEqual([]);
  });

  test('a member with the marketing consent is notified in the morning', async () => {
    const member = await createUser(server.context);
    const body = { marketing: true, nightMarketing: false };
    await server.request('PUT', '/api/account/marketing-consents', { as: member, body });
    await runReview();
    server.clock.advance(8 * HOUR_MS);
    await server.runDueJobs();
    const notices = await server.db
      .selectFrom('notifications')
      .select('message')
      .where('userId', '=', member.id)
      .execute();
    expect(notices).toEqual([{ message: 'monthlyCouponsIssued' }]);
  });

  test('members of every id range get them', async () => {
    const members = range(16).map((digit) => ({
      id: `${digit.toString(16)}${randomUUID().slice(1)}`,
      name: 'Range member',
      createdAt: server.clock.now(),
    }));
    await server.db.insertInto('users').values(members).execute();
    await runReview();
    const copies = await server.db
      .selectFrom('userCoupons')
      .select('userId')
      .where(
        'userId',
        'in',
        members.map(({ id }) => id),
      )
      .orderBy('userId')
      .execute();
    expect(copies).toEqual(members.map(({ id }) => ({ userId: id })));
  });

  test('a review that fails in its second batch resumes and reaches everyone once', async () => {
    const name = 'Batch member';
    const lastId = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
    const firstBatchIds = range(NOTIFICATION_BATCH_SIZE).map(() => `e${randomUUID().slice(1)}`);
    const members = [...firstBatchIds, lastId].map((id) => ({
      id,
      name,
      createdAt: server.clock.now(),
    }));
    await server.db.insertInto('users').values(members).execute();

    await sql`alter table user_coupons add constraint injected_failure check (user_id <> ${sql.lit(lastId)})`.execute(
      server.db,
    );
    await expect(runReview()).rejects.toThrow('injected_failure');
    await sql`alter table user_coupons drop constraint injected_failure`.execute(server.db);
    await runReview();

    const copies = await server.db
      .selectFrom('userCoupons')
      .innerJoin('users', 'users.id', 'userId')
      .select('userId')
      .where('name', '=', name)
      .execute();
    expect(copies.map(({ userId }) => userId).sort()).toEqual(members.map(({ id }) => id).sort());
  });
});

describe('the membership screen', () => {
  test('a paid order counts towards the next review at once', async () => {
    const member = await createUser(server.context);
    const product = await createProduct(server.context, { listPrice: 320_000, salePrice: 320_000 });
    await createOrder(server.context, member, [{ productId: product.id }]);
    expect(await getJson('/api/membership', member)).toMatchObject({
      level: 'welcome',
      period: { endsAt: reviewAt.toISOString() },
      paidWon: 320_000,
      expectedLevel: 'silver',
      nextGoal: { level: 'gold', remainingWon: 180_000 },
    });
  });

  test("a guest sees each level's minimum and coupons", async () => {
    expect(await getJson('/api/membership/levels')).toMatchObject([
      { level: 'welcome', minimumWon: 0, monthlyCoupons: [{ name: 'welcome' }] },
      { level: 'silver', minimumWon: 200_000, monthlyCoupons: [{ name: 'silver' }] },
      { level: 'gold', minimumWon: 500_000, monthlyCoupons: [{ name: 'gold' }] },
      { level: 'vip', minimumWon: 1_000_000, monthlyCoupons: [{ name: 'vip' }] },
    ]);
  });
});
