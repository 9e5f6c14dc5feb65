import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createPhoto } from '@mall/dev-server/fixtures/photos';
import { createDeliveredLine, writeReview } from '@mall/dev-server/fixtures/reviews';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import * as fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const merchandiser = await createUser(context, { role: 'merchandiser' });
const body = { rating: 4, text: '가볍고 흡입력이 좋아요.', photoIds: [] };

let member;
let product;
beforeEach(async () => {
  member = await createUser(context);
  product = await createProduct(context);
});

function postReview(lineId, options = {}) {
  return server.request('POST', `/api/review-lines/${lineId}/review`, { as: member, body, ...options });
}

async function getJson(url, options) {
  return (await server.request('GET', url, options)).json();
}

function getSummary() {
  return getJson(`/api/products/${product.id}/review-summary`);
}

test('the summary has the average, the spread, photos and masked names', async () => {
  const photoIds = [await createPhoto(context, member)];
  await writeReview(context, member, product.id, { rating: 5, photoIds });
  await writeReview(context, member, product.id, { rating: 2 });

  expect(await getSummary()).toMatchObject({
    reviewCount: 2,
    average: 3.5,
    ratingCounts: [0, 1, 0, 0, 1],
    photoIds,
    latestReviews: [{ authorName: '김*샵' }, { authorName: '김*샵' }],
  });
});

test("a new review updates the product's cached rating", async () => {
  await getJson(`/api/products/${product.id}`);
  await writeReview(context, member, product.id, { rating: 4 });

  expect((await getJson(`/api/products/${product.id}`)).offer).toMatchObject({ rating: 4, reviewCount: 1 });
});

test('a line cannot be reviewed before delivery', async () => {
  const order = await createOrder(context, member, [{ productId: product.id }], { status: 'shipped' });
  const [line] = await getJson(`/api/orders/${order.id}/review-lines`, { as: member });

  expect((await postReview(line.id)).json().code).toBe('notReviewable');
});

test('concurrent reviews of one line create one review', async () => {
  const line = await createDeliveredLine(context, member, product.id);
  const responses = await Promise.all([1, 2, 3].map(() => postReview(line.id)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);
});

test('a repeated idempotency key returns the first review', async () => {
  const line = await createDeliveredLine(context, member, product.id);
  const idempotencyKey = crypto.randomUUID();
  const { id } = (await postReview(line.id, { idempotencyKey })).json();

  expect((await postReview(line.id, { idempotencyKey })).json()).toEqual({ id });
});

test('a line whose review was deleted cannot be reviewed again', async () => {
  const review = await writeReview(context, member, product.id);
  await server.request('DELETE', `/api/reviews/${review.id}`, { as: member });

  expect((await postReview(review.orderLineId)).json().code).toBe('alreadyReviewed');
});

test('another member cannot write, edit or delete the review', async () => {
  const review = await writeReview(context, member, product.id);
  const otherMember = await createUser(context);

  const responses = await Promise.all([
    postReview(review.orderLineId, { as: otherMember }),
    server.request('PUT', `/api/reviews/${review.id}`, { as: otherMember, body }),
    server.request('DELETE', `/api/reviews/${review.id}`, { as: otherMember }),
  ]);
  expect(responses.map((response) => response.statusCode)).toEqual([404, 404, 404]);
});

test('a photo that an edit removes stops being public', async () => {
  const keptId = await createPhoto(context, member);
  const removedId = await createPhoto(context, member);
  const review = await writeReview(context, member, product.id, { photoIds: [keptId, removedId] });

  await server.request('PUT', `/api/reviews/${review.id}`, {
    as: member,
    body: { ...body, photoIds: [keptId] },
  });

  expect((await server.request('GET', `/api/photos/${keptId}`)).statusCode).toBe(200);
  expect((await server.request('GET', `/api/photos/${removedId}`)).statusCode).toBe(404);
});

test('the review of a sponsored order starts with [협찬], also after an edit', async () => {
  const line = await createDeliveredLine(context, member, product.id);
  await server.db.updateTable('orders').set({ isSponsored: true }).where('id', '=', line.orderId).execute();
  const { id } = (await postReview(line.id)).json();
  await server.request('PUT', `/api/reviews/${id}`, { as: member, body });

  expect((await getSummary()).latestReviews[0].text).toBe(`[협찬] ${body.text}`);
});

test('only delivered lines without a review are left to write', async () => {
  await createOrder(context, member, [{ productId: product.id }]);
  await writeReview(context, member, product.id);
  const line = await createDeliveredLine(context, member, product.id);

  expect((await getJson('/api/review-lines', { as: member })).items).toMatchObject([{ id: line.id }]);
});

test.each([
  ['newest', [3, 1, 5, 3]],
  ['highest', [5, 3, 3, 1]],
  ['lowest', [1, 3, 3, 5]],
])('sort=%s continues across pages', async (sort, expectedRatings) => {
  for (const [index, rating] of [3, 5, 1, 3].entries()) {
    server.clock.set(`2027-01-11T14:0${index}:00+09:00`);
    await writeReview(context, member, product.id, { rating });
  }

  const url = `/api/products/${product.id}/reviews?sort=${sort}&limit=2`;
  const firstPage = await getJson(url);
  const secondPage = await getJson(`${url}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((review) => review.rating)).toEqual(expectedRatings);
  expect(secondPage.nextCursor).toBeNull();
});

test('the totals equal the visible reviews after concurrent edits, deletions and moderation', async () => {
  const moderation = { as: merchandiser, body: { reason: '광고' } };
  const sendAction = (id, action) => {
    if (action === 'delete') return server.request('DELETE', `/api/reviews/${id}`, { as: member });
    if (typeof action === 'string')
      return server.request('POST', `/api/staff/moderation/${id}/${action}`, moderation);
    return server.request('PUT', `/api/reviews/${id}`, { as: member, body: { ...body, rating: action } });
  };
  const actionLists = fc.array(fc.constantFrom(1, 2, 3, 4, 'hide', 'restore', 'delete'), {
    minLength: 2,
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(actionLists, async (actions) => {
      member = await createUser(context);
      const { id } = await writeReview(context, member, product.id);
      const responses = await Promise.all(actions.map((action) => sendAction(id, action)));
      expect(responses.filter((response) => response.statusCode >= 500)).toEqual([]);

      const { items } = await getJson(`/api/products/${product.id}/reviews?limit=100`);
      const totals = await server.db
        .selectFrom('productRatings')
        .selectAll()
        .where('productId', '=', product.id)
        .executeTakeFirst();
      expect(totals).toMatchObject({
        reviewCount: items.length,
        ratingSum: items.reduce((sum, review) => sum + review.rating, 0),
        ratingCounts: [1, 2, 3, 4, 5].map(
          (rating) => items.filter((review) => review.rating === rating).length,
        ),
      });
    }),
    { numRuns: 12 },
  );
});
