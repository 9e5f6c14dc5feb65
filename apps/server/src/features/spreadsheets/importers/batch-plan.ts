import type { Findings } from '@mall/core/spreadsheets/report';
import type { TransactionContext } from '../../../platform/context.ts';

/** What a batch of rows would change. The preview reports it; applying plans again and calls `write`. */
export interface BatchPlan extends Findings {
  write: (tx: TransactionContext, importId: string) => Promise<unknown>;
}
