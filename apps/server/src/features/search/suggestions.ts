import type { Suggestions } from '@mall/core/contract/search';
import { removeLastKeystroke, retypeInHangul, splitQueryWords } from '@mall/core/search/typed-query';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { getListedProducts } from '../offers/product-summaries.ts';
import { getProductIdPage } from './listing-cache.ts';

const SAMPLED_PRODUCT_COUNT = 20;
const KEYWORD_COUNT = 4;
const PRODUCT_COUNT = 6;

/** Replaces the last word of `query` with the words of `titles` that contain it, the most frequent first. */
async function completeLastWord({ db }: Context, query: string, titles: string[]): Promise<string[]> {
  const queryWords = splitQueryWords(query);
  const titleWords = titles.join(' ').match(/[\p{L}\p{N}]+/gu) ?? [];
  const { rows } = await sql<{ word: string }>`
    select word from unnest(${titleWords}::text[]) as word
    group by word
    having strpos(build_search_text(word), normalize_search_text(${queryWords.at(-1)})) > 0
    order by count(*) desc, length(word), word
    limit ${KEYWORD_COUNT}
  `.execute(db);
  return rows.map(({ word }) => queryWords.with(-1, word).join(' '));
}

/** Suggests for the text as typed or, if that finds nothing, for what the shopper probably means. */
export async function getSuggestions(context: Context, typedText: string): Promise<Suggestions> {
  for (const q of [typedText, removeLastKeystroke(typedText), retypeInHangul(typedText)]) {
    if (!q) continue;
    const page = await getProductIdPage(context, { q, sort: 'relevance', limit: SAMPLED_PRODUCT_COUNT });
    const products = await getListedProducts(context, page.items);
    if (products.length === 0) continue;

    const titles = products.map((product) => product.title);
    return {
      keywords: await completeLastWord(context, q, titles),
      products: products.slice(0, PRODUCT_COUNT),
    };
  }
  return { keywords: [], products: [] };
}
