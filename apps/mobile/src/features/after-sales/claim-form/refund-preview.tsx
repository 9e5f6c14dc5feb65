import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { RefundBreakdown } from '../refund-breakdown';
import { useAfterSalesStrings } from '../strings';
import type { ClaimForm } from './use-claim-form';

export function RefundPreview({ claimForm: { selection, refundQuery } }: { claimForm: ClaimForm }) {
  const t = useAfterSalesStrings();
  if (selection.lines.length === 0) return <Text color="textMuted">{t('form.selectItems')}</Text>;
  if (!refundQuery.data) return <Skeleton height={108} />;

  const isBenefitLost = refundQuery.data.adjustments.some(
    ({ kind, amountWon }) => kind !== 'returnShipping' && amountWon < 0,
  );
  return (
    <>
      <RefundBreakdown refund={refundQuery.data} />
      {isBenefitLost && (
        <Text variant="caption" color="textMuted">
          {t(refundQuery.data.isProvisional ? 'refund.benefitAtRisk' : 'refund.benefitLost')}
        </Text>
      )}
    </>
  );
}
