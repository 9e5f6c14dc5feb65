import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { PeriodBadge } from '../../console/list/period-badge';
import { RecordList } from '../../console/record-list';
import { useConsoleStrings } from '../../console/strings';
import { useCouponText } from '../use-coupon-text';
import { CouponForm, useSourceOptions } from './coupon-form';
import { useCouponEditorStrings } from './strings';

export default function CouponsSection() {
  const t = useCouponEditorStrings();
  const tConsole = useConsoleStrings();
  const format = useFormat();
  const sourceOptions = useSourceOptions();
  const { describeDiscount } = useCouponText();
  return (
    <RecordList
      queryKey={['staff', 'coupons']}
      searchLabel={t('search')}
      filters={{ source: { label: t('source'), options: sourceOptions } }}
      fetchPage={(query) => api.get('/api/staff/coupons', { params: { query } })}
      columns={[
        { title: t('name'), render: (coupon) => coupon.name },
        { title: t('source'), tableOnly: true, render: (coupon) => t(`sources.${coupon.source}`) },
        {
          title: tConsole('period.status'),
          flex: 0.7,
          render: ({ validFrom, validTo }) => <PeriodBadge startsAt={validFrom} endsAt={validTo} />,
        },
        { title: t('value'), render: (coupon) => describeDiscount(coupon) },
        {
          title: t('validTo'),
          flex: 1.3,
          tableOnly: true,
          render: ({ validTo }) => validTo && format.dateTime(validTo),
        },
        {
          title: t('totalLimit'),
          align: 'right',
          render: ({ claimedCount, totalLimit }) =>
            totalLimit !== null && `${format.number(claimedCount)} / ${format.number(totalLimit)}`,
        },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <CouponForm id={id} />}
    />
  );
}
