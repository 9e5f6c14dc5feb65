import type { Claim } from './order-lines';
import { useAfterSalesStrings } from './strings';

export function useClaimTitle() {
  const t = useAfterSalesStrings();
  return ({ kind, status }: Pick<Claim, 'kind' | 'status'>) =>
    t(`statuses.${status}`, { kind: t(`kinds.${kind}`) });
}
