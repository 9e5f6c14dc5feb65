import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ChatMessageJson } from '@mall/core/contract/chat';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { listKeyboardProps } from '../../ui/list-keyboard-props';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { CenteredNote, MessageRow, QueuedMessageRow } from './message-rows';
import { useOutboxStore, type QueuedMessage } from './outbox';
import { useChatStrings } from './strings';
import type { ThreadView } from './use-thread';

type ListItem = ChatMessageJson | QueuedMessage;

// A message keeps its key when it is acknowledged, so its row does not jump.
function getItemKey(item: ListItem): string {
  return 'key' in item ? item.key : (item.clientKey ?? String(item.sequence));
}

interface MessageListProps {
  view: ThreadView;
  /** False for a past thread, which queued messages do not go to. */
  showsQueue?: boolean;
  empty: ReactNode;
  onOpenOrder: (orderId: string) => void;
}

function useQueuedMessages({ side, threadId, messages }: ThreadView): QueuedMessage[] {
  const entries = useOutboxStore((state) => state.entries);
  const staffThreadId = side === 'consultant' ? threadId : null;
  // The socket can deliver a message before its acknowledgement, or instead of it.
  return entries.filter(
    (entry) =>
      entry.staffThreadId === staffThreadId && !messages.some(({ clientKey }) => clientKey === entry.key),
  );
}

export function MessageList({ view, showsQueue = true, empty, onOpenOrder }: MessageListProps) {
  const t = useChatStrings();
  const format = useFormat();
  const listRef = useRef<LegendListRef>(null);
  const { side, messages } = view;
  const otherSide = side === 'member' ? 'consultant' : 'member';
  const queuedMessages = useQueuedMessages(view);
  const items: ListItem[] = showsQueue ? [...messages, ...queuedMessages] : messages;

  const lastQueuedKey = queuedMessages.at(-1)?.key;
  useEffect(() => {
    if (lastQueuedKey) void listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedKey]);

  function renderMessage(message: ChatMessageJson, previous: ChatMessageJson | undefined) {
    const day = format.date(message.sentAt);
    return (
      <>
        {(!previous || format.date(previous.sentAt) !== day) && <CenteredNote text={day} />}
        <MessageRow
          message={message}
          side={side}
          isRead={message.sequence <= view.readSequences[otherSide]}
          onOpenOrder={onOpenOrder}
        />
      </>
    );
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    return (
      <Stack paddingX={GUTTER} paddingY={4} gap={8}>
        {'key' in item ? <QueuedMessageRow entry={item} /> : renderMessage(item, messages[index - 1])}
      </Stack>
    );
  }

  if (items.length === 0)
    return (
      <Stack flex justify="center">
        {empty}
      </Stack>
    );
  return (
    <>
      <Stack flex role="log" aria-label={t('conversation')}>
        <LegendList
          key={view.threadId}
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          extraData={renderItem}
          recycleItems={false}
          estimatedItemSize={80}
          initialScrollAtEnd
          maintainScrollAtEnd
          maintainScrollAtEndThreshold={0.5}
          {...listKeyboardProps}
          tabIndex={0}
          style={{ flex: 1 }}
        />
      </Stack>
      {/* The line keeps its height, so that the list does not move when typing starts. */}
      <Text
        variant="small"
        color="textMuted"
        aria-live="polite"
        style={{ paddingHorizontal: GUTTER, minHeight: 24 }}
      >
        {view.isOtherSideTyping ? t(`typing.${otherSide}`) : ''}
      </Text>
    </>
  );
}
