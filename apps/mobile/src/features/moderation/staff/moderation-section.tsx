import { contentKindSchema, moderationFilterSchema } from '@mall/core/contract/moderation';
import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { ModerationPage, type ModerationItem } from './moderation-page';
import { useModerationStrings } from './strings';

const MODERATION_QUERY_KEY = ['staff', 'moderation'];

function StatusBadge({ item }: { item: ModerationItem }) {
  const t = useModerationStrings();
  const reportCount = item.openReports.reduce((sum, { count }) => sum + count, 0);
  if (item.hiddenReason !== null) return <Badge label={t('filters.hidden')} />;
  if (reportCount > 0) return <Badge tone="warning" label={t('reportCount', { count: reportCount })} />;
  return <Badge tone="brand" label={t('visible')} />;
}

export default function ModerationSection() {
  const t = useModerationStrings();
  const format = useFormat();
  const statusOptions = moderationFilterSchema.options.map((value) => ({
    value,
    label: t(`filters.${value}`),
  }));
  const kindOptions = contentKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }));

  return (
    <RecordList
      isQueue
      queryKey={MODERATION_QUERY_KEY}
      emptyTitle={t('empty')}
      filters={{
        status: { label: t('status'), options: statusOptions, required: true },
        kind: { label: t('kind'), options: kindOptions },
      }}
      fetchPage={(query) => api.get('/api/staff/moderation', { params: { query } })}
      columns={[
        { title: t('text'), flex: 4, render: (item) => item.text },
        { title: t('kind'), render: (item) => t(`kinds.${item.kind}`) },
        { title: t('author'), render: (item) => item.authorName },
        { title: t('createdAt'), flex: 1.5, render: (item) => format.date(item.createdAt) },
        { title: t('status'), render: (item) => <StatusBadge item={item} /> },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={MODERATION_QUERY_KEY}
          load={() => api.get('/api/staff/moderation/{id}', { params: { path: { id } } })}
        >
          {(item) => <ModerationPage item={item} />}
        </RecordDetail>
      )}
    />
  );
}
