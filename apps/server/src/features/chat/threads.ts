import { maskName } from '@mall/core/accounts/mask-name';
import type { ChatSide, ThreadQueueQuery } from '@mall/core/contract/chat';
import type { MemberOverview } from '@mall/core/contract/inquiries';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { selectUserName } from '../accounts/select-user-name.ts';
import { getMemberOverview } from '../inquiries/subjects.ts';

function selectThreads({ db }: Context) {
  return db
    .selectFrom('chatThreads as thread')
    .selectAll('thread')
    .select((eb) => selectUserName(eb.ref('thread.consultantId')).as('consultantName'));
}

/** With `ownerId`, another member's thread is not found. */
export async function getThread(context: Context, threadId: string, ownerId?: string) {
  const queuePosition = sql<number | null>`case when thread.status = 'waiting' then (
    select count(*) from chat_threads where status = 'waiting' and position <= thread.position
  ) end`;
  let query = selectThreads(context)
    .select(queuePosition.as('queuePosition'))
    .where('thread.id', '=', threadId);
  if (ownerId) query = query.where('thread.userId', '=', ownerId);
  return requireFound(await query.executeTakeFirst(), 'Thread');
}

/** The unread count is that of `side`. */
function selectSummaries(context: Context, side: ChatSide) {
  const otherSide = side === 'member' ? 'consultant' : 'member';
  const lastText = sql<string>`coalesce((
    select text from chat_messages where thread_id = thread.id and kind in ('member', 'consultant')
    order by sequence desc limit 1
  ), '')`;
  const unreadCount = sql<number>`(
    select count(*) from chat_messages
    where thread_id = thread.id and kind = ${otherSide} and sequence > ${sql.ref(`thread.${side}ReadSequence`)}
  )`;
  return selectThreads(context).select([lastText.as('lastText'), unreadCount.as('unreadCount')]);
}

export function listMemberThreads(context: Context, userId: string, pageQuery: PageQuery) {
  const query = selectSummaries(context, 'member').where('thread.userId', '=', userId);
  return fetchPage(query, { 'thread.position': z.int() }, 'desc', pageQuery);
}

/** Open threads come oldest first, and closed ones newest first. */
export async function listThreadQueue(
  context: Context,
  staffId: string,
  { view, ...pageQuery }: ThreadQueueQuery,
) {
  const query = selectSummaries(context, 'consultant')
    .select((eb) => selectUserName(eb.ref('thread.userId')).as('memberName'))
    .where((eb) =>
      view === 'inbox'
        ? eb.or([eb('status', '=', 'waiting'), eb.and({ status: 'active', consultantId: staffId })])
        : eb('status', '=', view),
    );
  const direction = view === 'closed' ? 'desc' : 'asc';
  const page = await fetchPage(query, { 'thread.position': z.int() }, direction, pageQuery);
  return mapPage(page, (thread) => ({ ...thread, memberName: maskName(thread.memberName) }));
}

export async function getThreadMember(context: Context, threadId: string): Promise<MemberOverview> {
  const { userId } = await getThread(context, threadId);
  return getMemberOverview(context, userId);
}

export async function lockThread({ db }: TransactionContext, threadId: string) {
  const query = db.selectFrom('chatThreads').selectAll().where('id', '=', threadId).forNoKeyUpdate();
  return requireFound(await query.executeTakeFirst(), 'Thread');
}

export async function lockOpenThread(tx: TransactionContext, threadId: string) {
  const thread = await lockThread(tx, threadId);
  if (thread.status === 'closed') throw new ApiError('threadClosed', `Thread ${threadId} is closed`);
  return thread;
}
