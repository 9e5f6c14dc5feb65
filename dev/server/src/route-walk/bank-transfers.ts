import { createHmac } from 'node:crypto';
import { buildDepositReport, createTransferOrder } from '../fixtures/bank-transfers.ts';
import { createClaim } from '../fixtures/order-claims.ts';
import { buildOrderInput } from '../fixtures/orders.ts';
import { TEST_BANK_SETTINGS } from '../stand-ins/test-bank.ts';
import { REASON_BODY, type Walk } from './walk.ts';

const REFUND_ACCOUNT = { bankName: '테스트은행', accountNumber: '11012345678901', holderName: '김온샵' };

async function walkUnpaidTransfers({ context, member, line, asMember, asStaff }: Walk) {
  const variant = 'bank transfer';
  const body = await buildOrderInput(context, member, [line], { paymentMethod: 'bankTransfer' });
  const { attempt } = await asMember('POST /api/orders', { variant, body });
  await asMember('POST /api/payment-attempts/{id}/confirm', {
    variant,
    params: attempt,
    body: { authorization: 'approve' },
  });
  await asMember('GET /api/orders/{id}/bank-transfer', { params: { id: attempt.orderId } });
  await asStaff('GET /api/staff/account-pool');
  await asStaff('GET /api/staff/bank-transfers');
  await asStaff('GET /api/staff/bank-transfers', { variant: 'name', query: { search: member.name } });
  await asStaff('GET /api/staff/bank-transfers/{id}', { params: attempt });
  await asMember('POST /api/orders/{id}/cancel-unpaid', { params: { id: attempt.orderId } });

  const order = await createTransferOrder(context, member, [line]);
  await asStaff('POST /api/staff/orders/{id}/cancel-unpaid', { params: order, body: REASON_BODY });
}

async function walkUnmatchedDeposit({ context, asGuest, asMember, asStaff }: Walk, order: { id: string }) {
  const { accountNumber, depositedAt } = await buildDepositReport(context, order.id);
  const notice = {
    accountNumber,
    amountWon: 1,
    depositedAt: depositedAt.toISOString(),
    transactionId: order.id,
  };
  const signature = createHmac('sha256', TEST_BANK_SETTINGS.BANK_NOTICE_SECRET)
    .update(JSON.stringify(notice))
    .digest('hex');
  await asGuest('POST /api/bank/deposit-notices', { headers: { 'x-signature': signature }, body: notice });

  const { unmatchedDeposits } = await asMember('GET /api/orders/{id}/bank-transfer', { params: order });
  const [deposit] = unmatchedDeposits;
  for (const status of ['open', 'returned']) {
    await asStaff('GET /api/staff/unmatched-deposits', { variant: status, query: { status } });
  }
  await asStaff('GET /api/staff/unmatched-deposits/{id}', { params: deposit });
  await asStaff('PUT /api/staff/unmatched-deposits/{id}/resolution', {
    params: deposit,
    body: { ...REASON_BODY, status: 'returned' },
  });
}

async function walkRefund({ context, asMember, asStaff }: Walk, order: { id: string; attemptId: string }) {
  await asMember('PUT /api/orders/{id}/refund-account', { params: order, body: REFUND_ACCOUNT });
  await asStaff('PUT /api/staff/bank-transfers/{id}/refund-account', {
    params: { id: order.attemptId },
    body: { ...REFUND_ACCOUNT, ...REASON_BODY },
  });
  const refund = await context.db
    .selectFrom('refunds')
    .select('id')
    .where('attemptId', '=', order.attemptId)
    .executeTakeFirstOrThrow();
  await asStaff('GET /api/staff/refunds');
  await asStaff('GET /api/staff/refunds/{id}', { params: refund });
  await asStaff('POST /api/staff/refunds/{id}/sent', { params: refund });
}

export async function walkBankTransfers(walk: Walk): Promise<void> {
  const { context, member, line, asMember, asStaff } = walk;
  const order = await createTransferOrder(context, member, [line]);
  await walkUnmatchedDeposit(walk, order);
  await asStaff('POST /api/staff/bank-transfers/{id}/deposits', {
    params: { id: order.attemptId },
    body: { amountWon: order.total, depositedAt: context.clock.now().toISOString() },
  });

  await asMember('PUT /api/orders/{id}/cash-receipt', {
    params: order,
    body: { purpose: 'incomeDeduction', identifier: member.phone },
  });
  for (const status of ['requested', 'issued']) {
    await asStaff('GET /api/staff/cash-receipts', { variant: status, query: { status } });
  }
  await asStaff('POST /api/staff/cash-receipts/issued', { body: { ids: [order.attemptId] } });

  await createClaim(context, order);
  await walkRefund(walk, order);
  await walkUnpaidTransfers(walk);
}
