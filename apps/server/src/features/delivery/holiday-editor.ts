import { staffListQuerySchema } from '@mall/core/contract/console';
import { holidayCoverageSchema, holidayInputSchema, holidaySchema } from '@mall/core/contract/holidays';
import { getKstDay } from '@mall/core/time/kst';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { fetchSortedPage, matchesSearch } from '../console/sorted-page.ts';
import { countCoveredDays, holidaysCache } from './holidays.ts';

const MIN_COVERED_DAYS = 90;

export const registerHolidayEditor = defineEditorRoutes({
  table: 'holidays',
  name: 'Holiday',
  inputSchema: holidayInputSchema,
  recordSchema: holidaySchema,
  querySchema: staffListQuerySchema,
  rowSchema: holidaySchema,
  constraintFields: { holidays_day_key: 'day' },
  list(context, query) {
    const upcomingHolidays = context.db
      .selectFrom('holidays')
      .selectAll()
      .select('day as sortKey')
      .where('day', '>=', getKstDay(context.clock.now()))
      .where(matchesSearch(['name', 'day'], query.search));
    return fetchSortedPage(context, upcomingHolidays, 'byDay', query);
  },
  find: ({ db }, id) => db.selectFrom('holidays').selectAll().where('id', '=', id).executeTakeFirst(),
  insert: ({ db }, id, input) =>
    db
      .insertInto('holidays')
      .values({ id, ...input })
      .execute(),
  update: ({ db }, id, input) => db.updateTable('holidays').set(input).where('id', '=', id).execute(),
  invalidateCaches: holidaysCache.invalidate,
});

export function registerHolidayCoverageRoute(api: Api, context: Context): void {
  api.get(
    '/staff/holiday-coverage',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getHolidayCoverage',
        summary: 'Tell how far ahead the holidays are known',
        response: { 200: holidayCoverageSchema },
      },
    },
    async () => {
      const coveredDayCount = await countCoveredDays(context);
      return { coveredDayCount, isSufficient: coveredDayCount >= MIN_COVERED_DAYS };
    },
  );
}
