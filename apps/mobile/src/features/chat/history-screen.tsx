import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ScreenProps } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Pressable } from '../../ui/pressable';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useChatHistory } from './queries';
import { useChatStrings } from './strings';
import { ThreadBadges } from './thread-badges';

export default function ChatHistoryScreen({ navigation }: ScreenProps<'ChatHistory'>) {
  const t = useChatStrings();
  const format = useFormat();
  const query = useChatHistory();

  return (
    <Screen title={t('history')} scroll={false}>
      <PagedList
        query={query}
        dividers
        getKey={(thread) => thread.id}
        renderItem={(thread) => (
          <Pressable paddingY={16} gap={6} onPress={() => navigation.push('Chat', { threadId: thread.id })}>
            <Row justify="space-between" gap={8} wrap>
              <ThreadBadges thread={thread} />
              <Text variant="caption" color="textMuted">
                {format.dateTime(thread.lastMessageAt)}
              </Text>
            </Row>
            <Text numberOfLines={2}>{thread.lastText || t('attachment')}</Text>
          </Pressable>
        )}
        empty={<EmptyState icon={MessagesSquare} title={t('historyEmpty')} />}
      />
    </Screen>
  );
}
