import type { ChatMessageJson, ChatSide } from '@mall/core/contract/chat';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../platform/api';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { useUiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { DraftSubject } from '../inquiries/draft-subject';
import { SubjectCards } from '../inquiries/subject-cards';
import { PhotoStrip } from '../photos/photo-strip';
import { outbox, type QueuedMessage } from './outbox';
import { useChatStrings } from './strings';

interface BubbleProps {
  isOwn: boolean;
  senderName?: string | null;
  text: string;
  photoIds: string[];
  subject: ReactNode;
  footnote: string;
}

function Bubble({ isOwn, senderName, text, photoIds, subject, footnote }: BubbleProps) {
  const alignment = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Stack gap={4} align={alignment} style={{ alignSelf: alignment, maxWidth: '82%' }}>
      {Boolean(senderName) && (
        <Text variant="small" bold color="textMuted">
          {senderName}
        </Text>
      )}
      {Boolean(subject) && (
        <Stack gap={4} style={{ maxWidth: '100%' }}>
          {subject}
        </Stack>
      )}
      <PhotoStrip isPrivate photoIds={photoIds} size={photoIds.length === 1 ? 180 : 88} />
      {text !== '' && (
        <Stack
          paddingX={16}
          paddingY={8}
          radius="large"
          background={isOwn ? 'brand' : 'surface'}
          style={{ maxWidth: '100%' }}
        >
          <Text selectable color={isOwn ? 'onBrand' : 'text'}>
            {text}
          </Text>
        </Stack>
      )}
      <Text variant="small" color="textMuted">
        {footnote}
      </Text>
    </Stack>
  );
}

export function CenteredNote({ text }: { text: string }) {
  return (
    <Text variant="small" color="textMuted" align="center" style={{ paddingVertical: 4 }}>
      {text}
    </Text>
  );
}

interface MessageRowProps {
  message: ChatMessageJson;
  side: ChatSide;
  /** Whether the other side has read this far. */
  isRead: boolean;
  onOpenOrder: (orderId: string) => void;
}

export function MessageRow({ message, side, isRead, onOpenOrder }: MessageRowProps) {
  const t = useChatStrings();
  const format = useFormat();
  const { kind, senderName, text } = message;
  if (kind === 'joined') return <CenteredNote text={t('joined', { name: senderName ?? '' })} />;
  if (kind === 'closed') return <CenteredNote text={t('closed')} />;

  const isOwn = kind === side;
  const time = format.time(message.sentAt);
  return (
    <Bubble
      isOwn={isOwn}
      senderName={isOwn ? null : (senderName ?? t('automaticReply'))}
      text={kind === 'afterHours' && text === '' ? t('afterHours') : text}
      photoIds={message.photoIds}
      subject={
        (message.product ?? message.order) && <SubjectCards subject={message} onOpenOrder={onOpenOrder} />
      }
      footnote={isOwn && isRead ? `${t('read')} · ${time}` : time}
    />
  );
}

export function QueuedMessageRow({ entry: { key, body, refusal } }: { entry: QueuedMessage }) {
  const t = useChatStrings();
  const tUi = useUiStrings();
  const progress = useIsOnline() ? t('sending') : t('queued');

  return (
    <>
      <Bubble
        isOwn
        text={body.text}
        photoIds={body.photoIds}
        subject={(body.productId ?? body.orderId) && <DraftSubject subject={body} />}
        footnote={refusal === null ? progress : `${t('notSent')} · ${refusal}`}
      />
      {refusal !== null && (
        <Row justify="flex-end" gap={8}>
          <Button
            variant="neutral"
            size="small"
            label={tUi('delete')}
            onPress={() => outbox.removeEntry(key)}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('resend')}
            onPress={() => outbox.resendEntry(key)}
          />
        </Row>
      )}
    </>
  );
}
