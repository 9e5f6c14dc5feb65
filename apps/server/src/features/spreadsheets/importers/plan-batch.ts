import type { ImportKind } from '@mall/core/contract/spreadsheets';
import type { DepositRow } from '@mall/core/spreadsheets/deposit-layout';
import type { ProductRow } from '@mall/core/spreadsheets/product-layout';
import type { TrackingRow } from '@mall/core/spreadsheets/tracking-layout';
import type { Context } from '../../../platform/context.ts';
import type { BatchPlan } from './batch-plan.ts';
import { planDepositRows } from './plan-deposit-rows.ts';
import { planProductRows } from './plan-product-rows.ts';
import { planTrackingRows } from './plan-tracking-rows.ts';

function planRows(context: Context, kind: ImportKind, rows: unknown[]): Promise<BatchPlan> {
  switch (kind) {
    case 'products':
      return planProductRows(context, rows as ProductRow[]);
    case 'trackingNumbers':
      return planTrackingRows(context, rows as TrackingRow[]);
    case 'deposits':
      return planDepositRows(context, rows as DepositRow[]);
  }
}

/** `rowsJson` is one of the batches that `readImportFile` returned for `kind`. */
export async function planBatch(context: Context, kind: ImportKind, rowsJson: string) {
  const rows = JSON.parse(rowsJson) as unknown[];
  return { ...(await planRows(context, kind, rows)), rowCount: rows.length };
}
