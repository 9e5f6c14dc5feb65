import { sql, type Expression, type SqlBool } from 'kysely';
import { containsText } from './expressions.ts';

/**
 * The test that a GIN index on `list_search_grams(indexedText)` answers. It passes every row that has `substrings`,
 * and a few that have only their grams.
 */
export function containsGrams(indexedText: Expression<string>, substrings: string[]): Expression<SqlBool> {
  const grams = substrings.map((substring) => sql`list_query_grams(${substring})`);
  // The subquery hides the grams. For ones that most rows have, the planner would compute every row's grams instead.
  return sql`list_search_grams(${indexedText}) @> (select ${sql.join(grams, sql` || `)})`;
}

/** `containsText` for a `column` that has a GIN index on `list_search_grams(normalize_search_text(column))`. */
export function containsIndexedText(column: Expression<string | null>, text: string): Expression<SqlBool> {
  return sql`(${containsGrams(sql`normalize_search_text(${column})`, [text])} and ${containsText(column, text)})`;
}
