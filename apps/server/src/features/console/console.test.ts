import { randomUUID } from 'node:crypto';
import { QUEUES_TOPIC, recordOptionsParamsSchema } from '@mall/core/contract/console';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createConsoleFeature } from './feature.ts';
import { announceQueueChange } from './queues.ts';

function createQueue(name, access, rowCount) {
  return {
    name,
    access,
    selectWaiting: ({ db }) =>
      db.selectFrom(sql`generate_series(1, ${rowCount}::integer)`.as('series')).selectAll(),
  };
}

const exampleFeature = {
  routes: [
    (api) =>
      api.post(
        '/staff/examples/:id',
        { config: { access: 'staff' }, schema: { operationId: 'updateExample' } },
        () => ({}),
      ),
  ],
  staffQueues: [createQueue('returns', 'staff', 3), createQueue('shipments', 'merchandiser', 250)],
};

const server = await startTestServer({ features: [createConsoleFeature([exampleFeature]), exampleFeature] });
afterAll(server.close);

const merchandiser = await createUser(server.context, { role: 'merchandiser', name: '박엠디' });
const consultant = await createUser(server.context, { role: 'consultant', name: '이상담' });
const member = await createUser(server.context);

async function fetchJson(url, query = {}) {
  const response = await server.request('GET', url, { as: merchandiser, query });
  expect(response.statusCode).toBe(200);
  return response.json();
}

async function fetchAllPages(url, query = {}) {
  const { items, nextCursor } = await fetchJson(url, { ...query, limit: 1 });
  return nextCursor ? [...items, ...(await fetchAllPages(url, { ...query, cursor: nextCursor }))] : items;
}

test.each([
  ['/api/staff/queue-counts', member],
  ['/api/staff/record-options/products', member],
  ['/api/staff/log', consultant],
  ['/api/staff/log/1', consultant],
])('%s refuses a lower role', async (url, caller) => {
  expect((await server.request('GET', url, { as: caller })).statusCode).toBe(403);
});

describe('queues', () => {
  test('a count stops at 100', async () => {
    expect(await fetchJson('/api/staff/queue-counts')).toEqual({ counts: { returns: 3, shipments: 100 } });
  });

  test('a consultant gets no count of a merchandiser queue', async () => {
    const response = await server.request('GET', '/api/staff/queue-counts', { as: consultant });
    expect(response.json()).toEqual({ counts: { returns: 3 } });
  });

  test('a subscribed console is told of a change', async () => {
    const { subscribe, events } = await connectTestSocket(server.url, consultant);
    await subscribe(QUEUES_TOPIC);
    announceQueueChange(server.context);
    await expect.poll(() => events).toEqual([{ type: 'queuesChanged' }]);
  });

  test('a member cannot subscribe', async () => {
    const { subscribe } = await connectTestSocket(server.url, member);
    expect(await subscribe(QUEUES_TOPIC)).toBe('refused');
  });
});

describe('record options', () => {
  const productsUrl = '/api/staff/record-options/products';
  let draftProduct;

  beforeAll(async () => {
    await createProduct(server.context, { code: 'A-1', title: '청송 햇사과 5kg' });
    await createProduct(server.context, { code: 'A-2', title: '100% 사과즙' });
    draftProduct = await createProduct(server.context, { code: 'B-1', title: '나주 배', status: 'draft' });
  });

  test.each([
    ['', ['A-1', 'A-2', 'B-1']],
    [' 5KG  사과 ', ['A-1']],
    ['b-1', ['B-1']],
    ['%', ['A-2']],
  ])('the search %j finds the products %j', async (search, expectedCodes) => {
    const options = await fetchAllPages(productsUrl, { search });
    expect(options.map((option) => option.description).toSorted()).toEqual(expectedCodes);
  });

  test('ids selects only those records', async () => {
    const { items } = await fetchJson(productsUrl, { ids: `${draftProduct.id},${randomUUID()}` });
    expect(items).toMatchObject([{ id: draftProduct.id, label: '나주 배' }]);
  });

  test('live streams page from the latest, including those that start together', async () => {
    const days = ['2027-01-12', '2027-01-13', '2027-01-12'];
    await server.db
      .insertInto('liveStreams')
      .values(days.map((day) => ({ title: day, hostName: '진행자', startsAt: new Date(day) })))
      .execute();
    const options = await fetchAllPages('/api/staff/record-options/liveStreams');
    expect(options.map((option) => option.label)).toEqual(['2027-01-13', '2027-01-12', '2027-01-12']);
  });

  test.each(recordOptionsParamsSchema.shape.kind.options)(
    'a search of %s can match nothing',
    async (kind) => {
      expect(await fetchJson(`/api/staff/record-options/${kind}`, { search: '없는이름' })).toEqual({
        items: [],
        nextCursor: null,
      });
    },
  );
});

