import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { useChatStrings } from '../strings';
import { ThreadBadges } from '../thread-badges';
import { STAFF_THREADS_KEY } from './queries';
import { useChatStaffStrings } from './strings';
import { ThreadPage } from './thread-page';

function renderThread(id: string) {
  return (
    <RecordDetail
      id={id}
      queryKey={STAFF_THREADS_KEY}
      load={() => api.get('/api/staff/chat/threads/{id}/member', { params: { path: { id } } })}
    >
      {(member) => <ThreadPage threadId={id} member={member} />}
    </RecordDetail>
  );
}

export default function ChatsSection() {
  const t = useChatStaffStrings();
  const tChat = useChatStrings();
  const format = useFormat();
  const options = (['inbox', 'active', 'closed'] as const).map((value) => ({
    value,
    label: t(`views.${value}`),
  }));

  return (
    <RecordList
      queryKey={STAFF_THREADS_KEY}
      isQueue
      filters={{ view: { label: t('view'), options, required: true } }}
      fetchPage={(query) => api.get('/api/staff/chat/threads', { params: { query } })}
      columns={[
        { title: t('lastMessage'), flex: 4, render: (thread) => thread.lastText || tChat('attachment') },
        { title: t('status'), flex: 2, render: (thread) => <ThreadBadges thread={thread} /> },
        { title: t('member'), render: (thread) => thread.memberName },
        { title: t('consultant'), tableOnly: true, render: (thread) => thread.consultantName },
        { title: t('time'), render: (thread) => format.relativeTime(thread.lastMessageAt) },
      ]}
      emptyTitle={t('empty')}
      renderDetail={renderThread}
    />
  );
}
