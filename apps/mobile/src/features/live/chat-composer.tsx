import { MAX_LIVE_MESSAGE_LENGTH } from '@mall/core/live/chat';
import { api, useIdempotencyKey, useIsOnline } from '../../platform/api';
import { MessageComposer } from '../../ui/message-composer';
import { useUiStrings } from '../../ui/strings';
import type { LiveState } from './queries';
import { useLiveStrings } from './strings';

export function ChatComposer({ state: { id, slowModeSeconds } }: { state: LiveState }) {
  const t = useLiveStrings();
  const withIdempotencyKey = useIdempotencyKey();
  const tUi = useUiStrings();
  const isOnline = useIsOnline();
  const placeholder =
    slowModeSeconds > 0 ? t('chat.slowMode', { seconds: slowModeSeconds }) : t('chat.placeholder');
  return (
    <MessageComposer
      label={t('chat.input')}
      placeholder={isOnline ? placeholder : tUi('needsNetwork')}
      disabled={!isOnline}
      characterLimit={MAX_LIVE_MESSAGE_LENGTH}
      onSend={(text) =>
        withIdempotencyKey(text, (header) =>
          api.post('/api/live-streams/{id}/messages', { params: { path: { id }, header }, body: { text } }),
        )
      }
    />
  );
}
