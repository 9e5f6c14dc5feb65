import { maskName } from '@mall/core/accounts/mask-name';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { ContentKind, ModerationQuery } from '@mall/core/contract/moderation';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { selectUserName } from '../accounts/select-user-name.ts';

interface ContentRow {
  kind: ContentKind;
  id: string;
  /** A review's product, a comment's post, or a post itself. */
  parentId: string;
  userId: string;
  text: string;
  photoIds: string[];
  hiddenReason: string | null;
  createdAt: Date;
}

// PostgreSQL pushes conditions into each branch and merges their index scans in order.
const allContent = sql<ContentRow>`(
  select 'review'::text as kind, id, product_id as parent_id, user_id, text, photo_ids, hidden_reason, created_at
  from reviews
  union all
  select 'post'::text, id, id, user_id, text, photo_ids, hidden_reason, created_at from posts
  union all
  select 'comment'::text, id, post_id, user_id, text, '{}'::uuid[], hidden_reason, created_at from post_comments
)`;

const subject = sql<string | null>`case content.kind
  when 'review' then (select title from products where products.id = content.parent_id)
  when 'comment' then (select left(posts.text, 100) from posts where posts.id = content.parent_id)
end`;

function selectContent({ db }: Context) {
  return db
    .selectFrom(allContent.as('content'))
    .selectAll('content')
    .select((eb) => [
      'content.userId as authorId',
      selectUserName(eb.ref('content.userId')).as('authorName'),
      subject.as('subject'),
      jsonArrayFrom(
        eb
          .selectFrom('contentReports')
          .select(['reason', eb.fn.countAll<number>().as('count')])
          .whereRef('contentId', '=', 'content.id')
          .where('isOpen', '=', true)
          .groupBy('reason'),
      ).as('openReports'),
    ]);
}

function maskAuthor<Row extends { authorName: string }>(row: Row): Row {
  return { ...row, authorName: maskName(row.authorName) };
}

export function selectReportedIds({ db }: Context) {
  return db.selectFrom('contentReports').select('contentId').distinct().where('isOpen', '=', true);
}

export async function getContent(context: Context, contentId: string) {
  const content = await selectContent(context).where('content.id', '=', contentId).executeTakeFirst();
  return maskAuthor(requireFound(content, 'Content'));
}

export async function listContent(context: Context, { status, kind, ...pageQuery }: ModerationQuery) {
  let query = selectContent(context);
  if (status === 'reported') query = query.where('content.id', '=', anyRowOf(selectReportedIds(context)));
  if (status === 'hidden') query = query.where('hiddenReason', 'is not', null);
  if (kind) query = query.where('content.kind', '=', kind);
  const sortKey = { 'content.createdAt': instantSchema, 'content.id': idSchema };
  return mapPage(await fetchPage(query, sortKey, 'desc', pageQuery), maskAuthor);
}
