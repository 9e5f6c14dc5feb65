import type { ApiResponse } from '../../platform/api';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { useChatStrings } from './strings';

const statusTones = { waiting: 'warning', active: 'brand', closed: 'neutral' } as const;

export function ThreadBadges({ thread }: { thread: ApiResponse<'/api/chat/threads'>['items'][number] }) {
  const t = useChatStrings();
  return (
    <Row gap={6} wrap>
      <Badge label={t(`status.${thread.status}`)} tone={statusTones[thread.status]} />
      {thread.unreadCount > 0 && <Badge label={t('unread', { count: thread.unreadCount })} tone="brand" />}
    </Row>
  );
}
