import type { TransactionContext } from '../../platform/context.ts';
import { moveStock } from '../catalog/move-stock.ts';
import type { Claim } from './claimable-order.ts';

function moveUnits(tx: TransactionContext, causeKey: string, skuIds: string[], deltaPerUnit: number) {
  const moves = Array.from(
    Map.groupBy(skuIds, (skuId) => skuId),
    ([skuId, units]) => ({ skuId, delta: units.length * deltaPerUnit }),
  );
  return moveStock(tx, causeKey, moves);
}

function listReplacementSkuIds(claim: Claim): string[] {
  return claim.units.flatMap((unit) => unit.replacementSkuId ?? []);
}

export function restockUnits(tx: TransactionContext, claim: Claim): Promise<void> {
  const skuIds = claim.units.map((unit) => unit.skuId);
  return moveUnits(tx, `restock:${claim.id}`, skuIds, 1);
}

export function holdReplacements(tx: TransactionContext, claim: Claim): Promise<void> {
  return moveUnits(tx, `replacementHold:${claim.id}`, listReplacementSkuIds(claim), -1);
}

export function releaseReplacements(tx: TransactionContext, claim: Claim): Promise<void> {
  return moveUnits(tx, `replacementRelease:${claim.id}`, listReplacementSkuIds(claim), 1);
}
