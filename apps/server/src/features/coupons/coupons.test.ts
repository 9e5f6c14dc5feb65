import { randomUUID } from 'node:crypto';
import { userCouponSchema } from '@mall/core/contract/coupons';
import { createPageSchema } from '@mall/core/contract/pagination';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { countLockWaiters } from '@mall/dev-server/testing/count-lock-waiters';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { countBy, range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { advanceVersion } from '../console/advance-version.ts';
import { holdCoupons, releaseCoupons } from './hold-coupons.ts';
import { issueEventCoupon, issueMonthlyCoupons, issueWelcomeCoupons } from './issue-coupons.ts';
import { updateCoupon } from './save-coupon.ts';
import { loadUsableCoupons } from './usable-coupons.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => {
  server.clock.set(TEST_START_TIME);
});
const { context, db } = server;

type Member = Awaited<ReturnType<typeof createUser>>;

/** Returns the error code, or `claimed`. */
async function claimCoupon(member: Member, coupon: { id: string }) {
  const response = await server.request('POST', `/api/coupons/${coupon.id}/claim`, { as: member });
  return response.statusCode === 200 ? 'claimed' : response.json<{ code: string }>().code;
}

async function getWallet(member: Member, query: Record<string, string> = {}) {
  const response = await server.request('GET', '/api/coupon-wallet', { as: member, query });
  return createPageSchema(userCouponSchema).parse(response.json());
}

async function getCounts(member: Member) {
  return (await server.request('GET', '/api/coupon-wallet/counts', { as: member })).json<object>();
}

/** Reads the coupon as checkout does, and returns the step that holds it for a new order. */
async function prepareHold(member: Member, coupon: { id: string }) {
  const usableCoupons = await loadUsableCoupons(context, member, []);
  const hold = {
    userId: member.id,
    orderId: randomUUID(),
    coupons: usableCoupons.filter(({ id }) => id === coupon.id),
  };
  return { orderId: hold.orderId, execute: () => runTransaction(context, (tx) => holdCoupons(tx, hold)) };
}

async function spendCoupon(member: Member, coupon: { id: string }) {
  const hold = await prepareHold(member, coupon);
  await hold.execute();
  return hold.orderId;
}

describe('claiming', () => {
  test('a claimed coupon is available in the wallet', async () => {
    const member = await createUser(context);
    const coupon = await createCoupon(context);
    await claimCoupon(member, coupon);
    expect((await getWallet(member)).items).toMatchObject([
      { status: 'available', validTo: coupon.validTo, coupon: { id: coupon.id } },
    ]);
  });

  test('concurrent claims by one member take one copy of the cap', async () => {
    const member = await createUser(context);
    const coupon = await createCoupon(context, { perUserLimit: 5, totalLimit: 2 });
    const results = await Promise.all(range(8).map(() => claimCoupon(member, coupon)));
    expect(countBy(results, String)).toEqual({ claimed: 1, couponAlreadyClaimed: 7 });
    expect(await claimCoupon(await createUser(context), coupon)).toBe('claimed');
  });

  test('exactly 20 of 100 racing members get a coupon capped at 20', async () => {
    const members = await Promise.all(range(100).map(() => createUser(context)));
    const coupon = await createCoupon(context, { totalLimit: 20 });
    const results = await Promise.all(members.map((member) => claimCoupon(member, coupon)));
    expect(countBy(results, String)).toEqual({ claimed: 20, couponExhausted: 80 });
    expect(
      await db.selectFrom('userCoupons').select('id').where('couponId', '=', coupon.id).execute(),
    ).toHaveLength(20);
  });

  test('a used coupon can be claimed again until perUserLimit', async () => {
    const member = await createUser(context);
    const coupon = await createCoupon(context, { perUserLimit: 2 });
    await spendCoupon(member, coupon);
    expect(await claimCoupon(member, coupon)).toBe('claimed');
    await spendCoupon(member, coupon);
    expect(await claimCoupon(member, coupon)).toBe('couponAlreadyClaimed');
  });

  test('a refusal for level names the level', async () => {
    const coupon = await createCoupon(context, { levelRequired: 'gold' });
    const response = await server.request('POST', `/api/coupons/${coupon.id}/claim`, {
      as: await createUser(context),
    });
    expect(response.json()).toMatchObject({ code: 'couponLevelTooLow', details: { levelRequired: 'gold' } });
  });

  test('an event coupon cannot be claimed by its id', async () => {
    const coupon = await createCoupon(context, { source: 'event' });
    expect(await claimCoupon(await createUser(context), coupon)).toBe('notFound');
  });

  test("a broadcast's coupon can be claimed only while it airs", async () => {
    const product = await createProduct(context);
    const broadcast = await createBroadcast(context, { productIds: [product.id], startsInMinutes: 6 * 60 });
    const coupon = await createCoupon(context, { broadcastId: broadcast.id });

    const results = [];
    for (const time of ['19:59:59', '20:00:00', '21:00:00']) {
      server.clock.set(`2027-01-11T${time}+09:00`);
      results.push(await claimCoupon(await createUser(context), coupon));
    }
    expect(results).toEqual(['couponOutsideValidity', 'claimed', 'couponOutsideValidity']);
  });
});

