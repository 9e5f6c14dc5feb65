import { Checkbox } from '../../../ui/choice';
import { SelectField } from '../../../ui/form/select-field';
import { Row, Stack } from '../../../ui/layout';
import { Stepper } from '../../../ui/stepper';
import { LineRow } from '../../orders/line-row';
import type { ClaimableLine } from '../order-lines';
import { useAfterSalesStrings } from '../strings';
import type { ClaimForm } from './use-claim-form';

export function LineChoiceRow({ claimForm, line }: { claimForm: ClaimForm; line: ClaimableLine }) {
  const t = useAfterSalesStrings();
  const { selection, exchangeOptionsQuery, setLineChoice } = claimForm;
  const choice = selection.lines.find(({ lineId }) => lineId === line.id);
  const replacementOptions = (exchangeOptionsQuery.data?.options ?? [])
    .filter(({ lineId }) => lineId === line.id)
    .map(({ skuId, label, isSoldOut }) => ({
      value: skuId,
      label: label ?? line.title,
      description: isSoldOut ? t('form.soldOut') : undefined,
      disabled: isSoldOut,
    }));

  const stepper = choice && line.qty > 1 && (
    <Stepper
      label={t('form.quantityOf', { title: line.title })}
      value={choice.qty}
      max={line.qty}
      onChange={(qty) => setLineChoice({ ...choice, qty })}
    />
  );
  return (
    <Stack gap={12}>
      <Row align="flex-start" style={{ marginLeft: -12 }}>
        <Checkbox
          hideLabel
          label={[line.title, line.optionLabel].filter(Boolean).join(' ')}
          value={choice !== undefined}
          onChange={(isSelected) => setLineChoice({ lineId: line.id, qty: isSelected ? line.qty : 0 })}
        />
        <Stack flex>
          <LineRow line={{ ...line, qty: choice?.qty ?? line.qty }} quantityControl={stepper} />
        </Stack>
      </Row>
      {choice && selection.kind === 'exchange' && line.optionId !== null && (
        <SelectField
          label={t('form.replacement')}
          placeholder={t('form.sameOption')}
          options={replacementOptions}
          value={choice.replacementSkuId ?? null}
          onChange={(replacementSkuId) => setLineChoice({ ...choice, replacementSkuId })}
        />
      )}
    </Stack>
  );
}
