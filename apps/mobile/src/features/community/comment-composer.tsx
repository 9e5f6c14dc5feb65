import { MAX_COMMENT_LENGTH } from '@mall/core/contract/community';
import { api, useIdempotencyKey, useIsOnline } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { MessageComposer } from '../../ui/message-composer';
import { useUiStrings } from '../../ui/strings';
import { useRefreshCommunity } from './queries';
import { useCommunityStrings } from './strings';

export function CommentComposer({ postId }: { postId: string }) {
  const t = useCommunityStrings();
  const tUi = useUiStrings();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const withIdempotencyKey = useIdempotencyKey();
  const refreshCommunity = useRefreshCommunity();

  async function sendComment(text: string) {
    await withIdempotencyKey({ postId, text }, (header) =>
      api.post('/api/posts/{id}/comments', { params: { header, path: { id: postId } }, body: { text } }),
    );
    await refreshCommunity();
  }

  if (!user) {
    return (
      <Button
        variant="secondary"
        label={t('signInToComment')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <MessageComposer
      label={t('writeComment')}
      placeholder={isOnline ? undefined : tUi('needsNetwork')}
      characterLimit={MAX_COMMENT_LENGTH}
      disabled={!isOnline}
      onSend={sendComment}
    />
  );
}
