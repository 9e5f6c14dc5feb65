import Heart from 'lucide-react-native/icons/heart';
import { api, useIsOnline } from '../../platform/api';
import { useRequireSignIn } from '../../platform/session';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { useCommunityMutation, type Post } from './queries';
import { useCommunityStrings } from './strings';

export function LikeButton({ post }: { post: Post }) {
  const t = useCommunityStrings();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const options = { params: { path: { id: post.id } } };
  const like = useCommunityMutation((shouldLike: boolean) =>
    shouldLike ? api.put('/api/posts/{id}/like', options) : api.delete('/api/posts/{id}/like', options),
  );
  const isLiked = like.isPending ? like.variables : post.isLiked;
  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);
  const color = isLiked ? 'brand' : 'textMuted';

  return (
    <Pressable
      role="checkbox"
      aria-checked={isLiked}
      direction="row"
      gap={6}
      disabled={!isOnline}
      style={{ minHeight: TOUCH_TARGET }}
      onPress={() => requireSignIn(() => like.mutate(!isLiked))}
    >
      <Icon icon={Heart} size={20} color={color} filled={isLiked} />
      <Text variant="caption" color={color}>
        {t('like', { count: likeCount })}
      </Text>
    </Pressable>
  );
}
