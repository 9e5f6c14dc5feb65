import type { DiagnosticReport } from '@mall/core/contract/diagnostics';
import { addDays, getKstDay, type Day } from '@mall/core/time/kst';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { getDashboard } from '../dashboard/get-dashboard.ts';

const MAX_VERSION_COUNT = 20;
const MAX_ERROR_COUNT = 50;

async function getFunnel(
  context: Context,
  firstDay: Day,
  dayCount: number,
): Promise<DiagnosticReport['funnel']> {
  const screens = await context.db
    .selectFrom('screenViewCounts')
    .select((eb) => ['screen', eb.fn.sum<number>('eventCount').as('viewCount')])
    .where('day', '>=', firstDay)
    .groupBy('screen')
    .execute();
  const countViews = (name: string) => screens.find(({ screen }) => screen === name)?.viewCount ?? 0;
  // A bank transfer is paid outside the app, so the last step comes from the orders.
  const { days } = await getDashboard(context, dayCount);
  return [
    { step: 'viewed', count: countViews('Product') },
    { step: 'checkout', count: countViews('Checkout') + countViews('CheckoutSheet') },
    { step: 'ordered', count: countViews('OrderComplete') },
    { step: 'paid', count: sumBy(days, (day) => day.orderCount) },
  ];
}

async function listVersions({ db }: Context, firstDay: Day) {
  const { rows } = await sql<DiagnosticReport['versions'][number]>`
    with views as (
      select app_version, sum(event_count) as view_count
      from screen_view_counts where day >= ${firstDay} group by app_version
    ), errors as (
      select app_version, sum(event_count) as error_count, sum(event_count) filter (where is_fatal) as crash_count
      from app_error_counts where day >= ${firstDay} group by app_version
    )
    select app_version, coalesce(view_count, 0) as view_count, coalesce(error_count, 0) as error_count,
      coalesce(crash_count, 0) as crash_count
    from views full join errors using (app_version)
    order by greatest(view_count, error_count) desc, app_version
    limit ${MAX_VERSION_COUNT}`.execute(db);
  return rows;
}

async function listTopErrors({ db }: Context, firstDay: Day) {
  const { rows } = await sql<DiagnosticReport['errors'][number]>`
    with device_counts as (
      select app_version, fingerprint, source, error_name, position, is_fatal, device, sum(event_count) as event_count
      from app_error_counts where day >= ${firstDay}
      group by app_version, fingerprint, source, error_name, position, is_fatal, device
    )
    select app_version, fingerprint, source, error_name, position, is_fatal, sum(event_count) as count,
      (array_agg(device order by event_count desc))[1] as top_device
    from device_counts
    group by app_version, fingerprint, source, error_name, position, is_fatal
    order by count desc, fingerprint
    limit ${MAX_ERROR_COUNT}`.execute(db);
  return rows;
}

export async function getDiagnosticReport(context: Context, dayCount: number): Promise<DiagnosticReport> {
  const firstDay = addDays(getKstDay(context.clock.now()), 1 - dayCount);
  const [funnel, versions, errors] = await Promise.all([
    getFunnel(context, firstDay, dayCount),
    listVersions(context, firstDay),
    listTopErrors(context, firstDay),
  ]);
  return { funnel, versions, errors };
}
