import { sql, type Expression, type RawBuilder } from 'kysely';

/** A subquery runs only for the rows of a page, whereas a join may run for a whole queue before it is sorted. */
export function selectUserName(userId: Expression<string>): RawBuilder<string>;
export function selectUserName(userId: Expression<string | null>): RawBuilder<string | null>;
export function selectUserName(userId: Expression<string | null>): RawBuilder<string | null> {
  return sql`(select name from users where users.id = ${userId})`;
}
