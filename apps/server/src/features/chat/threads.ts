import { maskName } from '@mall/core/accounts/mask-name';
import type { ChatSide, ThreadQueueQuery } from '@mall/core/contract/chat';
import type { MemberOverview } from '@mall/core/contract/inquiries';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { getMemberOverview } from '../inquiries/subjects.ts';

const positionCursorSchema = z.tuple([z.int()]);

function selectThreads({ db }: Context) {
  return db
    .selectFrom('chatThreads as thread')
    .leftJoin('users as consultant', 'consultant.id', 'thread.consultantId')
    .selectAll('thread')
    .select('consultant.name as consultantName');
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

export async function listMemberThreads(context: Context, userId: string, { cursor, limit }: PageQuery) {
  const [before] = decodeCursor(positionCursorSchema, cursor) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await selectSummaries(context, 'member')
    .where('thread.userId', '=', userId)
    .where('thread.position', '<', before)
    .orderBy('thread.position', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, (thread) => [thread.position]);
}

/** Open threads come oldest first, and closed ones newest first. */
export async function listThreadQueue(
  context: Context,
  staffId: string,
  { view, cursor, limit }: ThreadQueueQuery,
) {
  const [direction, comparison] = view === 'closed' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const after = decodeCursor(positionCursorSchema, cursor);
  let query = selectSummaries(context, 'consultant')
    .innerJoin('users as member', 'member.id', 'thread.userId')
    .select('member.name as memberName')
    .where((eb) =>
      view === 'inbox'
        ? eb.or([eb('status', '=', 'waiting'), eb.and({ status: 'active', consultantId: staffId })])
        : eb('status', '=', view),
    );
  if (after) query = query.where('thread.position', comparison, after[0]);
  const rows = await query
    .orderBy('thread.position', direction)
    .limit(limit + 1)
    .execute();
  const threads = rows.map((row) => ({ ...row, memberName: maskName(row.memberName) }));
  return buildPage(threads, limit, (thread) => [thread.position]);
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
