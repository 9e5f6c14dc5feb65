import Heart from 'lucide-react-native/icons/heart';
import { useIsOnline } from '../../platform/api';
import { useRequireSignIn } from '../../platform/session';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { applyLike, useSetPostLiked, type Post } from './queries';
import { useCommunityStrings } from './strings';

export function LikeButton({ post }: { post: Post }) {
  const t = useCommunityStrings();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const like = useSetPostLiked(post.id);
  const { isLiked, likeCount } = like.isPending ? applyLike(post, like.variables) : post;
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
