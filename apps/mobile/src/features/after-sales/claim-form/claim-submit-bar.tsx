import { Button } from '../../../ui/button';
import { FormError } from '../../../ui/form/form-error';
import { useFormat } from '../../../ui/format';
import { useAfterSalesStrings } from '../strings';
import { RefusalNotice } from './refusal-notice';
import type { ClaimForm } from './use-claim-form';

/** The button carries the refund, so that it is seen even where the breakdown is scrolled out of view. */
export function ClaimSubmitBar({ claimForm }: { claimForm: ClaimForm }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const { form, selection, refundQuery, canSubmit } = claimForm;
  const action = t(`form.submit.${selection.kind}`);
  const refund = canSubmit && selection.kind !== 'exchange' ? refundQuery.data : undefined;
  return (
    <>
      <RefusalNotice claimForm={claimForm} />
      <FormError form={form} />
      <Button
        label={refund ? t('form.submitWithRefund', { action, refund: format.won(refund.refundWon) }) : action}
        disabled={!canSubmit}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
    </>
  );
}
