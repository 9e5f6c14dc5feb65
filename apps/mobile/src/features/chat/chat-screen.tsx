import { useMutation } from '@tanstack/react-query';
import Headset from 'lucide-react-native/icons/headset';
import List from 'lucide-react-native/icons/list';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { api, useIsOnline } from '../../platform/api';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SkeletonList } from '../../ui/skeleton';
import { showErrorToast } from '../../ui/toast';
import { GUTTER } from '../../ui/tokens';
import { OrderPickerSheet } from '../inquiries/order-picker-sheet';
import { ChatComposer } from './chat-composer';
import { MessageList } from './message-list';
import { useChatStatus, type ChatStatus } from './queries';
import { useChatStrings } from './strings';
import { useHoursText } from './use-hours-text';
import { useThread, type ThreadView } from './use-thread';

function EndChatButton({ id, onEnded }: { id: string; onEnded: () => unknown }) {
  const t = useChatStrings();
  const ending = useMutation({
    mutationFn: () => api.post('/api/chat/threads/{id}/close', { params: { path: { id } } }),
    onSuccess: onEnded,
    onError: showErrorToast,
  });

  async function confirmEnding() {
    if (await askConfirmation({ title: t('endTitle'), confirmLabel: t('end') })) ending.mutate();
  }

  return (
    <Button variant="text" size="small" label={t('end')} loading={ending.isPending} onPress={confirmEnding} />
  );
}

function StatusNotice({ status, thread }: { status: ChatStatus; thread: ThreadView['thread'] }) {
  const t = useChatStrings();
  const getHoursText = useHoursText();
  const position = thread?.queuePosition;
  const queueText = position ? t('queuePosition', { position }) : undefined;
  const isClosed = !status.isOpen && thread?.status !== 'active';
  const message = isClosed ? getHoursText(status.hours) : queueText;
  if (message === undefined) return null;

  return (
    <Stack paddingX={GUTTER} paddingY={4}>
      {isClosed ? (
        <Notice title={queueText ?? t('closedNow')} message={message} />
      ) : (
        <Notice tone="brand" icon={Headset} message={message} />
      )}
    </Stack>
  );
}

export default function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const t = useChatStrings();
  const getHoursText = useHoursText();
  const isOnline = useIsOnline();
  const { data: status } = useChatStatus();
  const { threadId: linkedThreadId, productId, orderId } = route.params ?? {};
  const [isPickingOrder, setIsPickingOrder] = useState(false);
  const view = useThread(linkedThreadId ?? status?.threadId ?? null, 'member');
  const { thread } = view;
  const isPastThread = thread?.status === 'closed' && status !== undefined && thread.id !== status.threadId;

  function renderEmptyList() {
    if (view.error) return <ErrorState error={view.error} onRetry={view.catchUp} />;
    if (isOnline && (!status || view.threadId)) return <SkeletonList rows={3} />;
    const hours = status?.isOpen ? [getHoursText(status.hours)] : [];
    return (
      <EmptyState
        icon={Headset}
        title={t('greeting')}
        message={[t('greetingMessage'), ...hours].join('\n')}
      />
    );
  }

  // Without `threadId` the screen follows the latest thread, which the message may be about to open.
  const clearParams = () =>
    navigation.setParams({ threadId: undefined, productId: undefined, orderId: undefined });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <>
          {thread && thread.status !== 'closed' && <EndChatButton id={thread.id} onEnded={view.catchUp} />}
          {!isPastThread && (
            <IconButton icon={List} label={t('history')} onPress={() => navigation.push('ChatHistory')} />
          )}
        </>
      }
      bottomBar={
        !isPastThread && (
          <ChatComposer
            view={view}
            subject={{ productId, orderId }}
            onClearSubject={clearParams}
            extraButton={
              <IconButton
                icon={Package}
                color="textMuted"
                label={t('attachOrder')}
                onPress={() => setIsPickingOrder(true)}
              />
            }
          />
        )
      }
    >
      {status && !isPastThread && <StatusNotice status={status} thread={thread} />}
      <MessageList
        view={view}
        showsQueue={!isPastThread}
        empty={renderEmptyList()}
        onOpenOrder={(id) => navigation.push('OrderDetail', { orderId: id })}
      />
      {isPickingOrder && (
        <OrderPickerSheet
          onSelect={(id) => navigation.setParams({ orderId: id })}
          onClose={() => setIsPickingOrder(false)}
        />
      )}
    </Screen>
  );
}
