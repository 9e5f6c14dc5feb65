import type { FeedQuery } from '@mall/core/contract/community';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';
import { showErrorToast } from '../../ui/toast';

export type Post = ApiResponse<'/api/posts/{id}'>;
export type PostComment = ApiResponse<'/api/posts/{id}/comments'>['items'][number];

export function useFeed(filter: FeedQuery['filter']) {
  return useInfiniteQuery({
    queryKey: ['community', 'feed', filter],
    queryFn: ({ pageParam: cursor }) => api.get('/api/posts', { params: { query: { filter, cursor } } }),
    ...cursorPaging,
  });
}

export function usePost(id: string) {
  return useQuery({
    queryKey: ['community', 'post', id],
    queryFn: () => api.get('/api/posts/{id}', { params: { path: { id } } }),
  });
}

export function useComments(id: string) {
  return useInfiniteQuery({
    queryKey: ['community', 'comments', id],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/api/posts/{id}/comments', { params: { path: { id }, query: { cursor } } }),
    ...cursorPaging,
  });
}

export function useBlockedMembers() {
  return useInfiniteQuery({
    queryKey: ['community', 'blocked'],
    queryFn: ({ pageParam: cursor }) => api.get('/api/blocked-members', { params: { query: { cursor } } }),
    ...cursorPaging,
  });
}

export function useRefreshCommunity() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['community'] });
}

/** Reports a failure in a toast, and stays pending until the community's queries have been refetched. */
export function useCommunityMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  onSuccess?: () => void,
) {
  const refreshCommunity = useRefreshCommunity();
  return useMutation({ mutationFn, onSuccess, onError: showErrorToast, onSettled: refreshCommunity });
}

export function applyLike(post: Post, isLiked: boolean): Post {
  return { ...post, isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) };
}

/** Updates the cached copies of the post, since a refetch would request every loaded page of the feed. */
export function useSetPostLiked(id: string) {
  const queryClient = useQueryClient();
  const options = { params: { path: { id } } };
  return useMutation({
    // Requests in one scope are sent in order, so the last of several quick taps decides.
    scope: { id: `post-like:${id}` },
    mutationFn: (isLiked: boolean) =>
      isLiked ? api.put('/api/posts/{id}/like', options) : api.delete('/api/posts/{id}/like', options),
    onSuccess: (_result, isLiked) => {
      const updatePost = (post: Post) => (post.id === id ? applyLike(post, isLiked) : post);
      queryClient.setQueryData<Post>(['community', 'post', id], (post) => post && updatePost(post));
      queryClient.setQueriesData<InfiniteData<ApiResponse<'/api/posts'>>>(
        { queryKey: ['community', 'feed'] },
        (feed) =>
          feed && {
            ...feed,
            pages: feed.pages.map((page) => ({ ...page, items: page.items.map(updatePost) })),
          },
      );
    },
    onError: showErrorToast,
  });
}
