import { isNightTime } from '@mall/core/notifications/night-hours';
import { difference } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf, anyRowOf } from '../../platform/database/expressions.ts';
import type { ConsentKind, HeldNotices } from '../../platform/database/tables.generated.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { storeNotifications } from './store-notifications.ts';

const RELEASE_BATCH_SIZE = 1000;

type MarketingNotice = Selectable<HeldNotices>;

async function filterByConsent({ db }: Context, userIds: string[], kind: ConsentKind): Promise<string[]> {
  const consents = await db
    .selectFrom('consents')
    .select('userId')
    .where('userId', '=', anyOf(userIds))
    .where('kind', '=', kind)
    .where('withdrawnAt', 'is', null)
    .execute();
  return consents.map((consent) => consent.userId);
}

async function holdNotice({ db }: Context, userIds: string[], notice: MarketingNotice) {
  if (userIds.length === 0) return;
  await db
    .insertInto('heldNotices')
    .values({ ...notice, params: JSON.stringify(notice.params) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('heldNoticeRecipients')
    .columns(['causeKey', 'userId'])
    .expression(sql`select ${notice.causeKey}, unnest(${userIds}::uuid[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Reaches only members with the marketing consent. At night, those without the night-time one get it at 08:00. */
export async function sendMarketingNotice(
  context: Context,
  userIds: string[],
  notice: MarketingNotice,
): Promise<void> {
  const consentingIds = await filterByConsent(context, userIds, 'marketing');
  const reachableIds = isNightTime(context.clock.now())
    ? await filterByConsent(context, consentingIds, 'nightMarketing')
    : consentingIds;
  await holdNotice(context, difference(consentingIds, reachableIds), notice);
  await storeNotifications(context, reachableIds, notice);
}

/** Returns the number of recipients released. Sending checks again for a consent withdrawn overnight. */
async function releaseBatch(tx: TransactionContext, notice: MarketingNotice): Promise<number> {
  const batch = tx.db
    .selectFrom('heldNoticeRecipients')
    .select('userId')
    .where('causeKey', '=', notice.causeKey)
    .orderBy('userId')
    .limit(RELEASE_BATCH_SIZE);
  const recipients = await tx.db
    .deleteFrom('heldNoticeRecipients')
    .where('causeKey', '=', notice.causeKey)
    .where('userId', '=', anyRowOf(batch))
    .returning('userId')
    .execute();
  const userIds = recipients.map((recipient) => recipient.userId);
  await sendMarketingNotice(tx, userIds, notice);
  return userIds.length;
}

export const releaseHeldNoticesJob: RecurringJob = {
  name: 'release-held-notices',
  cron: '*/5 * * * *',
  async run(context) {
    for (const notice of await context.db.selectFrom('heldNotices').selectAll().execute()) {
      while (!isNightTime(context.clock.now())) {
        const releasedCount = await runTransaction(context, (tx) => releaseBatch(tx, notice));
        if (releasedCount > 0) continue;
        await context.db.deleteFrom('heldNotices').where('causeKey', '=', notice.causeKey).execute();
        break;
      }
    }
  },
};
