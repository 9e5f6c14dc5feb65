import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { trackLowStock } from './low-stock.ts';
import { rollUpMetrics } from './rollups.ts';

/** `rollUpMetrics` locks the watermark, which makes concurrent refreshes run one after the other. */
export function refreshDashboard(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    await rollUpMetrics(tx);
    await trackLowStock(tx);
  });
}
