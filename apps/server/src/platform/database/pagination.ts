import type { Page } from '@mall/core/contract/pagination';
import type { z } from 'zod';
import { ApiError } from '../api-error.ts';
import { assertStorable } from './storable-input.ts';

type SortKey = (string | number | Date)[];

/** Reads the sort key of the previous page's last row. */
export function decodeCursor<Key>(keySchema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    const key = keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    assertStorable(key);
    return key;
  } catch {
    throw new ApiError('invalidInput', 'cursor is not a nextCursor of this list');
  }
}

/** Takes the rows of a query with `limit + 1`; the extra row only shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => SortKey): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
