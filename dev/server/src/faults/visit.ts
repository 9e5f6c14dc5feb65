import type { AttemptResult, PlacedOrder } from '@mall/core/contract/checkout';
import { getOrder } from '@mall/server/features/orders/read-orders';
import { generatePhone } from '../fixtures/accounts.ts';
import { buildClaimSelection } from '../fixtures/order-claims.ts';
import { buildOrderInput } from '../fixtures/orders.ts';
import { createJpeg } from '../fixtures/photos.ts';
import { buildUploadForm } from '../fixtures/spreadsheets.ts';
import { createUser } from '../fixtures/users.ts';
import type { TestServer } from '../testing/test-server.ts';
import type { PostRequest } from './retrying-client.ts';

/** With `abandon`, the app dies after the gateway's approval and never confirms. */
export const VISIT_KINDS = ['buy', 'cancel', 'gift', 'decline', 'abandon'] as const;
export const CHAT_TEXTS = ['Before the photo', 'With the photo'];

export interface VisitPlan {
  kind: (typeof VISIT_KINDS)[number];
  productId: string;
  qty: number;
}

/** A new member orders, ends the order as `plan` says, and chats. Resolves to what the servers acknowledged. */
export async function runVisit({ context, gateway }: TestServer, post: PostRequest, plan: VisitPlan) {
  const { kind, ...line } = plan;
  const member = await createUser(context);
  const gift =
    kind === 'gift' ? { recipientName: '김영희', recipientPhone: generatePhone(), message: '' } : undefined;
  const input = await buildOrderInput(context, member, [line], { gift });
  const { attempt } = await post<PlacedOrder>(member, '/api/orders', input);

  async function confirmPayment(authorization: string): Promise<void> {
    const url = `/api/payment-attempts/${attempt.id}/confirm`;
    const { status } = await post<AttemptResult>(member, url, { authorization });
    if (status === 'unknown') await confirmPayment(authorization);
  }

  if (kind === 'abandon') await gateway.approveSession({ id: attempt.id, amountWon: input.expectedTotal });
  else await confirmPayment(kind === 'decline' ? 'decline' : 'approve');

  if (kind === 'cancel') {
    const order = await getOrder(context, member.id, attempt.orderId);
    const claim = { ...buildClaimSelection(order), expectedRefundWon: order.total };
    await post(member, `/api/orders/${order.id}/claims`, claim);
  }

  await post(member, '/api/chat/messages', { text: CHAT_TEXTS[0] });
  const photo = await post<{ id: string }>(member, '/api/photos', buildUploadForm(await createJpeg()));
  await post(member, '/api/chat/messages', { text: CHAT_TEXTS[1], photoIds: [photo.id] });

  return { ...plan, member, gift, attempt, totalWon: input.expectedTotal, photoId: photo.id };
}

export type Visit = Awaited<ReturnType<typeof runVisit>>;
