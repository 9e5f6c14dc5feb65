import { MINUTE_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createPhoto } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const consultant = await createUser(context, { role: 'consultant' });
const otherMember = await createUser(context);

async function askQuestion(overrides = {}) {
  const member = await createUser(context);
  const product = await createProduct(context);
  const photoId = await createPhoto(context, member);
  const body = {
    title: '세탁 방법',
    body: '물세탁해도 되나요?',
    productId: product.id,
    photoIds: [photoId],
    isPrivate: false,
    ...overrides,
  };
  const response = await server.request('POST', '/api/inquiries', { as: member, body });
  return { member, product, photoId, response, id: response.json().id };
}

function sendAnswer(inquiryId: string) {
  return server.request('POST', `/api/staff/inquiries/${inquiryId}/answers`, {
    as: consultant,
    body: { body: '네, 가능해요.' },
  });
}

async function fetchStatusCode(url: string, caller?: { token: string }) {
  return (await server.request('GET', url, { as: caller })).statusCode;
}

test('a guest reads a public question and its answer under a masked name', async () => {
  const { id } = await askQuestion();
  await sendAnswer(id);
  expect((await server.request('GET', `/api/inquiries/${id}`)).json()).toMatchObject({
    status: 'answered',
    authorName: '김*샵',
    posts: [{ isAnswer: false }, { isAnswer: true, body: '네, 가능해요.' }],
  });
});

test('a private question is listed for others without its title', async () => {
  const { product } = await askQuestion({ isPrivate: true });
  const response = await server.request('GET', `/api/products/${product.id}/inquiries`, { as: otherMember });
  expect(response.json().items).toMatchObject([{ title: null, isPrivate: true }]);
});

test('a private inquiry and its photo are readable only by their owner and staff', async () => {
  const { id, member, photoId } = await askQuestion({ isPrivate: true });
  expect(await fetchStatusCode(`/api/inquiries/${id}`, member)).toBe(200);
  expect(await fetchStatusCode(`/api/staff/inquiries/${id}`, consultant)).toBe(200);
  expect(await fetchStatusCode(`/api/photos/${photoId}`, consultant)).toBe(200);
  expect(await fetchStatusCode(`/api/inquiries/${id}`, otherMember)).toBe(404);
  expect(await fetchStatusCode(`/api/photos/${photoId}`, otherMember)).toBe(404);
});

test('a general inquiry is private even when sent as public', async () => {
  const { id } = await askQuestion({ productId: null });
  expect(await fetchStatusCode(`/api/inquiries/${id}`)).toBe(404);
});

test('making a question private also hides its photo', async () => {
  const { id, photoId } = await askQuestion();
  expect(await fetchStatusCode(`/api/photos/${photoId}`)).toBe(200);
  await server.request('POST', `/api/staff/inquiries/${id}/make-private`, {
    as: consultant,
    body: { reason: '개인정보' },
  });
  expect(await fetchStatusCode(`/api/photos/${photoId}`)).toBe(404);
});

test("another member's order cannot be attached", async () => {
  const order = await createOrder(context, otherMember, [{ productId: (await createProduct(context)).id }]);
  const { response } = await askQuestion({ orderId: order.id });
  expect(response.statusCode).toBe(404);
});

test('an answer notifies the member', async () => {
  const { id, member } = await askQuestion();
  await sendAnswer(id);
  const response = await server.request('GET', '/api/notifications', { as: member });
  expect(response.json().items).toMatchObject([{ type: 'inquiryAnswer', id }]);
});

test('a follow-up returns an answered inquiry to the end of the queue', async () => {
  const { id, member } = await askQuestion();
  await sendAnswer(id);
  await askQuestion();
  server.clock.advance(MINUTE_MS);
  await server.request('POST', `/api/inquiries/${id}/posts`, { as: member, body: { body: '건조기는요?' } });
  const response = await server.request('GET', '/api/staff/inquiries', { as: consultant });
  expect(response.json().items.at(-1).id).toBe(id);
});

test('only its owner can follow up on a public question', async () => {
  const { id } = await askQuestion();
  const response = await server.request('POST', `/api/inquiries/${id}/posts`, {
    as: otherMember,
    body: { body: '저도요' },
  });
  expect(response.statusCode).toBe(404);
});

test('an unanswered inquiry can be deleted', async () => {
  const { id, member } = await askQuestion();
  await server.request('DELETE', `/api/inquiries/${id}`, { as: member });
  expect(await fetchStatusCode(`/api/inquiries/${id}`, member)).toBe(404);
});

test('an answered inquiry cannot be deleted', async () => {
  const { id, member } = await askQuestion();
  await sendAnswer(id);
  const response = await server.request('DELETE', `/api/inquiries/${id}`, { as: member });
  expect(response.json().code).toBe('inquiryAlreadyAnswered');
});
