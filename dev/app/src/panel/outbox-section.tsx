import { getDeviceServices } from '@mall/mobile/src/platform/device';
import { Button } from '@mall/mobile/src/ui/button';
import { EmptyState } from '@mall/mobile/src/ui/empty-state';
import { Card } from '@mall/mobile/src/ui/layout';
import { QueryView } from '@mall/mobile/src/ui/query-view';
import { Text } from '@mall/mobile/src/ui/text';
import { useDevStrings } from '../strings';
import { copyCodeOrText, findCode, findLink, formatRecipient, useOutbox, type OutboxMessage } from './outbox';

const MAX_MESSAGE_COUNT = 20;

function MessageCard({ message }: { message: OutboxMessage }) {
  const t = useDevStrings();
  const code = findCode(message);
  const link = findLink(message);
  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {formatRecipient(message)}
      </Text>
      {message.subject !== undefined && <Text bold>{message.subject}</Text>}
      <Text selectable>{message.text}</Text>
      {code !== undefined && (
        <Button
          variant="secondary"
          size="small"
          label={t('outbox.copyCode', { code })}
          onPress={() => copyCodeOrText(message)}
        />
      )}
      {link !== undefined && (
        <Button
          variant="secondary"
          size="small"
          label={t('outbox.openLink')}
          onPress={() => getDeviceServices().system.openUrl(link)}
        />
      )}
    </Card>
  );
}

export function OutboxSection() {
  const t = useDevStrings();
  const outbox = useOutbox();
  return (
    <QueryView query={outbox} empty={<EmptyState title={t('outbox.empty')} />}>
      {(messages) =>
        messages
          .slice(0, MAX_MESSAGE_COUNT)
          .map((message) => <MessageCard key={message.id} message={message} />)
      }
    </QueryView>
  );
}
