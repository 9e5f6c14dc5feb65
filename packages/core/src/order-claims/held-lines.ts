import type { ClaimKind, ClaimStatus } from '../contract/claim-states.ts';
import { sumAmounts } from '../pricing/discounts.ts';

interface OrderLine {
  id: string;
  productId: string;
  optionId: string | null;
  optionLabel: string | null;
  qty: number;
}

interface Claim {
  kind: ClaimKind;
  status: ClaimStatus;
  lines: readonly {
    lineId: string;
    qty: number;
    skuId: string;
    optionLabel: string | null;
    replacementSkuId: string | null;
    replacementLabel: string | null;
  }[];
}

function listSkuChanges(lineId: string, claim: Claim, isRemoving: boolean) {
  return claim.lines
    .filter((line) => line.lineId === lineId)
    .flatMap(({ skuId, optionLabel, qty, replacementSkuId, replacementLabel }) => {
      const removal = { skuId, optionLabel, qty: -qty };
      if (replacementSkuId !== null && claim.status === 'completed') {
        return [removal, { skuId: replacementSkuId, optionLabel: replacementLabel, qty }];
      }
      return isRemoving ? [removal] : [];
    });
}

/** Splits `line` by the options that its units have after exchanges, without the units of claims that are `isRemoving`. */
export function listHeldLines<Line extends OrderLine>(
  line: Line,
  claims: readonly Claim[],
  isRemoving: (claim: Claim) => boolean,
): Line[] {
  const changes = [
    { skuId: line.optionId ?? line.productId, optionLabel: line.optionLabel, qty: line.qty },
    ...claims.flatMap((claim) => listSkuChanges(line.id, claim, isRemoving(claim))),
  ];
  return [...new Set(changes.map(({ skuId }) => skuId))]
    .map((skuId) => {
      const skuChanges = changes.filter((change) => change.skuId === skuId);
      return {
        ...line,
        optionId: skuId === line.productId ? null : skuId,
        optionLabel: skuChanges[0]?.optionLabel ?? null,
        qty: sumAmounts(skuChanges, ({ qty }) => qty),
      };
    })
    .filter(({ qty }) => qty > 0);
}
