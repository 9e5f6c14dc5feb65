import { createAddress } from '../fixtures/addresses.ts';
import { createTransferOrder, makeDeposit } from '../fixtures/bank-transfers.ts';
import { writeComment, writePost } from '../fixtures/community.ts';
import { createHeldCoupon } from '../fixtures/coupons.ts';
import { createEvent } from '../fixtures/events.ts';
import { createGiftOrder } from '../fixtures/gifts.ts';
import { createClaim } from '../fixtures/order-claims.ts';
import { buildOrderInput, createOrder, startPayment } from '../fixtures/orders.ts';
import { createPhoto } from '../fixtures/photos.ts';
import { createDeliveredLine, writeReview } from '../fixtures/reviews.ts';
import type { createUser } from '../fixtures/users.ts';
import type { TestServer } from '../testing/test-server.ts';

type User = Awaited<ReturnType<typeof createUser>>;

/** Creates each kind of record that belongs to one user. */
export function createRecordFactory({ context, db, request }: TestServer, user: User, productId: string) {
  const lines = [{ productId }];

  async function postRecord(url: string, body: object) {
    const response = await request('POST', url, { as: user, body });
    if (response.statusCode >= 400) throw new Error(`POST ${url} failed: ${response.body}`);
    return response.json<{ id: string }>();
  }

  function findRecord(table: 'sessions' | 'chatThreads') {
    return db.selectFrom(table).select('id').where('userId', '=', user.id).executeTakeFirstOrThrow();
  }

  const createPost = () => writePost(context, user, 'A post');

  return {
    user,
    productId,
    buildOrderInput: () => buildOrderInput(context, user, lines),
    findSession: () => findRecord('sessions'),
    isSignedIn: async () => (await request('GET', '/api/account', { as: user })).statusCode === 200,
    createAddress: () => createAddress(context, user),
    createPhoto: async () => ({ id: await createPhoto(context, user) }),
    createCoupon: () => createHeldCoupon(context, user.id),
    createEvent: () => createEvent(context, { productId }),
    createAttempt: (options?: Parameters<typeof startPayment>[3]) =>
      startPayment(context, user, lines, options),
    createOrder: (options?: Parameters<typeof createOrder>[3]) => createOrder(context, user, lines, options),
    createGiftOrder: () => createGiftOrder(context, user, lines),
    createUnpaidTransfer: () => createTransferOrder(context, user, lines),
    createPaidTransfer: async () => {
      const order = await createTransferOrder(context, user, lines);
      await makeDeposit(context, order.id);
      return order;
    },
    createClaim: async () => {
      const order = await createOrder(context, user, lines, { status: 'delivered' });
      return createClaim(context, order, { kind: 'return' });
    },
    createCartLine: async () => {
      await postRecord('/api/cart/lines', { productId, qty: 1 });
      return { id: productId };
    },
    createDeliveredLine: () => createDeliveredLine(context, user, productId),
    createReview: () => writeReview(context, user, productId),
    createInquiry: () =>
      postRecord('/api/inquiries', { productId, title: 'Size', body: 'Is it large?', isPrivate: true }),
    createThread: async () => {
      await postRecord('/api/chat/messages', { text: 'Hello' });
      return findRecord('chatThreads');
    },
    createPost,
    createComment: async () => writeComment(context, user, (await createPost()).id, 'A comment'),
  };
}

export type RecordFactory = ReturnType<typeof createRecordFactory>;
