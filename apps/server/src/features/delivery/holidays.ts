import * as holidayPresets from '@hyunbinseo/holidays-kr/all';
import { HOUR_MS } from '@mall/core/time/durations';
import { countDaysBetween, getDayParts, getKstDay, getKstParts, type Day } from '@mall/core/time/kst';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';

/** A write to `holidays` must invalidate it. */
export const holidaysCache = defineCachedValue<ReadonlySet<Day>>({
  name: 'holidays',
  ttlMs: HOUR_MS,
  async load({ db }) {
    const rows = await db.selectFrom('holidays').select('day').execute();
    return new Set(rows.map((row) => row.day));
  },
});

export function getHolidays(context: Context): Promise<ReadonlySet<Day>> {
  return holidaysCache.get(context);
}

/** Counts the days from today to the last known holiday. Delivery dates beyond it may ignore a holiday. */
export async function countCoveredDays(context: Context): Promise<number> {
  const today = getKstDay(context.clock.now());
  const holidays = await getHolidays(context);
  return Math.max(0, ...Array.from(holidays, (day) => countDaysBetween(today, day)));
}

/** Copies each of the library's years once, from the current one on, so that staff edits and deletions stand. */
export async function importHolidays(context: Context): Promise<void> {
  const currentYear = getKstParts(context.clock.now()).year;
  const holidays = Object.values(holidayPresets)
    .flatMap((preset) => Object.entries<readonly string[]>(preset))
    .map(([day, names]) => ({ day, name: names.join(', ') }));

  for (const [year, yearHolidays] of Map.groupBy(holidays, ({ day }) => getDayParts(day).year)) {
    if (year < currentYear) continue;
    await runTransaction(context, async (tx) => {
      const newYear = await tx.db
        .insertInto('importedHolidayYears')
        .values({ year })
        .onConflict((conflict) => conflict.doNothing())
        .returning('year')
        .executeTakeFirst();
      if (!newYear) return;

      await tx.db
        .insertInto('holidays')
        .values(yearHolidays)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      holidaysCache.invalidate(tx);
    });
  }
}
