import { MAX_CLAIM_REASON_LENGTH } from '@mall/core/contract/order-claims';
import { RETURN_SHIPPING_FEE_WON } from '@mall/core/returns/return-terms';
import { Checkbox } from '../../../ui/choice';
import { TextField } from '../../../ui/form/text-field';
import { useFormat } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { ErrorNotice, Notice } from '../../../ui/notice';
import { SegmentedTabs } from '../../../ui/tabs';
import { useAfterSalesStrings } from '../strings';
import { CauseField } from './cause-field';
import { FieldGroup } from './field-group';
import { LineChoiceRow } from './line-choice-row';
import { RefundPreview } from './refund-preview';
import type { ClaimForm } from './use-claim-form';

const KINDS_AFTER_DELIVERY = ['return', 'exchange'] as const;

export function ClaimFields({ claimForm, reasonLabel }: { claimForm: ClaimForm; reasonLabel: string }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const { lines, selection, form } = claimForm;
  const { kind, cause } = selection;
  const selectedShipments = lines
    .filter((line) => selection.lines.some(({ lineId }) => lineId === line.id))
    .map((line) => line.shipment);

  return (
    <Stack gap={24}>
      {kind !== 'cancellation' && (
        <SegmentedTabs
          label={t('form.kind')}
          options={KINDS_AFTER_DELIVERY.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={claimForm.setKind}
        />
      )}
      <FieldGroup title={t('form.items')}>
        {lines.length > 1 && (
          <Checkbox
            label={t('form.selectAll')}
            value={claimForm.isEverythingSelected}
            onChange={claimForm.setEverythingSelected}
          />
        )}
        <Stack gap={16}>
          {lines.map((line) => (
            <LineChoiceRow key={line.id} claimForm={claimForm} line={line} />
          ))}
        </Stack>
        {kind === 'exchange' && <ErrorNotice error={claimForm.exchangeOptionsQuery.error} />}
      </FieldGroup>
      <CauseField claimForm={claimForm} shipments={selectedShipments} />
      {kind !== 'exchange' && !claimForm.refundQuery.isError && (
        <FieldGroup title={t('refund.title')}>
          <RefundPreview claimForm={claimForm} />
          {selectedShipments.some(({ status }) => status === 'preparing') && (
            <Notice message={t('form.stopNeeded')} />
          )}
        </FieldGroup>
      )}
      {kind === 'exchange' && cause === 'changeOfMind' && (
        <Notice message={t('form.exchangeFee', { fee: format.won(RETURN_SHIPPING_FEE_WON) })} />
      )}
      <TextField
        label={reasonLabel}
        multiline
        characterLimit={MAX_CLAIM_REASON_LENGTH}
        {...form.field('reason')}
      />
    </Stack>
  );
}
