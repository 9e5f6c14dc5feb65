import type { ClaimCause } from '@mall/core/contract/order-claims';
import { getLastReturnDay, isReturnWindowOpen, listClaimCauses } from '@mall/core/order-claims/claim-rules';
import { RETURN_SHIPPING_FEE_WON } from '@mall/core/returns/return-terms';
import { getServerNow } from '../../../platform/api';
import { RadioGroup } from '../../../ui/choice';
import { useFormat } from '../../../ui/format';
import type { Shipment } from '../order-lines';
import { useAfterSalesStrings } from '../strings';
import { FieldGroup } from './field-group';
import type { ClaimForm } from './use-claim-form';

/** Of `shipments`, the one delivered first sets the deadlines. */
export function CauseField({ claimForm, shipments }: { claimForm: ClaimForm; shipments: Shipment[] }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const causes = listClaimCauses(claimForm.selection.kind, claimForm);
  const [firstDeliveredAt] = shipments.flatMap((shipment) => shipment.deliveredAt ?? []).sort();
  if (causes.length === 1) return null;

  function describeTerms(cause: ClaimCause): string | undefined {
    if (firstDeliveredAt === undefined) return undefined;
    const deliveredAt = new Date(firstDeliveredAt);
    const day = format.day(getLastReturnDay(deliveredAt, cause));
    if (!isReturnWindowOpen(deliveredAt, cause, getServerNow())) return t('form.closed', { day });
    return cause === 'changeOfMind'
      ? t('form.paidUntil', { day, fee: format.won(RETURN_SHIPPING_FEE_WON) })
      : t('form.freeUntil', { day });
  }

  return (
    <FieldGroup title={t('form.cause')}>
      <RadioGroup
        label={t('form.cause')}
        options={causes.map((cause) => ({
          value: cause,
          label: t(`causes.${cause}`),
          description: describeTerms(cause),
        }))}
        value={claimForm.selection.cause}
        onChange={claimForm.setCause}
      />
    </FieldGroup>
  );
}
