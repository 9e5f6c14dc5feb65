import type { Context } from '../../../platform/context.ts';
import { couponChecks } from './coupon-checks.ts';
import type { Finding } from './finding.ts';
import { moneyChecks } from './money-checks.ts';
import { stockChecks } from './stock-checks.ts';

// The checks are plain SQL and import no rule, so that a fault in the code that wrote the data cannot hide itself.
const checks = { ...moneyChecks, ...stockChecks, ...couponChecks };

export interface Mismatch extends Finding {
  check: string;
}

/** Returns every mismatch in the books. It reads one snapshot, so the mall can keep selling meanwhile. */
export function auditBooks({ db }: Pick<Context, 'db'>): Promise<Mismatch[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (snapshot) => {
      const mismatches: Mismatch[] = [];
      for (const [check, query] of Object.entries(checks)) {
        const { rows } = await query.execute(snapshot);
        for (const finding of rows) mismatches.push({ check, ...finding });
      }
      return mismatches;
    });
}
