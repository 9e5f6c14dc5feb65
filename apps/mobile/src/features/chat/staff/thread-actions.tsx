import { handOverSchema } from '@mall/core/contract/chat';
import { api } from '../../../platform/api';
import { ActionButton, FormAction } from '../../console/actions';
import { useChatStrings } from '../strings';
import type { ThreadView } from '../use-thread';
import { useConsultants } from './queries';
import { useChatStaffStrings } from './strings';

export function ThreadActions({ view: { thread, catchUp } }: { view: ThreadView }) {
  const t = useChatStaffStrings();
  const tChat = useChatStrings();
  const consultants = useConsultants();
  if (!thread || thread.status === 'closed') return null;

  const params = { path: { id: thread.id } };
  const options = consultants
    .filter(({ id }) => id !== thread.consultantId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const refreshThread = () => void catchUp();

  return (
    <>
      <FormAction
        variant="text"
        label={t('handOver')}
        successMessage={t('handedOver')}
        schema={handOverSchema}
        initialValues={{ consultantId: null }}
        fields={[{ name: 'consultantId', type: 'select', label: t('consultant'), options }]}
        run={(body) => api.post('/api/staff/chat/threads/{id}/hand-over', { params, body })}
        onSuccess={refreshThread}
      />
      <ActionButton
        variant="text"
        label={tChat('end')}
        message={t('endMessage')}
        run={() => api.post('/api/staff/chat/threads/{id}/close', { params })}
        onSuccess={refreshThread}
      />
    </>
  );
}
