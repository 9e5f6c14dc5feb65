import { addDuration, DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import {
  buildDepositReport,
  createTransferOrder,
  makeDeposit,
} from '@mall/dev-server/fixtures/bank-transfers';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { accountRangeSchema } from '../../platform/account-ranges.ts';
import { syncAccountPool } from './account-pool.ts';
import { getTransfer } from './read-transfers.ts';

const server = await startTestServer();
const { context, request, clock, db } = server;
const checkout = createCheckoutClient(server);
afterAll(server.close);

type Purchase = Awaited<ReturnType<typeof checkout.arrangePurchase>>;

function placeTransfer({ member, product }: Purchase, qty = 1) {
  return createTransferOrder(context, member, [{ productId: product.id, qty }]);
}

async function getHoldHours(purchase: Purchase): Promise<number> {
  const { dueAt } = await getTransfer(context, (await placeTransfer(purchase)).attemptId);
  return (dueAt.getTime() - clock.now().getTime()) / HOUR_MS;
}

describe('holds', () => {
  test('an unpaid transfer holds stock for 24 hours and is then cancelled', async () => {
    const purchase = await checkout.arrangePurchase();
    await placeTransfer(purchase);
    clock.advance(DAY_MS - 1);
    await server.runDueJobs();
    expect(await checkout.getStock(purchase.product.id)).toBe(99);
    clock.advance(1);
    await server.runDueJobs();
    expect(await checkout.getStock(purchase.product.id)).toBe(100);
    expect(await checkout.listOrders(purchase.member)).toMatchObject([{ status: 'cancelled' }]);
  });

  test.each([
    { startsInMinutes: -60, holdHours: 24 },
    { startsInMinutes: -59, holdHours: 1 },
    { startsInMinutes: 1440, holdHours: 1 },
    { startsInMinutes: 1441, holdHours: 24 },
  ])(
    'a broadcast in $startsInMinutes minutes gives a hold of $holdHours h',
    async ({ startsInMinutes, holdHours }) => {
      const purchase = await checkout.arrangePurchase();
      await createBroadcast(context, { productIds: [purchase.product.id], startsInMinutes });
      expect(await getHoldHours(purchase)).toBe(holdHours);
    },
  );

  test.each([
    { status: 'live', startsInHours: -1, holdHours: 1 },
    { status: 'scheduled', startsInHours: 24, holdHours: 1 },
    { status: 'scheduled', startsInHours: 25, holdHours: 24 },
    { status: 'ended', startsInHours: -1, holdHours: 24 },
  ] as const)(
    'a $status stream in $startsInHours h gives a hold of $holdHours h',
    async ({ status, startsInHours, holdHours }) => {
      const purchase = await checkout.arrangePurchase();
      const stream = await db
        .insertInto('liveStreams')
        .values({
          title: '라이브',
          hostName: '쇼호스트',
          status,
          startsAt: addDuration(clock.now(), startsInHours * HOUR_MS),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('liveStreamProducts')
        .values({ liveStreamId: stream.id, productId: purchase.product.id, position: 0 })
        .execute();
      expect(await getHoldHours(purchase)).toBe(holdHours);
    },
  );

  test('only the buyer who has not paid is reminded, once', async () => {
    const [unpaid, paid] = [await checkout.arrangePurchase(), await checkout.arrangePurchase()];
    await placeTransfer(unpaid);
    await makeDeposit(context, (await placeTransfer(paid)).id);
    clock.advance(21 * HOUR_MS);
    await server.runDueJobs();
    await server.runDueJobs();
    const smsCounts = [unpaid, paid].map(
      ({ member }) => server.outbox.messages.filter(({ to }) => to === member.phone).length,
    );
    expect(smsCounts).toEqual([1, 0]);
  });
});

describe('limits', () => {
  test('of 5 concurrent transfers by one member, 3 open', async () => {
    const { member, input } = await checkout.arrangePurchase();
    const responses = await Promise.all(
      range(5).map(() => checkout.sendOrder(member, { ...input, paymentMethod: 'bankTransfer' })),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 409, 409]);
  });

  test('a member has at most 5 unpaid units of a product on air, across orders', async () => {
    const purchase = await checkout.arrangePurchase();
    await createBroadcast(context, { productIds: [purchase.product.id], startsInMinutes: 0 });
    await placeTransfer(purchase, 3);
    await placeTransfer(purchase, 2);
    await expect(placeTransfer(purchase)).rejects.toMatchObject({ code: 'tooManyUnpaidUnits' });
  });

  test('a member abandons at most 10 transfers a day', async () => {
    const purchase = await checkout.arrangePurchase();
    for (let index = 0; index < 10; index += 1) {
      const { attemptId } = await placeTransfer(purchase);
      await checkout.confirmAttempt(purchase.member, { id: attemptId }, null);
    }
    await expect(placeTransfer(purchase)).rejects.toMatchObject({ code: 'tooManyUnpaidTransfers' });
  });
});

describe('account pool', () => {
  async function setAccountPool(numbers: string) {
    context.settings.BANK_ACCOUNT_NUMBERS = [accountRangeSchema.parse(numbers)];
    await syncAccountPool(context);
  }

  test('concurrent orders get different numbers', async () => {
    await setAccountPool('0100-000-001..0100-000-003');
    const purchases = await Promise.all(range(3).map(() => checkout.arrangePurchase()));
    const orders = await Promise.all(purchases.map((purchase) => placeTransfer(purchase)));
    const reports = await Promise.all(orders.map(({ id }) => buildDepositReport(context, id)));
    expect(reports.map(({ accountNumber }) => accountNumber).sort()).toEqual([
      '0100000001',
      '0100000002',
      '0100000003',
    ]);
  });

  test('an empty pool refuses the order and holds no stock', async () => {
    await setAccountPool('0200000001');
    await placeTransfer(await checkout.arrangePurchase());
    const purchase = await checkout.arrangePurchase();
    await expect(placeTransfer(purchase)).rejects.toMatchObject({ code: 'accountPoolEmpty' });
    expect(await checkout.getStock(purchase.product.id)).toBe(100);
  });

  test('a number is reused 30 days after its deadline', async () => {
    await setAccountPool('0300000001');
    const purchase = await checkout.arrangePurchase();
    await makeDeposit(context, (await placeTransfer(purchase)).id);
    clock.advance(31 * DAY_MS - 1);
    await expect(placeTransfer(purchase)).rejects.toMatchObject({ code: 'accountPoolEmpty' });
    clock.advance(1);
    expect(await makeDeposit(context, (await placeTransfer(purchase)).id)).toBe('matched');
  });

  test('an old deposit to a reused number does not pay the new order', async () => {
    await setAccountPool('0400000001');
    const purchase = await checkout.arrangePurchase();
    const oldReport = await buildDepositReport(context, (await placeTransfer(purchase)).id);
    clock.advance(31 * DAY_MS);
    await server.runDueJobs();
    expect(await makeDeposit(context, (await placeTransfer(purchase)).id, oldReport)).toBe('late');
  });

  test('staff are warned once the pool is low', async () => {
    await setAccountPool('0500000001');
    const staff = await createUser(context, { role: 'consultant' });
    const getCounts = () => request('GET', '/api/staff/queue-counts', { as: staff });
    expect((await getCounts()).json()).toMatchObject({ counts: { accountPool: 0 } });
    await placeTransfer(await checkout.arrangePurchase());
    expect((await getCounts()).json()).toMatchObject({ counts: { accountPool: 1 } });
  });

  test.each(['1234', '0100000009..0100000001', '10000000..19999999', 'abcdefgh'])(
    'the range %s is invalid',
    (text) => {
      expect(accountRangeSchema.safeParse(text).success).toBe(false);
    },
  );
});