describe('staff log', () => {
  const [targetId, bulkItemId] = [randomUUID(), randomUUID()];

  async function sendAction(instant, caller, id, body) {
    server.clock.set(instant);
    await server.request('POST', `/api/staff/examples/${id}`, { as: caller, body });
  }

  beforeAll(async () => {
    const formerStaff = await createUser(server.context, { role: 'consultant', name: '최퇴사' });
    await sendAction('2027-01-11T23:59:59+09:00', consultant, targetId, { reason: '고객 요청' });
    await sendAction('2027-01-12T00:00:00+09:00', merchandiser, randomUUID(), {
      reason: '일괄 발송',
      items: [{ id: bulkItemId }],
    });
    await sendAction('2027-01-13T00:00:00+09:00', formerStaff, randomUUID(), { reason: '주소 변경' });
    await server.db.updateTable('users').set({ role: 'member' }).where('id', '=', formerStaff.id).execute();
  });

  test.each([
    ['nothing, newest first', {}, ['주소 변경', '일괄 발송', '고객 요청']],
    ['part of a name', { search: '상담' }, ['고객 요청']],
    ['an email in upper case', { search: merchandiser.email.toUpperCase() }, ['일괄 발송']],
    ['the name of former staff', { search: '최퇴사' }, ['주소 변경']],
    ['part of a reason', { search: '발송' }, ['일괄 발송']],
    ['a target id', { search: targetId.toUpperCase() }, ['고객 요청']],
    ['an id inside a bulk action', { search: bulkItemId }, ['일괄 발송']],
    ['one KST day', { from: '2027-01-12', to: '2027-01-12' }, ['일괄 발송']],
    ['another action', { action: 'deleteExample' }, []],
  ])('filters by %s', async (_description, query, expectedReasons) => {
    const entries = await fetchAllPages('/api/staff/log', query);
    expect(entries.map((entry) => entry.reason)).toEqual(expectedReasons);
  });

  test('an entry has its author, target and outcome', async () => {
    const { items } = await fetchJson('/api/staff/log', { search: targetId });
    expect(await fetchJson(`/api/staff/log/${items[0].id}`)).toMatchObject({
      staffName: '이상담',
      action: 'updateExample',
      targetId,
      statusCode: 200,
    });
  });

  test('a reason that fills several pages is listed once for each entry, newest first', async () => {
    const reasons = ['Restock 1', 'Restock 2', 'Restock 3', 'Restock 4', 'Restock 5'];
    for (const reason of reasons)
      await sendAction('2027-01-14T00:00:00+09:00', merchandiser, randomUUID(), { reason });
    const entries = await fetchAllPages('/api/staff/log', { search: 'restock' });
    expect(entries.map((entry) => entry.reason)).toEqual(reasons.toReversed());
  });

  test('an unknown entry is not found', async () => {
    expect((await server.request('GET', '/api/staff/log/999', { as: merchandiser })).statusCode).toBe(404);
  });
});
