import { sequenceSchema, type Notification, type SequenceRange } from '@mall/core/contract/notifications';
import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { kindsByType } from '@mall/core/notifications/types';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { publishTransientEvent } from '../../platform/realtime/publish.ts';

const RETENTION_MS = 90 * DAY_MS;
const CATCH_UP_PAGE_SIZE = 100;

function selectNotifications({ db }: Context, userId: string) {
  const kind = sql<string>`${JSON.stringify(kindsByType)}::jsonb ->> notifications.type`;
  const mutedKind = db
    .selectFrom('mutedNotificationKinds')
    .select('kind')
    .where('userId', '=', userId)
    .where('kind', '=', kind);
  return db
    .selectFrom('notifications')
    .select(['type', 'targetId as id', 'sequence', 'message', 'params', 'isRead', 'createdAt'])
    .select((eb) => eb.exists(mutedKind).as('isMuted'))
    .where('userId', '=', userId)
    .$narrowType<Pick<Notification, 'type' | 'params' | 'isMuted'>>();
}

export function listNotifications(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  return fetchPage(selectNotifications(context, userId), { sequence: sequenceSchema }, 'desc', pageQuery);
}

export function listNotificationsAfter(
  context: Context,
  userId: string,
  afterSequence: number,
): Promise<Notification[]> {
  return selectNotifications(context, userId)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(CATCH_UP_PAGE_SIZE)
    .execute();
}

export function countUnread({ db }: Context, userId: string): Promise<{ unreadCount: number }> {
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
}

export async function markRead(
  context: Context,
  userId: string,
  { firstSequence, lastSequence }: SequenceRange,
): Promise<void> {
  await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where((eb) => eb.between('sequence', firstSequence, lastSequence))
    .where('isRead', '=', false)
    .execute();
  publishTransientEvent(context, `user:${userId}`, { type: 'inboxRead' });
}

/** For a record that the member has seen without opening its notifications. */
export async function markTargetRead(context: Context, userId: string, targetId: string): Promise<void> {
  const { numUpdatedRows } = await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('targetId', '=', targetId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) publishTransientEvent(context, `user:${userId}`, { type: 'inboxRead' });
}

export const purgeOldNotificationsJob: RecurringJob = {
  name: 'purge-old-notifications',
  cron: '20 4 * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('notifications')
      .where('createdAt', '<', addDuration(clock.now(), -RETENTION_MS))
      .execute();
  },
};
