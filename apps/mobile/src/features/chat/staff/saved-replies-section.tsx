import { MAX_CHAT_TEXT_LENGTH, savedReplyInputSchema } from '@mall/core/contract/chat';
import { api, type ApiResponse } from '../../../platform/api';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { SAVED_REPLIES_KEY } from './queries';
import { useChatStaffStrings } from './strings';

type SavedReply = ApiResponse<'/api/staff/chat/saved-replies/{id}'>;

function SavedReplyForm({ id }: { id: string }) {
  const t = useChatStaffStrings();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={SAVED_REPLIES_KEY}
      load={() => api.get('/api/staff/chat/saved-replies/{id}', { params })}
      schema={savedReplyInputSchema}
      toValues={(reply?: SavedReply) => ({ title: reply?.title ?? '', text: reply?.text ?? '' })}
      getTitle={(reply) => reply?.title ?? t('createReply')}
      fields={[
        { name: 'title', type: 'text', label: t('replyTitle') },
        { name: 'text', type: 'multiline', label: t('replyText'), characterLimit: MAX_CHAT_TEXT_LENGTH },
      ]}
      create={(body, header) => api.post('/api/staff/chat/saved-replies', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/chat/saved-replies/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/chat/saved-replies/{id}', { params })}
    />
  );
}

export default function SavedRepliesSection() {
  const t = useChatStaffStrings();
  return (
    <RecordList
      queryKey={SAVED_REPLIES_KEY}
      searchLabel={t('searchReplies')}
      fetchPage={(query) => api.get('/api/staff/chat/saved-replies', { params: { query } })}
      columns={[
        { title: t('replyTitle'), render: (reply) => reply.title },
        { title: t('replyText'), flex: 4, render: (reply) => reply.text },
      ]}
      emptyTitle={t('noSavedReplies')}
      createLabel={t('createReply')}
      renderDetail={(id) => <SavedReplyForm id={id} />}
    />
  );
}
