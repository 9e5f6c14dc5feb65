import { idSchema, type PaymentMethod } from '@mall/core/contract/fields';
import { getDayParts } from '@mall/core/time/kst';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { formatWon } from '../../platform/korean-format.ts';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { loadOrders, toBuyerView, type Order } from './read-orders.ts';

const METHOD_NAMES: Record<PaymentMethod, string> = {
  applePay: 'Apple Pay',
  card: '신용·체크카드',
  bankTransfer: '무통장 입금',
};

function describeShipment({ sellerName, deliveryDate, lines }: Order['shipments'][number]): string[] {
  const { month, day } = getDayParts(deliveryDate);
  return [
    `[${sellerName}] ${month}월 ${day}일 도착 예정`,
    ...lines.map(({ title, optionLabel, qty, unitPrice }) => {
      const name = optionLabel ? `${title} (${optionLabel})` : title;
      return `- ${name} ${qty}개, ${formatWon(unitPrice * qty)}`;
    }),
  ];
}

function composeText(order: Order, publicUrl: string): string {
  const { address, paymentMethod } = order;
  const paragraphs = [
    ['주문해 주셔서 고맙습니다. 결제가 완료됐어요.', `주문번호: ${order.number}`],
    ...order.shipments.map(describeShipment),
    [
      `상품 금액: ${formatWon(order.subtotal)}`,
      `할인: ${formatWon(order.couponDiscount + order.cardDiscount)}`,
      `배송비: ${formatWon(order.shippingFee)}`,
      `결제 금액: ${formatWon(order.total)}${paymentMethod ? ` (${METHOD_NAMES[paymentMethod]})` : ''}`,
    ],
    address
      ? [`받는 분: ${address.recipientName}`, `배송지: ${address.address} ${address.addressDetail}`]
      : ['선물 받는 분이 배송지를 입력하면 배송을 시작해요. 도착 예정일은 그때 다시 정해져요.'],
    [
      '발송 전에는 주문을 취소할 수 있고, 받은 날부터 7일 안에는 반품을 신청할 수 있어요.',
      `${publicUrl}/orders/${order.id}`,
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

/** A worker runs its jobs in batches, which share these two queries. */
const loadConfirmations = batchLoads(async (context, orderIds) => {
  const orders = await loadOrders(context, orderIds);
  const buyers = await context.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', anyOf(orders.map((order) => order.userId)))
    .execute();
  const emails = new Map(buyers.map(({ id, email }) => [id, email]));
  return new Map(
    orders.map((order) => [order.id, { order: toBuyerView(order), email: emails.get(order.userId) }]),
  );
});

export const sendConfirmationMailJob = defineJob({
  name: 'send-order-confirmation-mail',
  schema: z.object({ orderId: idSchema }),
  async run(context, { orderId }) {
    const confirmation = (await loadConfirmations(context, [orderId])).get(orderId);
    if (!confirmation?.email) return;

    const { order, email } = confirmation;
    await context.mail.send({
      to: email,
      subject: `[온샵] 주문이 완료됐어요 (${order.number})`,
      text: composeText(order, context.settings.PUBLIC_URL),
    });
  },
});
