import { getReplaySeconds, type RecordingSpan } from '@mall/core/live/chapters';
import type { TransactionContext } from '../../platform/context.ts';

/** A product's chapter starts at its first pin. */
export async function recordPin(
  { db, clock }: TransactionContext,
  liveStreamId: string,
  productId: string,
): Promise<void> {
  await db
    .updateTable('liveStreamProducts')
    .set({ firstPinnedAt: clock.now() })
    .where((eb) => eb.and({ liveStreamId, productId }))
    .where('firstPinnedAt', 'is', null)
    .execute();
}

export async function saveChapters(
  { db }: TransactionContext,
  liveStreamId: string,
  spans: RecordingSpan[],
): Promise<void> {
  const products = await db
    .selectFrom('liveStreamProducts')
    .select(['productId', 'firstPinnedAt'])
    .where('liveStreamId', '=', liveStreamId)
    .execute();
  for (const { productId, firstPinnedAt } of products) {
    if (firstPinnedAt === null) continue;
    await db
      .updateTable('liveStreamProducts')
      .set({ chapterSeconds: getReplaySeconds(spans, firstPinnedAt) })
      .where((eb) => eb.and({ liveStreamId, productId }))
      .execute();
  }
}
