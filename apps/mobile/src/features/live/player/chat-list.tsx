import type { LiveMessage } from '@mall/core/contract/live';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { DarkTheme } from '../../../ui/dark-theme';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useLiveStrings } from '../strings';
import { useChatMessages } from '../use-chat';

const ChatLine = memo(function ChatLine({ message }: { message: LiveMessage }) {
  const t = useLiveStrings();
  return (
    <Row paddingY={2}>
      <Stack shrink paddingX={8} paddingY={4} radius="medium" background="scrim">
        <Text variant="caption" color="onScrim">
          <Text variant="caption" bold color={message.isHost ? 'brand' : 'onScrim'}>
            {message.isHost ? t('chat.host') : message.authorName}
          </Text>
          {`  ${message.text}`}
        </Text>
      </Stack>
    </Row>
  );
});

/** Inverted, so that it stays at the newest message without scrolling. */
export function ChatList({ streamId }: { streamId: string }) {
  const t = useLiveStrings();
  const messages = useChatMessages(streamId);
  return (
    <DarkTheme>
      <FlatList
        inverted
        role="log"
        aria-label={t('chat.title')}
        // A busy room would drown out everything else that a screen reader says.
        aria-live="off"
        tabIndex={0}
        data={[...messages].reverse()}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <ChatLine message={item} />}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        style={{ flex: 1 }}
      />
    </DarkTheme>
  );
}
