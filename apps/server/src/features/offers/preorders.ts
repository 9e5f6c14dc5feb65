import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';

interface SourcedLine {
  productId: string;
  broadcastId: string | null;
}

/** Returns a lookup of when a line's broadcast starts, which is null unless that is upcoming and features the product. */
export async function loadPreorderStarts({ db, clock }: Context, lines: readonly SourcedLine[]) {
  const broadcastIds = lines.flatMap((line) => line.broadcastId ?? []);
  if (broadcastIds.length === 0) return () => null;

  const rows = await db
    .selectFrom('broadcasts')
    .innerJoin('broadcastProducts', 'broadcastProducts.broadcastId', 'broadcasts.id')
    .select(['broadcastId', 'productId', 'startsAt'])
    .where('broadcasts.id', '=', anyOf(broadcastIds))
    .where('startsAt', '>', clock.now())
    .execute();
  return ({ productId, broadcastId }: SourcedLine) =>
    rows.find((row) => row.broadcastId === broadcastId && row.productId === productId)?.startsAt ?? null;
}
