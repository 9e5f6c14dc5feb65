import type { Dashboard } from '@mall/core/contract/dashboard';
import { addDays, getKstDay, getKstDayStart, type Day } from '@mall/core/time/kst';
import { range, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { listLowStock } from './low-stock.ts';
import { sumSales, type Bucket } from './metrics.ts';
import { readMetrics } from './rollups.ts';

const SHOWN_COUPON_COUNT = 8;

async function loadBucketsByDay(
  { db }: Context,
  source: RawBuilder<Bucket>,
  from: Date,
): Promise<Map<Day, Bucket[]>> {
  const buckets = await db
    .selectFrom(source.as('buckets'))
    .selectAll()
    .where('bucketStart', '>=', from)
    .execute();
  return Map.groupBy(buckets, ({ bucketStart }) => getKstDay(bucketStart));
}

// A join would be planned as a scan of every coupon. Null for a deleted one.
const couponName = sql<string | null>`(select name from coupons where id = subject_id)`;

function listMostUsedCoupons({ db }: Context, source: RawBuilder<Bucket>, from: Date) {
  return db
    .selectFrom(source.as('buckets'))
    .select((eb) => [
      'subjectId as id',
      couponName.as('name'),
      eb.fn.sum<number>('itemCount').as('useCount'),
      eb.fn.sum<number>('total').as('discountWon'),
    ])
    .where('bucketStart', '>=', from)
    .groupBy('subjectId')
    .having(couponName, 'is not', null)
    .$narrowType<{ id: string; name: string }>()
    .orderBy('useCount', 'desc')
    .orderBy('id')
    .limit(SHOWN_COUPON_COUNT)
    .execute();
}

function sumReplies(buckets: Bucket[] = []) {
  return {
    replyCount: sumBy(buckets, ({ itemCount }) => itemCount),
    totalWaitSeconds: sumBy(buckets, ({ total }) => total),
  };
}

export function getDashboard(context: Context, dayCount: number): Promise<Dashboard> {
  const from = getKstDayStart(context.clock.now(), 1 - dayCount);
  const days = range(dayCount).map((dayOffset) => addDays(getKstDay(from), dayOffset));

  return readMetrics(context, async (tx, selectBuckets) => {
    const sales = await loadBucketsByDay(tx, selectBuckets('sales'), from);
    const chatReplies = await loadBucketsByDay(tx, selectBuckets('chatReplies'), from);
    const inquiryReplies = await loadBucketsByDay(tx, selectBuckets('inquiryReplies'), from);
    return {
      days: days.map((day) => ({
        day,
        ...sumSales(sales.get(day)),
        chats: sumReplies(chatReplies.get(day)),
        inquiries: sumReplies(inquiryReplies.get(day)),
      })),
      coupons: await listMostUsedCoupons(tx, selectBuckets('couponUse'), from),
      lowStock: await listLowStock(tx),
    };
  });
}
