import type { ProductSort } from '@mall/core/search/listing-options';
import { sql, type Expression, type SqlBool } from 'kysely';

/** A set of equally relevant listings. */
export interface MatchTier {
  /** Every listing of this tier, and of the more relevant ones, has these in its search text. */
  substrings: string[];
  condition: Expression<SqlBool>;
}

function containsAll(substrings: string[]): Expression<SqlBool> {
  const tests = substrings.map(
    (substring) => sql`strpos(search_text, normalize_search_text(${substring})) > 0`,
  );
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

/**
 * Splits the listings that have every word into tiers, most relevant first. A Korean compound ends with the thing
 * that it names, so for 김치 a title with 포기김치 ranks above one with 김치냉장고.
 */
export function listMatchTiers(words: string[], sort: ProductSort): MatchTier[] {
  const lastWord = words.at(-1);
  if (sort !== 'relevance' || lastWord === undefined)
    return [{ substrings: words, condition: containsAll(words) }];

  const wordsWithEnding = words.with(-1, `${lastWord} `);
  return [
    { substrings: wordsWithEnding, condition: containsAll(wordsWithEnding) },
    { substrings: words, condition: sql`${containsAll(words)} and not ${containsAll(wordsWithEnding)}` },
  ];
}
