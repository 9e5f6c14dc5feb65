import { SAMPLE_ADDRESS } from '../fixtures/addresses.ts';
import { buildClaimSelection } from '../fixtures/order-claims.ts';
import type { OperationInput } from './call-operation.ts';
import type { RecordFactory } from './member-records.ts';
import { getCollectionName, listFields, type Operation } from '../testing/operations.ts';

/** Collections and fields whose ids belong to no member, or are themselves the secret that admits their holder. */
const SHARED_REFERENCES = new Set([
  ...[
    'products',
    'sellers',
    'pictures',
    'coupons',
    'broadcasts',
    'live-streams',
    'events',
    'blocked-members',
  ],
  ...['productId', 'optionId', 'skuId', 'replacementSkuId', 'categoryId', 'couponId', 'broadcastId'],
  ...['liveStreamId', 'contentId', 'verificationId'],
]);

/** References into collections that are otherwise owned: published posts, and cart lines named by their SKU. */
const SHARED_FIELDS = new Set([
  ...['getPost', 'listComments', 'likePost', 'unlikePost', 'createComment'].map((id) => `${id} params.id`),
  ...['setCartSelection', 'removeCartLines'].map((id) => `${id} body.lineIds.0`),
  ...['quoteCheckout', 'placeOrder'].map((id) => `${id} body.coupons.0.lineId`),
]);

/** The id fields of a shopper's operation that need an entry in `ownershipRules`. */
export function listOwnedFields(operation: Operation): string[] {
  return listFields(operation)
    .filter(({ schema }) => schema.format === 'uuid')
    .filter(({ name }) => !SHARED_REFERENCES.has(name === 'id' ? getCollectionName(operation) : name))
    .map(({ path }) => `${operation.id} ${path}`)
    .filter((key) => !SHARED_FIELDS.has(key));
}

interface Arrangement extends OperationInput {
  /** For a route that succeeds even when it finds no such record, so that its status proves nothing. */
  hasReachedRecord?: (responseBody: string) => boolean | Promise<boolean>;
}

/** Returns an input in which one field names a record of `owner`, and every other one a record of `caller`. */
type ArrangeInput = (owner: RecordFactory, caller: RecordFactory) => Promise<Arrangement>;
type CreateRecord = (factory: RecordFactory) => Promise<{ id: string }>;

function referInPath(createRecord: CreateRecord, body?: object): ArrangeInput {
  return async (owner) => ({ params: { id: (await createRecord(owner)).id }, body });
}

function attachPhoto(createParent?: CreateRecord): ArrangeInput {
  return async (owner, caller) => ({
    params: { id: (await createParent?.(caller))?.id },
    body: { photoIds: [(await owner.createPhoto()).id], productId: caller.productId },
  });
}

const attachOrder: ArrangeInput = async (owner) => ({
  body: { orderId: (await owner.createOrder()).id, text: 'Where is it?' },
});

const claimOrder: ArrangeInput = async (owner) => {
  const order = await owner.createOrder();
  return {
    params: { id: order.id },
    body: { ...buildClaimSelection(order), expectedRefundWon: order.total },
  };
};

const claimLine: ArrangeInput = async (owner, caller) => {
  const input = await claimOrder(owner, caller);
  return owner === caller ? input : { ...input, params: { id: (await caller.createOrder()).id } };
};

/** Only the owner may use these fields, apart from STAFF_READABLE_FIELDS. */
export const ownershipRules: Record<string, ArrangeInput> = {
  'revokeSession params.id': async (owner) => ({
    params: await owner.findSession(),
    hasReachedRecord: async () => !(await owner.isSignedIn()),
  }),
  'updateAddress params.id': referInPath((owner) => owner.createAddress(), SAMPLE_ADDRESS),
  'deleteAddress params.id': referInPath((owner) => owner.createAddress()),
  'applyToEvent body.addressId': async (owner) => ({
    params: { id: (await owner.createEvent()).id },
    body: { addressId: (await owner.createAddress()).id, comment: 'I would like to try it' },
  }),
  'getPhoto params.id': referInPath((owner) => owner.createPhoto()),
  'setCartLineQty params.id': referInPath((owner) => owner.createCartLine()),

  'placeOrder body.addressId': async (owner) => ({ body: await owner.buildOrderInput() }),
  'placeOrder body.orderId': async (owner, caller) => {
    const { id: orderId } = await owner.createOrder({ authorization: 'decline' });
    return {
      body: { ...(await caller.buildOrderInput()), orderId },
      hasReachedRecord: (responseBody) => responseBody.includes(orderId),
    };
  },
  'confirmPayment params.id': referInPath((owner) => owner.createAttempt()),
  'getOrder params.id': referInPath((owner) => owner.createOrder()),
  'changeOrderAddress params.id': referInPath((owner) => owner.createOrder(), SAMPLE_ADDRESS),
  'getExchangeOptions params.id': referInPath((owner) => owner.createOrder({ status: 'delivered' })),
  'previewRefund params.id': claimOrder,
  'previewRefund body.lines.0.lineId': claimLine,
  'requestClaim params.id': claimOrder,
  'requestClaim body.lines.0.lineId': claimLine,
  'withdrawClaim params.id': referInPath((owner) => owner.createClaim()),
  'getSentGift params.id': referInPath((owner) => owner.createGiftOrder()),
  'getMemberTransfer params.id': referInPath((owner) => owner.createUnpaidTransfer()),
  'cancelUnpaidOrder params.id': referInPath((owner) => owner.createUnpaidTransfer()),
  'setRefundAccount params.id': referInPath((owner) => owner.createPaidTransfer()),
  'requestCashReceipt params.id': referInPath((owner) => owner.createPaidTransfer()),

  'listOrderReviewLines params.id': async (owner) => {
    const { id: lineId, orderId } = await owner.createDeliveredLine();
    return { params: { id: orderId }, hasReachedRecord: (responseBody) => responseBody.includes(lineId) };
  },
  'getReviewLine params.id': referInPath((owner) => owner.createDeliveredLine()),
  'createReview params.id': referInPath((owner) => owner.createDeliveredLine()),
  'createReview body.photoIds.0': attachPhoto((caller) => caller.createDeliveredLine()),
  'updateReview params.id': referInPath((owner) => owner.createReview()),
  'updateReview body.photoIds.0': attachPhoto((caller) => caller.createReview()),
  'deleteReview params.id': referInPath((owner) => owner.createReview()),
  'createPost body.photoIds.0': attachPhoto(),
  'deletePost params.id': referInPath((owner) => owner.createPost()),
  'deleteComment params.id': referInPath((owner) => owner.createComment()),

  'createInquiry body.orderId': attachOrder,
  'createInquiry body.photoIds.0': attachPhoto(),
  'getInquiry params.id': referInPath((owner) => owner.createInquiry()),
  'deleteInquiry params.id': referInPath((owner) => owner.createInquiry()),
  'addInquiryFollowUp params.id': referInPath((owner) => owner.createInquiry()),
  'addInquiryFollowUp body.photoIds.0': attachPhoto((caller) => caller.createInquiry()),
  'sendChatMessage body.orderId': attachOrder,
  'sendChatMessage body.photoIds.0': attachPhoto(),
  'listChatMessages params.id': referInPath((owner) => owner.createThread()),
  'closeMyChatThread params.id': referInPath((owner) => owner.createThread()),
};

export const STAFF_READABLE_FIELDS = new Set(['getPhoto params.id']);
