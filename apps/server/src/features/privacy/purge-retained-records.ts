import { COMPLAINT_RETENTION_YEARS, ORDER_RETENTION_YEARS } from '@mall/core/privacy/retention';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf, anyRowOf } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { deletePhotos } from '../photos/photo-files.ts';

const BATCH_SIZE = 500;

const anonymizedUserIds = sql`(select user_id from account_deletions where anonymized_at is not null)`;

function getRetentionStart({ clock }: Context, yearCount: number) {
  return sql`(${clock.now()}::timestamptz - make_interval(years => ${yearCount}))`;
}

/** The ids of chat threads and inquiries. The period runs from the last message. */
async function listExpiredComplaintIds(context: Context): Promise<string[]> {
  const retentionStart = getRetentionStart(context, COMPLAINT_RETENTION_YEARS);
  const { rows } = await sql<{ id: string }>`
    select id from chat_threads where user_id in ${anonymizedUserIds} and last_message_at < ${retentionStart}
    union all
    select id from inquiries
    where user_id in ${anonymizedUserIds}
      and not exists (select from inquiry_posts where inquiry_id = inquiries.id and created_at >= ${retentionStart})
  `.execute(context.db);
  return rows.map((row) => row.id);
}

async function purgeComplaints(tx: TransactionContext, ids: string[]): Promise<void> {
  const { db } = tx;
  const messageIds = db
    .selectFrom('chatMessages')
    .select('id')
    .where('threadId', '=', anyOf(ids))
    .unionAll(db.selectFrom('inquiryPosts').select('id').where('inquiryId', '=', anyOf(ids)));
  await deletePhotos(tx, db.selectFrom('photos').select('id').where('recordId', '=', anyRowOf(messageIds)));
  await db.deleteFrom('chatThreads').where('id', '=', anyOf(ids)).execute();
  await db.deleteFrom('inquiries').where('id', '=', anyOf(ids)).execute();
}

/** Includes unpaid orders of which only the attempts remain. The period runs from the last payment, delivery or claim. */
async function listExpiredOrderIds(context: Context): Promise<string[]> {
  const retentionStart = getRetentionStart(context, ORDER_RETENTION_YEARS);
  const { rows } = await sql<{ id: string }>`
    with candidates as (
      select id from orders where user_id in ${anonymizedUserIds} and created_at < ${retentionStart}
      union
      select order_id from payment_attempts where user_id in ${anonymizedUserIds} and created_at < ${retentionStart}
    )
    select id from candidates
    where not exists (select from ledger_entries where order_id = candidates.id and created_at >= ${retentionStart})
      and not exists (select from shipments where order_id = candidates.id and delivered_at >= ${retentionStart})
      and not exists (select from order_claims where order_id = candidates.id and closed_at >= ${retentionStart})
  `.execute(context.db);
  return rows.map((row) => row.id);
}

async function purgeOrders({ db }: TransactionContext, orderIds: string[]): Promise<void> {
  const attemptIds = db.selectFrom('paymentAttempts').select('id').where('orderId', '=', anyOf(orderIds));
  await sql`set local mall.is_purging = 'on'`.execute(db);
  await db.deleteFrom('refunds').where('attemptId', '=', anyRowOf(attemptIds)).execute();
  await db.deleteFrom('ledgerEntries').where('orderId', '=', anyOf(orderIds)).execute();
  await db.deleteFrom('paymentAttempts').where('orderId', '=', anyOf(orderIds)).execute();
  await db.deleteFrom('userCoupons').where('usedOrderId', '=', anyOf(orderIds)).execute();
  await db.deleteFrom('orders').where('id', '=', anyOf(orderIds)).execute();
}

/** Such a deposit names its depositor but belongs to no member. */
async function purgeUnknownDeposits(context: Context): Promise<void> {
  await sql`
    delete from deposits
    where outcome = 'unknownAccount' and resolution is not null
      and recorded_at < ${getRetentionStart(context, ORDER_RETENTION_YEARS)}`.execute(context.db);
}

/** Carries out the `retainedWithComplaint` and `retainedWithOrder` rules of data-rules.ts. */
export const purgeRetainedRecordsJob: RecurringJob = {
  name: 'purge-retained-records',
  cron: '10 4 * * *',
  async run(context) {
    for (const ids of chunk(await listExpiredComplaintIds(context), BATCH_SIZE)) {
      await runTransaction(context, (tx) => purgeComplaints(tx, ids));
    }
    for (const ids of chunk(await listExpiredOrderIds(context), BATCH_SIZE)) {
      await runTransaction(context, (tx) => purgeOrders(tx, ids));
    }
    await purgeUnknownDeposits(context);
  },
};
