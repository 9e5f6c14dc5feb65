import { MAX_DELETION_DAYS } from '@mall/core/privacy/retention';
import { DAY_MS } from '@mall/core/time/durations';
import { createUserWithPassword } from '@mall/dev-server/fixtures/accounts';
import { SAMPLE_ADDRESS } from '@mall/dev-server/fixtures/addresses';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createGiftOrder } from '@mall/dev-server/fixtures/gifts';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { requestDeletion } from '@mall/dev-server/fixtures/privacy';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { anonymizeMembersJob } from './anonymize-members.ts';

const GIFT_RECIPIENT = { recipientName: '한선물', recipientPhone: '01055500191' };

const server = await startTestServer();
afterAll(server.close);
const { context } = server;

const member = await createUserWithPassword(context);
const lines = [{ productId: (await createProduct(context)).id }];
const order = await createOrder(context, member, lines, { status: 'delivered' });
await createGiftOrder(context, member, lines, GIFT_RECIPIENT);
await requestDeletion(server, member);
server.clock.advance(MAX_DELETION_DAYS * DAY_MS);
await anonymizeMembersJob.run(context);
const consultant = await createUser(context, { role: 'consultant' });

async function searchOrders(search) {
  const response = await server.request('GET', '/api/staff/orders', { as: consultant, query: { search } });
  return response.json().items;
}

test("staff find an anonymised member's order by its number", async () => {
  expect(await searchOrders(order.number)).toMatchObject([{ id: order.id }]);
});

test.each([
  ["the address's name", SAMPLE_ADDRESS.recipientName],
  ["the address's phone number", SAMPLE_ADDRESS.recipientPhone],
  ["the gift recipient's name", GIFT_RECIPIENT.recipientName],
  ["the gift recipient's phone number", GIFT_RECIPIENT.recipientPhone],
  ['the anonymous name', '탈퇴 회원'],
  ["the member's id", member.id],
])("staff do not find an anonymised member's orders by %s", async (_description, search) => {
  expect(await searchOrders(search)).toEqual([]);
});
