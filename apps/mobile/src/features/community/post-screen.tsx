import MessageCircle from 'lucide-react-native/icons/message-circle';
import { hasErrorCode } from '../../platform/api';
import type { ScreenProps } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { Divider, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { useGoBack } from '../../ui/use-go-back';
import { CommentComposer } from './comment-composer';
import { ContentHeader } from './content-header';
import { PostItem } from './post-item';
import { useComments, usePost, type PostComment } from './queries';
import { useCommunityStrings } from './strings';

function renderComment(comment: PostComment) {
  return (
    <Stack role="article" style={{ paddingBottom: 12 }}>
      <ContentHeader kind="comment" content={comment} />
      <Text selectable>{comment.text}</Text>
    </Stack>
  );
}

export default function PostScreen({ route }: ScreenProps<'Post'>) {
  const { postId } = route.params;
  const t = useCommunityStrings();
  const goBack = useGoBack();
  const postQuery = usePost(postId);
  const commentsQuery = useComments(postId);

  // QueryView would keep showing the cached copy of a post that has since been hidden or deleted.
  if (hasErrorCode(postQuery.error, 'notFound')) {
    return (
      <Screen title={t('post.title')}>
        <ErrorState error={postQuery.error} onRetry={postQuery.refetch} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('post.title')}
      scroll={false}
      bottomBar={postQuery.data && <CommentComposer postId={postId} />}
    >
      <QueryView query={postQuery}>
        {(post) => (
          <PagedList
            dividers
            query={commentsQuery}
            getKey={(comment) => comment.id}
            renderItem={renderComment}
            empty={<EmptyState icon={MessageCircle} title={t('noComments')} />}
            header={
              <>
                <Stack paddingX={GUTTER}>
                  <PostItem post={post} onRemoved={goBack} />
                </Stack>
                <Divider band />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
