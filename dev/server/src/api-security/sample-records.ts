import { createBanner } from '../fixtures/banners.ts';
import { createBroadcast } from '../fixtures/broadcasts.ts';
import { createCardBenefit } from '../fixtures/card-benefits.ts';
import { createCategory, createProduct, createSeller } from '../fixtures/catalog.ts';
import { createLiveStream } from '../fixtures/live.ts';
import { createUser } from '../fixtures/users.ts';
import type { TestServer } from '../testing/test-server.ts';
import { createRecordFactory } from './member-records.ts';
import { getCollectionName, type Operation } from '../testing/operations.ts';

type CreateRecord = () => Promise<{ id: string; lineId?: string }>;

/** A merchandiser and the records that `operation` names, so that a bad value gets past the handler's "not found". */
export async function createSampleRecords(server: TestServer, operation: Operation) {
  const { context } = server;
  const product = await createProduct(context, { stock: 10_000 });
  const { id: productId, categoryId, sellerId } = product;
  const caller = await createUser(context, { role: 'merchandiser' });
  const owner = createRecordFactory(server, caller, productId);

  const creatorsByCollection: Record<string, CreateRecord> = {
    products: () => Promise.resolve(product),
    categories: () => createCategory(context),
    sellers: () => createSeller(context),
    members: () => createUser(context),
    banners: () => createBanner(context, { linkKind: 'product', linkId: productId }),
    broadcasts: () => createBroadcast(context, { productIds: [productId], startsInMinutes: 60 }),
    'card-benefits': () => createCardBenefit(context),
    'live-streams': () => createLiveStream(context, { productIds: [productId] }),
    'bank-transfers': () => owner.createAttempt({ paymentMethod: 'bankTransfer' }),
    async orders() {
      const { id, shipments } = await owner.createPaidTransfer();
      return { id, lineId: shipments[0]?.lines[0]?.id };
    },
    events: owner.createEvent,
    coupons: owner.createCoupon,
    addresses: owner.createAddress,
    photos: owner.createPhoto,
    lines: owner.createCartLine,
    'payment-attempts': owner.createAttempt,
    'order-claims': owner.createClaim,
    'review-lines': owner.createDeliveredLine,
    reviews: owner.createReview,
    inquiries: owner.createInquiry,
    threads: owner.createThread,
    posts: owner.createPost,
    moderation: owner.createPost,
  };
  const record = await creatorsByCollection[getCollectionName(operation)]?.();

  const knownValues = {
    id: record?.id,
    lineId: record?.lineId,
    productId,
    productIds: productId,
    skuId: productId,
    linkId: productId,
    categoryId,
    sellerId,
    consultantId: caller.id,
  };
  return { caller, knownValues, buildOrderInput: owner.buildOrderInput };
}
