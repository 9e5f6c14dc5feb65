import { MINUTE_MS } from '@mall/core/time/durations';
import { auditBooks } from '@mall/server/features/after-sales/audit/audit-books';
import { sortBy, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createProduct } from '../fixtures/catalog.ts';
import { createCoupon } from '../fixtures/coupons.ts';
import { createCheckoutClient } from '../testing/checkout-client.ts';
import { startCluster } from './cluster.ts';
import { faults } from './faults.ts';
import { startTraffic } from './traffic.ts';
import { CHAT_TEXTS, VISIT_KINDS } from './visit.ts';

const KILL_COUNT = 20;
const INITIAL_STOCK = 100_000;

const cluster = await startCluster(2);
afterAll(cluster.close);

const { observer } = cluster;
const { context, db } = observer;
const product = await createProduct(context, { stock: INITIAL_STOCK, salePrice: 24_990 });
await createCoupon(context, { kind: 'percent', value: 7 });

const traffic = startTraffic(
  cluster,
  VISIT_KINDS.map((kind, index) => ({ kind, productId: product.id, qty: index + 1 })),
);
const listPaidVisits = () => traffic.visits.filter(({ kind }) => kind !== 'decline');

/** Every fault at least twice, in the order that TEST_SEED gives. */
async function injectFaults() {
  const names = Object.keys(faults);
  const permutations = await fc.sample(fc.shuffledSubarray(names, { minLength: names.length }), KILL_COUNT);
  for (const name of permutations.flat().slice(0, KILL_COUNT)) {
    await faults[name](cluster, traffic);
    await cluster.addProcess();
  }
  traffic.stop();
}

/** Does now what the servers would do within minutes: takes over the jobs of dead processes, and looks up open payments. */
async function fastForwardRecovery() {
  await sql`update pgboss.job set heartbeat_on = heartbeat_on - interval '1 minute'`.execute(db);
  await sql`update pgboss.queue set monitor_on = null, monitor_claim_on = null`.execute(db);
  await context.boss.supervise();
  observer.clock.advance(5 * MINUTE_MS);
  await observer.runDueJobs();
}

beforeAll(async () => {
  await Promise.all([injectFaults(), traffic.finished]);
  const exitCodes = await Promise.all(cluster.processes.map(({ sendSignal }) => sendSignal('SIGTERM')));
  cluster.crashCodes.push(...exitCodes.filter((exitCode) => exitCode !== 0));
  await fastForwardRecovery();
});

test('no server crashes by itself', () => {
  expect(cluster.crashCodes).toEqual([]);
});

test('only an upload to the failed media directory gets a 500', () => {
  expect([...traffic.internalErrorPaths]).toEqual(['/api/photos']);
});

test('every acknowledged order exists once', async () => {
  const orders = await db.selectFrom('orders').select(['id', 'userId']).execute();

  const expectedOrders = traffic.visits.map(({ attempt, member }) => ({
    id: attempt.orderId,
    userId: member.id,
  }));
  expect(sortBy(orders, ['id'])).toEqual(sortBy(expectedOrders, ['id']));
});

test('every acknowledged message exists once, in order', async () => {
  const messages = await db
    .selectFrom('chatMessages')
    .select(['senderId', 'text'])
    .orderBy('sequence')
    .execute();

  const messagesBySender = Map.groupBy(messages, ({ senderId }) => senderId);
  for (const { member } of traffic.visits)
    expect(messagesBySender.get(member.id).map(({ text }) => text)).toEqual(CHAT_TEXTS);
});

test('every acknowledged photo can be downloaded', async () => {
  for (const { member, photoId } of traffic.visits)
    expect((await observer.request('GET', `/api/photos/${photoId}`, { as: member })).statusCode).toBe(200);
});

test('the gateway charged each paid order once and refunded each cancelled order once', async () => {
  const expectedCharges = listPaidVisits().map(({ kind, attempt, totalWon }) => ({
    attemptId: attempt.id,
    amountWon: totalWon,
    refundedWon: kind === 'cancel' ? totalWon : 0,
  }));

  expect(sortBy(await observer.gateway.listCharges(), ['attemptId'])).toEqual(
    sortBy(expectedCharges, ['attemptId']),
  );
});

test("the ledger matches the gateway's own record to the won", async () => {
  const { rows } = await sql`
    select attempt_id,
      sum(amount_won) filter (where kind = 'charge') as amount_won,
      coalesce(sum(amount_won) filter (where kind = 'refund'), 0) as refunded_won
    from ledger_entries group by attempt_id`.execute(db);

  expect(sortBy(rows, ['attemptId'])).toEqual(sortBy(await observer.gateway.listCharges(), ['attemptId']));
});

test('the stock fell by exactly the units that shoppers kept', async () => {
  const keptQty = sumBy(listPaidVisits(), ({ kind, qty }) => (kind === 'cancel' ? 0 : qty));

  expect(await createCheckoutClient(observer).getStock(product.id)).toBe(INITIAL_STOCK - keptQty);
});

test("every paid order's mail and every gift's SMS was sent", () => {
  const expectedRecipients = listPaidVisits().flatMap(({ member, gift }) =>
    gift ? [member.email, gift.recipientPhone] : [member.email],
  );

  expect([...cluster.recipients].toSorted()).toEqual(expectedRecipients.toSorted());
});

test('no job is left unfinished', async () => {
  const { rows } = await sql`
    select name, state from pgboss.job
    where state <> 'completed' and name = any(${observer.jobs.map(({ name }) => name)})`.execute(db);

  expect(rows).toEqual([]);
});

test('the books audit passes', async () => {
  expect(await auditBooks(context)).toEqual([]);
});
