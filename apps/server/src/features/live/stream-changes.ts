import type { Context } from '../../platform/context.ts';
import { homeStreamsCache } from './list-streams.ts';
import { productMomentsCache } from './product-moments.ts';
import { streamsCache } from './stream-queries.ts';

/** Call it after changing a stream's details, products, status or replay. Its rooms then send the difference. */
export function announceStreamChange(context: Context, id: string): void {
  streamsCache.invalidate(context, [id]);
  homeStreamsCache.invalidate(context);
  productMomentsCache.invalidate(context, 'all');
}
