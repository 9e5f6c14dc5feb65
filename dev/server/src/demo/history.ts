import { getKstDayStart } from '@mall/core/time/kst';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { sql } from 'kysely';
import { insertReplies } from './history/insert-replies.ts';
import { insertSales } from './history/insert-sales.ts';
import { HISTORY_DAYS, planSales } from './history/plan-sales.ts';

const FAMILY_NAMES = ['김', '이', '박', '최', '정', '강', '조', '윤', '장', '임'];
const GIVEN_NAMES = ['영숙', '미경', '정희', '은주', '현정', '지영', '수진', '성호', '영수', '민재'];

async function insertShoppers({ db, clock }: Context): Promise<string[]> {
  const createdAt = getKstDayStart(clock.now(), -HISTORY_DAYS - 1);
  const names = FAMILY_NAMES.flatMap((familyName) => GIVEN_NAMES.map((givenName) => familyName + givenName));
  const shoppers = await db
    .insertInto('users')
    .values(
      names.map((name, index) => ({
        name,
        email: `past-shopper${index}@example.com`,
        phone: `0100088${String(index).padStart(4, '0')}`,
        createdAt,
      })),
    )
    .returning('id')
    .execute();
  return shoppers.map(({ id }) => id);
}

/** A made-up month of orders, chats and inquiries for the dashboard. It needs the TV schedule. */
export function seedHistory(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    await sql`select setseed(0.5)`.execute(tx.db);
    const shopperIds = await insertShoppers(tx);
    await planSales(tx, shopperIds);
    await insertSales(tx);
    await insertReplies(tx, shopperIds);
  });
}
