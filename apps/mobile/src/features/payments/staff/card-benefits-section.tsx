import { cardBenefitInputSchema } from '@mall/core/contract/card-benefits';
import { paymentMethodSchema } from '@mall/core/contract/fields';
import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { PeriodBadge } from '../../console/list/period-badge';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { useConsoleStrings } from '../../console/strings';
import { usePaymentStrings } from '../strings';
import { useCardBenefitStrings } from './strings';

type CardBenefit = ApiResponse<'/api/staff/card-benefits/{id}'>;

const BENEFITS_KEY = ['staff', 'card-benefits'];

function toValues(benefit: CardBenefit | undefined) {
  return {
    paymentMethod: benefit?.paymentMethod ?? 'card',
    discountPercent: benefit?.discountPercent ?? null,
    maxDiscount: benefit?.maxDiscount ?? null,
    minOrder: benefit?.minOrder ?? 0,
    validTo: benefit?.validTo ?? null,
  };
}

function useBenefitTitle() {
  const t = usePaymentStrings();
  return ({ paymentMethod, discountPercent }: CardBenefit) =>
    `${t(`method.${paymentMethod}`)} ${discountPercent}%`;
}

function CardBenefitForm({ id }: { id: string }) {
  const t = useCardBenefitStrings();
  const tPayments = usePaymentStrings();
  const getBenefitTitle = useBenefitTitle();
  const methods = paymentMethodSchema.options.map((value) => ({
    value,
    label: tPayments(`method.${value}`),
  }));
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={BENEFITS_KEY}
      load={() => api.get('/api/staff/card-benefits/{id}', { params })}
      schema={cardBenefitInputSchema}
      toValues={toValues}
      getTitle={(benefit) => (benefit ? getBenefitTitle(benefit) : t('create'))}
      renderHeader={(benefit) =>
        benefit?.isMethodOffered === false && <Notice tone="warning" message={t('notOffered')} />
      }
      fields={[
        { name: 'paymentMethod', type: 'select', label: t('method'), options: methods, half: true },
        { name: 'discountPercent', type: 'number', unit: '%', label: t('percent'), half: true },
        { name: 'minOrder', type: 'won', label: t('minOrder'), half: true },
        { name: 'maxDiscount', type: 'won', label: t('maxDiscount'), half: true },
        { name: 'validTo', type: 'dateTime', label: t('validTo'), hint: t('validToHint') },
      ]}
      create={(body, header) => api.post('/api/staff/card-benefits', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/card-benefits/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/card-benefits/{id}', { params })}
    />
  );
}

export default function CardBenefitsSection() {
  const t = useCardBenefitStrings();
  const tConsole = useConsoleStrings();
  const format = useFormat();
  const getBenefitTitle = useBenefitTitle();
  return (
    <RecordList
      queryKey={BENEFITS_KEY}
      fetchPage={(query) => api.get('/api/staff/card-benefits', { params: { query } })}
      columns={[
        { title: t('benefit'), render: (benefit) => getBenefitTitle(benefit) },
        { title: tConsole('period.status'), render: ({ validTo }) => <PeriodBadge endsAt={validTo} /> },
        { title: t('validTo'), flex: 1.5, render: ({ validTo }) => format.dateTime(validTo) },
        {
          title: t('minOrder'),
          align: 'right',
          tableOnly: true,
          render: ({ minOrder }) => format.won(minOrder),
        },
        { title: t('maxDiscount'), align: 'right', render: ({ maxDiscount }) => format.won(maxDiscount) },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <CardBenefitForm id={id} />}
    />
  );
}
