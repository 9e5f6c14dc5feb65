import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { PeriodBadge } from '../../console/list/period-badge';
import { PictureCell } from '../../console/list/picture-cell';
import { RecordList } from '../../console/record-list';
import { useConsoleStrings } from '../../console/strings';
import { BannerForm } from './banner-form';
import { useStorefrontEditorStrings } from './strings';

export default function BannersSection() {
  const t = useStorefrontEditorStrings();
  const tConsole = useConsoleStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={['staff', 'banners']}
      searchLabel={t('search')}
      fetchPage={(query) => api.get('/api/staff/banners', { params: { query } })}
      columns={[
        {
          title: t('title'),
          flex: 3,
          render: ({ image, title }) => <PictureCell path={image} title={title} />,
        },
        {
          title: tConsole('period.status'),
          render: ({ startsAt, endsAt }) => <PeriodBadge startsAt={startsAt} endsAt={endsAt} />,
        },
        { title: t('linkKind'), render: ({ linkKind }) => t(`linkKinds.${linkKind}`) },
        { title: t('endsAt'), flex: 1.5, render: ({ endsAt }) => endsAt && format.dateTime(endsAt) },
        { title: tConsole('form.position'), align: 'right', render: (banner) => banner.position },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <BannerForm id={id} />}
    />
  );
}
