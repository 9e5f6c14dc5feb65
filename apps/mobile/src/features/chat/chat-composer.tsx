import { MAX_CHAT_TEXT_LENGTH } from '@mall/core/contract/chat';
import type { SubjectInput } from '@mall/core/contract/inquiries';
import type { ReactNode, Ref } from 'react';
import { createIdempotencyKey } from '../../platform/api';
import { Row } from '../../ui/layout';
import { MessageComposer, type MessageComposerHandle } from '../../ui/message-composer';
import { DraftSubject } from '../inquiries/draft-subject';
import { DraftPhotos } from '../photos/draft-photos';
import { PhotoButton } from '../photos/photo-button';
import { usePhotoDraft } from '../photos/use-photo-draft';
import { outbox } from './outbox';
import { useChatStrings } from './strings';
import type { ThreadView } from './use-thread';

interface ChatComposerProps {
  view: ThreadView;
  /** Goes with the next message. */
  subject?: SubjectInput;
  onClearSubject?: () => void;
  /** Shown beside the photo button. */
  extraButton: ReactNode;
  ref?: Ref<MessageComposerHandle>;
}

export function ChatComposer({ view, subject = {}, onClearSubject, extraButton, ref }: ChatComposerProps) {
  const t = useChatStrings();
  const staffThreadId = view.side === 'consultant' ? view.threadId : null;
  const photoDraft = usePhotoDraft(`chat:${staffThreadId ?? 'member'}`);
  // Text never waits for an upload: photos stay in the draft until all of them are ready.
  const photoIds = photoDraft.isReady ? photoDraft.photoIds : [];

  function sendMessage(text: string) {
    const body = { ...subject, text, photoIds };
    void outbox.enqueueEntry({ key: createIdempotencyKey(), refusal: null, staffThreadId, body });
    if (photoDraft.isReady) photoDraft.clear();
    onClearSubject?.();
  }

  return (
    <>
      <DraftSubject subject={subject} onRemove={onClearSubject} />
      <DraftPhotos draft={photoDraft} />
      <MessageComposer
        ref={ref}
        label={t('message')}
        placeholder={view.thread?.status === 'closed' ? t('newChatPlaceholder') : undefined}
        characterLimit={MAX_CHAT_TEXT_LENGTH}
        canSendEmpty={photoIds.length > 0 || Boolean(subject.productId ?? subject.orderId)}
        leading={
          <Row style={{ marginHorizontal: -8 }}>
            <PhotoButton draft={photoDraft} />
            {extraButton}
          </Row>
        }
        onTyping={view.reportTyping}
        onSend={sendMessage}
      />
    </>
  );
}