describe('paying', () => {
  test('a coupon for all products is usable during its postponed broadcast', async () => {
    const product = await createProduct(context);
    const broadcast = await createBroadcast(context, { productIds: [product.id], startsInMinutes: 3 * 60 });
    const coupon = await createCoupon(context, { broadcastId: broadcast.id, validTo: context.clock.now() });

    server.clock.set(broadcast.startsAt);
    const usableCoupons = await loadUsableCoupons(context, await createUser(context), [product.id]);
    expect(usableCoupons.map(({ id }) => id)).toContain(coupon.id);
  });

  test('a hold claims a coupon that the member does not have yet', async () => {
    const member = await createUser(context);
    const usedOrderId = await spendCoupon(member, await createCoupon(context));
    expect((await getWallet(member, { status: 'used' })).items).toMatchObject([{ usedOrderId }]);
  });

  test('only one of two orders gets a held coupon', async () => {
    const member = await createUser(context);
    const coupon = await createHeldCoupon(context, member.id);
    const holds = [await prepareHold(member, coupon), await prepareHold(member, coupon)];
    expect((await Promise.all(holds.map((hold) => hold.execute()))).toSorted()).toEqual([false, true]);
  });

  test('only one of two orders claims an unclaimed coupon', async () => {
    const member = await createUser(context);
    const coupon = await createCoupon(context);
    const holds = [await prepareHold(member, coupon), await prepareHold(member, coupon)];
    expect((await Promise.all(holds.map((hold) => hold.execute()))).toSorted()).toEqual([false, true]);
  });

  test('a released coupon is available again', async () => {
    const member = await createUser(context);
    const orderId = await spendCoupon(member, await createCoupon(context));
    await runTransaction(context, (tx) => releaseCoupons(tx, orderId));
    expect(await getCounts(member)).toEqual({ available: 1, used: 0, expired: 0 });
  });

  test('a coupon released after its expiry is expired', async () => {
    const member = await createUser(context);
    const orderId = await spendCoupon(member, await createCoupon(context, { validDays: 1 }));
    server.clock.set('2027-01-13T00:00:00+09:00');
    await runTransaction(context, (tx) => releaseCoupons(tx, orderId));
    expect(await getCounts(member)).toEqual({ available: 0, used: 0, expired: 1 });
  });
});

