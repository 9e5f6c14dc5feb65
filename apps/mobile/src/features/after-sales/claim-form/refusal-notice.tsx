import { getErrorMessage, hasErrorCode } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { ErrorNotice, Notice } from '../../../ui/notice';
import { useUiStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { useAfterSalesStrings } from '../strings';
import type { ClaimForm } from './use-claim-form';

/** Says why the selection cannot be submitted, if it cannot. */
export function RefusalNotice({ claimForm }: { claimForm: ClaimForm }) {
  const t = useAfterSalesStrings();
  const tUi = useUiStrings();
  const format = useFormat();
  const { refundQuery, isEverythingSelected, setEverythingSelected } = claimForm;
  if (hasErrorCode(refundQuery.error, 'returnWindowClosed')) return <ErrorNotice error={refundQuery.error} />;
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
