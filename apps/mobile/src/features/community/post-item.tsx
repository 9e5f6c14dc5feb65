import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { PhotoStrip } from '../photos/photo-strip';
import { ContentHeader } from './content-header';
import { LikeButton } from './like-button';
import type { Post } from './queries';
import { useCommunityStrings } from './strings';

const PREVIEW_LINE_COUNT = 4;

interface PostItemProps {
  post: Post;
  /** Makes the item a shortened preview that opens the post. */
  onOpen?: () => void;
  onRemoved?: () => void;
}

export function PostItem({ post, onOpen, onRemoved }: PostItemProps) {
  const t = useCommunityStrings();
  const commentCount = (
    <Row gap={6} style={{ minHeight: TOUCH_TARGET }}>
      <Icon icon={MessageCircle} size={20} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {t('commentCount', { count: post.commentCount })}
      </Text>
    </Row>
  );

  return (
    <Stack role="article" paddingY={4}>
      <ContentHeader kind="post" content={post} onRemoved={onRemoved} />
      <Stack gap={12} paddingY={4}>
        {onOpen ? (
          <Pressable role="link" hitSlop={12} onPress={onOpen}>
            <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</Text>
          </Pressable>
        ) : (
          <Text selectable>{post.text}</Text>
        )}
        <PhotoStrip photoIds={post.photoIds} isPrivate={post.hiddenReason !== null} />
      </Stack>
      <Row wrap gap={20}>
        <LikeButton post={post} />
        {onOpen ? <Pressable onPress={onOpen}>{commentCount}</Pressable> : commentCount}
      </Row>
    </Stack>
  );
}
