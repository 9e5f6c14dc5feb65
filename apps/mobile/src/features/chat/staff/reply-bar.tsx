import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef, useState } from 'react';
import { api } from '../../../platform/api';
import { useSession } from '../../../platform/session';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import type { MessageComposerHandle } from '../../../ui/message-composer';
import { Notice } from '../../../ui/notice';
import { showErrorToast } from '../../../ui/toast';
import { ChatComposer } from '../chat-composer';
import { useChatStrings } from '../strings';
import type { ThreadView } from '../use-thread';
import { SavedReplySheet } from './saved-reply-sheet';
import { useChatStaffStrings } from './strings';

/** The composer for the thread's own consultant; for anyone else, why there is none. */
export function ReplyBar({ view }: { view: ThreadView }) {
  const t = useChatStaffStrings();
  const tChat = useChatStrings();
  const { user } = useSession();
  const composerRef = useRef<MessageComposerHandle>(null);
  const [isPickingReply, setIsPickingReply] = useState(false);
  const { thread } = view;
  const takeMutation = useMutation({
    mutationFn: (id: string) => api.post('/api/staff/chat/threads/{id}/take', { params: { path: { id } } }),
    onError: showErrorToast,
    onSettled: view.catchUp,
  });

  if (!thread) return null;
  if (thread.status === 'closed') return <Notice message={tChat('closed')} />;
  if (thread.status === 'waiting') {
    return (
      <Button
        label={t('take')}
        loading={takeMutation.isPending}
        requiresNetwork
        onPress={() => takeMutation.mutate(thread.id)}
      />
    );
  }
  if (thread.consultantId !== user?.id)
    return <Notice message={t('assignedTo', { name: thread.consultantName ?? '' })} />;

  return (
    <>
      <ChatComposer
        ref={composerRef}
        view={view}
        extraButton={
          <IconButton
            icon={MessageSquareText}
            color="textMuted"
            label={t('savedReplies')}
            onPress={() => setIsPickingReply(true)}
          />
        }
      />
      {isPickingReply && (
        <SavedReplySheet
          onSelect={(text) => composerRef.current?.appendText(text)}
          onClose={() => setIsPickingReply(false)}
        />
      )}
    </>
  );
}
