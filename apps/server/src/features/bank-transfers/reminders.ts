import { idSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import { runTransaction } from '../../platform/database/transaction.ts';
import { defineJob, type RecurringJob } from '../../platform/jobs/define-job.ts';
import { formatDateTime, formatWon } from '../../platform/korean-format.ts';
import { notifyMembers } from '../notifications/notify.ts';
import { selectTransfers } from './read-transfers.ts';

export const sendDepositReminderJob = defineJob({
  name: 'send-deposit-reminder',
  schema: z.object({ attemptId: idSchema }),
  async run(context, { attemptId }) {
    const transfer = await selectTransfers(context)
      .innerJoin('users', 'users.id', 'paymentAttempts.userId')
      .select('users.phone')
      .where('bankTransfers.attemptId', '=', attemptId)
      .where('paymentAttempts.status', '=', 'awaitingDeposit')
      .where('dueAt', '>', context.clock.now())
      .executeTakeFirst();
    if (!transfer || transfer.hasMatchedDeposit) return;

    const { userId, orderId, phone, bankName, accountNumber, amountWon, dueAt } = transfer;
    await notifyMembers(
      context,
      [userId],
      { message: 'depositReminder', id: orderId, params: { amountWon, dueAt } },
      `depositReminder:${attemptId}`,
    );
    if (phone === null) return;
    await context.sms.send({
      to: phone,
      text: `[온샵] ${formatDateTime(dueAt)}까지 입금하지 않으면 주문이 취소돼요.\n${bankName} ${accountNumber}\n${formatWon(amountWon)}`,
    });
  },
});

export const enqueueDepositRemindersJob: RecurringJob = {
  name: 'enqueue-deposit-reminders',
  cron: '* * * * *',
  run: (context) =>
    runTransaction(context, async (tx) => {
      const transfers = await tx.db
        .updateTable('bankTransfers')
        .from('paymentAttempts')
        .set({ remindAt: null })
        .whereRef('paymentAttempts.id', '=', 'attemptId')
        .where('remindAt', '<=', tx.clock.now())
        .returning(['attemptId', 'status'])
        .execute();
      for (const { attemptId, status } of transfers) {
        if (status === 'awaitingDeposit') await sendDepositReminderJob.enqueue(tx, { attemptId });
      }
    }),
};