describe('issuing', async () => {
  const welcomeCoupon = await createCoupon(context, { source: 'welcome', validTo: null, validDays: 30 });
  const goldCoupon = await createCoupon(context, { source: 'monthly', validTo: null, levelRequired: 'gold' });
  await createCoupon(context, { source: 'monthly', validTo: null, levelRequired: 'silver' });

  function issueMonthly(member: Member) {
    return runTransaction(context, (tx) => issueMonthlyCoupons(tx, [member.id]));
  }

  test('welcome coupons are issued once per member', async () => {
    const member = await createUser(context);
    await Promise.all(
      range(2).map(() => runTransaction(context, (tx) => issueWelcomeCoupons(tx, member.id))),
    );
    expect((await getWallet(member)).items).toMatchObject([{ coupon: { id: welcomeCoupon.id } }]);
  });

  test("a member gets their own level's monthly coupon, until the month's end", async () => {
    const member = await createUser(context, { level: 'gold' });
    await issueMonthly(member);
    expect((await getWallet(member)).items).toMatchObject([
      { coupon: { id: goldCoupon.id }, validTo: new Date('2027-02-01T00:00+09:00') },
    ]);
  });

  test('a change of level does not issue a month twice', async () => {
    const member = await createUser(context, { level: 'silver' });
    await issueMonthly(member);
    await db.updateTable('users').set({ level: 'gold' }).where('id', '=', member.id).execute();
    expect(await issueMonthly(member)).toEqual([]);
  });

  test('the next month issues again', async () => {
    const member = await createUser(context, { level: 'gold' });
    await issueMonthly(member);
    server.clock.set('2027-02-01T00:00:00+09:00');
    await issueMonthly(member);
    expect(await getCounts(member)).toEqual({ available: 1, used: 0, expired: 1 });
  });

  test('an event coupon skips earlier recipients and stops at its cap', async () => {
    const coupon = await createCoupon(context, { source: 'event', totalLimit: 2 });
    const userIds = await Promise.all(range(3).map(async () => (await createUser(context)).id));
    const issue = { couponId: coupon.id, eventId: randomUUID(), userIds };
    await runTransaction(context, (tx) => issueEventCoupon(tx, { ...issue, userIds: userIds.slice(0, 1) }));
    expect(await runTransaction(context, (tx) => issueEventCoupon(tx, issue))).toEqual([userIds[1]]);
  });
});

test('the wallet pages from the newest coupon', async () => {
  const member = await createUser(context);
  for (const name of ['A', 'B', 'C']) await createHeldCoupon(context, member.id, { name });
  const firstPage = await getWallet(member, { limit: '2' });
  const secondPage = await getWallet(member, { limit: '2', cursor: firstPage.nextCursor ?? '' });
  expect([...firstPage.items, ...secondPage.items].map(({ coupon }) => coupon.name)).toEqual(['C', 'B', 'A']);
});

describe('a totalLimit that is being added', () => {
  test.for([
    { name: 'claim', issueCopy: claimCoupon },
    {
      name: 'event copy',
      issueCopy: (member: Member, { id: couponId }: { id: string }) =>
        runTransaction(context, (tx) =>
          issueEventCoupon(tx, { couponId, eventId: randomUUID(), userIds: [member.id] }),
        ),
    },
  ])('counts a concurrent $name', async ({ issueCopy }) => {
    const coupon = await createCoupon(context);
    const member = await createUser(context);
    const { pendingCopy } = await runTransaction(context, async (tx) => {
      await advanceVersion(tx, 'coupons', coupon.id, coupon.version);
      await updateCoupon(tx, coupon.id, { ...coupon, totalLimit: 5 });
      const blockedIssue = issueCopy(member, coupon);
      await expect.poll(() => countLockWaiters(context), { timeout: 10_000 }).toBe(1);
      return { pendingCopy: blockedIssue };
    });
    await pendingCopy;

    const stored = await db
      .selectFrom('coupons')
      .select('claimedCount')
      .where('id', '=', coupon.id)
      .execute();
    expect(stored).toEqual([{ claimedCount: 1 }]);
  });
});
