import type { LiveMessage } from '@mall/core/contract/live';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { api } from '../../../platform/api';
import { askConfirmation } from '../../../ui/confirm';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { showErrorToast } from '../../../ui/toast';
import { useLiveStrings } from '../strings';
import { useChatMessages } from '../use-chat';
import { useHostStrings } from './strings';

const MessageRow = memo(function MessageRow({
  streamId,
  message,
}: {
  streamId: string;
  message: LiveMessage;
}) {
  const t = useHostStrings();
  const tLive = useLiveStrings();
  const queryClient = useQueryClient();
  const options = { params: { path: { id: streamId, messageId: message.id } } };
  const moderationMutation = useMutation({
    mutationFn: (action: 'delete' | 'mute') =>
      action === 'delete'
        ? api.delete('/api/staff/live-streams/{id}/messages/{messageId}', options)
        : api.post('/api/staff/live-streams/{id}/messages/{messageId}/mute', options),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['staff', 'live-report'] }),
    onError: showErrorToast,
  });

  // Rows move in a busy room, so the dialog repeats the message that was tapped.
  async function confirmAndModerate(action: 'delete' | 'mute') {
    const title = t(`chat.${action}`);
    if (await askConfirmation({ title, message: message.text, confirmLabel: title, destructive: true }))
      moderationMutation.mutate(action);
  }

  return (
    <Row>
      <Text flex variant="caption">
        <Text variant="caption" bold color={message.isHost ? 'brand' : 'textMuted'}>
          {message.isHost ? tLive('chat.host') : message.authorName}
        </Text>
        {`  ${message.text}`}
      </Text>
      {!message.isHost && (
        <IconButton
          icon={UserX}
          size={20}
          color="textMuted"
          label={`${t('chat.mute')}, ${message.text}`}
          onPress={() => confirmAndModerate('mute')}
        />
      )}
      <IconButton
        icon={Trash}
        size={20}
        color="textMuted"
        label={`${t('chat.delete')}, ${message.text}`}
        onPress={() => confirmAndModerate('delete')}
      />
    </Row>
  );
});

/** Newest first. */
export function MessageList({ streamId }: { streamId: string }) {
  const t = useHostStrings();
  const messages = useChatMessages(streamId);
  if (messages.length === 0) return <Text color="textMuted">{t('chat.empty')}</Text>;
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight: 312 }}>
      {[...messages].reverse().map((message) => (
        <MessageRow key={message.id} streamId={streamId} message={message} />
      ))}
    </ScrollView>
  );
}
