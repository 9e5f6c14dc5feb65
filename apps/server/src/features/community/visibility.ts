import { maskName } from '@mall/core/accounts/mask-name';
import { sql } from 'kysely';

/** Hidden content is visible to its author only, and a member sees nothing by those whom they blocked. */
export function isVisibleTo(viewerId: string | undefined, tableName: 'posts' | 'postComments') {
  const table = sql.table(tableName);
  if (viewerId === undefined) return sql<boolean>`${table}.hidden_reason is null`;
  return sql<boolean>`(${table}.hidden_reason is null or ${table}.user_id = ${viewerId}) and not exists (
    select from member_blocks where member_blocks.user_id = ${viewerId} and blocked_user_id = ${table}.user_id
  )`;
}

export function addMaskedAuthor<Row extends { userId: string; authorName: string }>(row: Row) {
  const { userId, authorName, ...content } = row;
  return { ...content, author: { id: userId, name: maskName(authorName) } };
}
