import { getErrorMessage } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { Skeleton } from '../../../ui/skeleton';
import { useUiStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { RefundBreakdown } from '../refund-breakdown';
import { useAfterSalesStrings } from '../strings';
import type { ClaimForm } from './use-claim-form';

/** Says why the selection cannot be submitted, if it cannot. */
export function RefusalNotice({ claimForm }: { claimForm: ClaimForm }) {
  const t = useAfterSalesStrings();
  const tUi = useUiStrings();
  const format = useFormat();
  const { refundQuery, isEverythingSelected, setEverythingSelected } = claimForm;
  if (refundQuery.isError) {
    const retryAction = { label: tUi('retry'), onPress: () => refundQuery.refetch() };
    return <Notice tone="warning" message={getErrorMessage(refundQuery.error)} action={retryAction} />;
  }
  if (!refundQuery.data || refundQuery.isPlaceholderData || refundQuery.data.refundWon >= 0) return null;

  const selectRestAction = { label: t('form.selectRest'), onPress: () => setEverythingSelected(true) };
  return (
    <Notice
      tone="warning"
      title={t('form.notAlone')}
      message={t('form.notAloneMessage', { excess: format.won(-refundQuery.data.refundWon) })}
      action={isEverythingSelected ? undefined : selectRestAction}
    >
      {isEverythingSelected && (
        <Text variant="caption" color="warning">
          {t('form.restUnavailable')}
        </Text>
      )}
    </Notice>
  );
}

export function RefundPreview({ claimForm: { selection, refundQuery } }: { claimForm: ClaimForm }) {
  const t = useAfterSalesStrings();
  if (selection.lines.length === 0 || refundQuery.isError)
    return <Text color="textMuted">{t('form.selectItems')}</Text>;
  if (!refundQuery.data) return <Skeleton height={108} />;

  const isBenefitLost = refundQuery.data.adjustments.some(
    ({ kind, amountWon }) => kind !== 'returnShipping' && amountWon < 0,
  );
  return (
    <>
      <RefundBreakdown refund={refundQuery.data} />
      {isBenefitLost && (
        <Text variant="caption" color="textMuted">
          {t('refund.benefitLost')}
        </Text>
      )}
    </>
  );
}
