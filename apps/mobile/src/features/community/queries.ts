import type { FeedQuery } from '@mall/core/contract/community';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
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
