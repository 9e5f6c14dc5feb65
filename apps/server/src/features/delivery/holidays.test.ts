import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { countCoveredDays, getHolidays, holidaysCache, importHolidays } from './holidays.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;

test('the server starts with the substitute day of Seollal 2027', async () => {
  expect(await getHolidays(context)).toContain('2027-02-09');
});

test('a later import does not bring back a holiday that staff deleted', async () => {
  await db.deleteFrom('holidays').where('day', '=', '2027-03-01').execute();
  holidaysCache.invalidate(context);
  await importHolidays(context);
  expect(await getHolidays(context)).not.toContain('2027-03-01');
});

test('coverage counts the days up to the last known holiday', async () => {
  await db.deleteFrom('holidays').where('day', '>', '2027-02-09').execute();
  holidaysCache.invalidate(context);
  expect(await countCoveredDays(context)).toBe(29);
});
