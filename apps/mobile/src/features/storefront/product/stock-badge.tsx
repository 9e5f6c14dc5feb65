import { Badge } from '../../../ui/badge';
import { useOfferStrings } from '../../offers/strings';

export function StockBadge({ isSoldOut, lowStock }: { isSoldOut: boolean; lowStock: number | null }) {
  const t = useOfferStrings();
  if (isSoldOut) return <Badge label={t('soldOut')} />;
  if (lowStock === null) return null;
  return <Badge tone="warning" label={t('lowStock', { count: lowStock })} />;
}
