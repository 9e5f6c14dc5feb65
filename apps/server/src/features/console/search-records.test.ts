import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

/** More than any table's scan reads for a page of one, so that only a gram index reaches the last record. */
const FILLER_COUNT = 60;

const server = await startTestServer();
const { context, db } = server;
afterAll(server.close);
const merchandiser = await createUser(context, { role: 'merchandiser' });

async function createRecordOfEachKind(name: string, startsAt: Date, person: string) {
  const { id: sellerId } = await createSeller(context, { name, representative: person });
  await createProduct(context, { title: name, sellerId, createdAt: startsAt });
  await createCoupon(context, { name, createdAt: startsAt });
  await db.insertInto('liveStreams').values({ title: name, hostName: person, startsAt }).execute();
  await db
    .insertInto('broadcasts')
    .values({ title: name, channel: 'tv', startsAt, endsAt: addDuration(startsAt, DAY_MS) })
    .execute();
  await db
    .insertInto('staffLogEntries')
    .values({
      staffId: merchandiser.id,
      action: 'releasePhone',
      input: { reason: name },
      statusCode: 200,
      createdAt: startsAt,
    })
    .execute();
}

beforeAll(async () => {
  await createRecordOfEachKind('흑마늘 Gold', new Date('2026-03-05T00:30:00+09:00'), '최유라');
  for (const index of range(FILLER_COUNT)) {
    await createRecordOfEachKind(`감귤 ${index}`, context.clock.now(), '박대표');
  }
});

test.for([
  { path: 'products', search: 'gold 마늘', field: 'title' },
  { path: 'coupons', search: 'gold 마늘', field: 'name' },
  { path: 'sellers', search: '흑', field: 'name' },
  { path: 'sellers', search: '유라', field: 'name' },
  { path: 'live-streams', search: '마늘', field: 'title' },
  { path: 'live-streams', search: '유라', field: 'title' },
  { path: 'log', search: '마늘 gold', field: 'reason' },
  { path: 'record-options/coupons', search: '마늘', field: 'label' },
  { path: 'record-options/sellers', search: '마늘 000-00', field: 'label' },
  { path: 'record-options/broadcasts', search: '마늘 2026-03-05', field: 'label' },
  { path: 'record-options/liveStreams', search: '03-05 00:30', field: 'label' },
])('a search of $path for $search finds a record beyond the scan', async ({ path, search, field }) => {
  const response = await server.request('GET', `/api/staff/${path}`, {
    as: merchandiser,
    query: { search, limit: '1' },
  });
  expect(response.json()).toMatchObject({ items: [{ [field]: '흑마늘 Gold' }], nextCursor: null });
});
