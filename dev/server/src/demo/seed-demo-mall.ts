import { refreshDashboard } from '@mall/server/features/dashboard/refresh-dashboard';
import type { Context } from '@mall/server/platform/context';
import { seedAccounts } from './accounts.ts';
import { seedBankTransfers } from './bank-transfers.ts';
import { seedBanners } from './banners.ts';
import { seedCardBenefits } from './card-benefits.ts';
import { seedCatalog } from './catalog.ts';
import { seedCommunity } from './community.ts';
import { seedCoupons } from './coupons.ts';
import { seedDiagnostics } from './diagnostics.ts';
import { seedHistory } from './history.ts';
import { refreshLiveStreams } from './live.ts';
import { seedEvents } from './events.ts';
import { seedGifts } from './gifts.ts';
import { sortInboxes } from './notifications.ts';
import { seedOrders } from './orders.ts';
import { seedReviews } from './reviews.ts';
import { refreshSchedule, seedChannels } from './schedule.ts';
import { markSeedComplete, markSeedStarted, readSeedState } from './seed-state.ts';
import { seedSupport } from './support.ts';

type SeedStep = (context: Context) => Promise<unknown>;

/** Run once, in this order, on an empty mall. A step queries for the rows of earlier steps. */
const initialSteps: SeedStep[] = [
  seedAccounts,
  seedCatalog,
  seedBanners,
  seedCoupons,
  seedChannels,
  seedCardBenefits,
  seedOrders,
  seedSupport,
  seedEvents,
  seedBankTransfers,
  seedGifts,
  seedReviews,
  seedCommunity,
  refreshSchedule,
  seedHistory,
  seedDiagnostics,
  sortInboxes,
];

/** Run at every start, because their data follows the present. Each must be safe to repeat. */
const refreshSteps: SeedStep[] = [refreshSchedule, refreshLiveStreams, refreshDashboard];

async function isMallEmpty({ db }: Context): Promise<boolean> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .unionAll(db.selectFrom('products').select('id'))
    .limit(1)
    .execute();
  return rows.length === 0;
}

/** Returns whether the database holds the demo mall. One that has other users or products is left untouched. */
export async function seedDemoMall(context: Context): Promise<boolean> {
  if ((await readSeedState(context.pool)) !== 'complete') {
    if (!(await isMallEmpty(context))) return false;
    await markSeedStarted(context.pool);
    for (const runStep of initialSteps) await runStep(context);
    await markSeedComplete(context.pool);
  }
  for (const runStep of refreshSteps) await runStep(context);
  return true;
}
