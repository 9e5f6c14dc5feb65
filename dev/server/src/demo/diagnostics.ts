import { countEvents } from '@mall/server/features/diagnostics/counters';
import type { Context } from '@mall/server/platform/context';
import { sql } from 'kysely';

// No build has this version, which marks the figures as made up.
const DEMO_VERSION = '0.0.1';

/** Made-up screen views in proportion to the demo orders, and one made-up error. */
export async function seedDiagnostics(context: Context): Promise<void> {
  await sql`
    insert into screen_view_counts (day, app_version, platform, screen, event_count)
    select (created_at at time zone 'Asia/Seoul')::date as day, ${DEMO_VERSION}, 'android', screen, sum(views_per_order)
    from orders, (values ('Product', 14), ('Checkout', 2.3), ('OrderComplete', 1.1)) as funnel (screen, views_per_order)
    group by day, screen`.execute(context.db);
  await countEvents(context, {
    platform: 'android',
    appVersion: DEMO_VERSION,
    osVersion: '16',
    model: 'SM-S938N',
    events: [
      {
        type: 'error',
        source: 'Cart',
        errorName: 'TypeError',
        isFatal: false,
        fingerprint: '000000',
        line: 0,
        column: 0,
      },
    ],
  });
}
