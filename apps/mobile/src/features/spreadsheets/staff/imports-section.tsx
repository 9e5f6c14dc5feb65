import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordList } from '../../console/record-list';
import { NEW_RECORD_ID } from '../../console/use-console';
import { ImportPage, STATUS_TONES } from './import-page';
import { useImportStrings } from './import-strings';
import { IMPORTS_QUERY_KEY } from './queries';
import { UploadPage } from './upload-page';

export default function ImportsSection() {
  const t = useImportStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={IMPORTS_QUERY_KEY}
      emptyTitle={t('empty')}
      createLabel={t('create')}
      fetchPage={({ cursor }) => api.get('/api/staff/imports', { params: { query: { cursor } } })}
      columns={[
        { title: t('file'), flex: 3, render: (item) => item.fileName },
        {
          title: t('status'),
          render: ({ status }) => <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />,
        },
        { title: t('kind'), render: (item) => t(`kinds.${item.kind}`) },
        { title: t('uploadedAt'), flex: 2, render: (item) => format.dateTime(item.createdAt) },
        { title: t('rows'), align: 'right', tableOnly: true, render: (item) => format.number(item.rowCount) },
      ]}
      renderDetail={(id) => (id === NEW_RECORD_ID ? <UploadPage /> : <ImportPage id={id} />)}
    />
  );
}
