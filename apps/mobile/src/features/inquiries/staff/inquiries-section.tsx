import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { Divider } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ReasonAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { useConsole, useConsoleGuard } from '../../console/use-console';
import { InquiryThread } from '../inquiry-thread';
import { InquiryPostForm, useInquiryPostDraft } from '../post-form';
import { INQUIRIES_KEY } from '../queries';
import { useInquiryStrings } from '../strings';
import { MemberPanel } from './member-panel';

const STAFF_INQUIRIES_KEY = [...INQUIRIES_KEY, 'staff'];

function InquiryPage({ inquiry }: { inquiry: ApiResponse<'/api/staff/inquiries/{id}'> }) {
  const t = useInquiryStrings();
  const { openSection } = useConsole();
  const draft = useInquiryPostDraft('/api/staff/inquiries/{id}/answers', inquiry.id);
  useConsoleGuard(draft.form.hasUnsavedChanges);
  const params = { path: { id: inquiry.id } };

  return (
    <ConsolePage
      title={t('detailTitle')}
      actions={
        !inquiry.isPrivate && (
          <ReasonAction
            label={t('makePrivate')}
            variant="text"
            run={(body) => api.post('/api/staff/inquiries/{id}/make-private', { params, body })}
          />
        )
      }
    >
      <InquiryThread inquiry={inquiry} onOpenOrder={(id) => openSection('orders', { id })} />
      {!inquiry.isPrivate && <Notice message={t('publicHint')} />}
      <InquiryPostForm label={t('writeAnswer')} draft={draft} />
      <Divider />
      <MemberPanel member={inquiry.member} />
    </ConsolePage>
  );
}

function renderInquiry(id: string) {
  return (
    <RecordDetail
      id={id}
      queryKey={STAFF_INQUIRIES_KEY}
      load={() => api.get('/api/staff/inquiries/{id}', { params: { path: { id } } })}
    >
      {(inquiry) => <InquiryPage inquiry={inquiry} />}
    </RecordDetail>
  );
}

export default function InquiriesSection() {
  const t = useInquiryStrings();
  const format = useFormat();
  const options = (['open', 'answered'] as const).map((value) => ({ value, label: t(`status.${value}`) }));

  return (
    <RecordList
      queryKey={STAFF_INQUIRIES_KEY}
      isQueue
      filters={{ status: { label: t('queueStatus'), options, required: true } }}
      fetchPage={(query) => api.get('/api/staff/inquiries', { params: { query } })}
      columns={[
        { title: t('title'), flex: 4, render: (inquiry) => inquiry.title },
        { title: t('kindColumn'), render: (inquiry) => t(`kind.${inquiry.kind}`) },
        { title: t('member'), render: (inquiry) => inquiry.authorName },
        { title: t('time'), render: (inquiry) => format.relativeTime(inquiry.statusChangedAt) },
      ]}
      emptyTitle={t('queueEmpty')}
      renderDetail={renderInquiry}
    />
  );
}
