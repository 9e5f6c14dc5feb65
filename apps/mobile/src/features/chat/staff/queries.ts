import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { cursorPaging } from '../../../platform/query';

export const STAFF_THREADS_KEY = ['staff', 'chat-threads'];
export const SAVED_REPLIES_KEY = ['staff', 'saved-replies'];

export function useSavedReplies(search: string) {
  return useInfiniteQuery({
    queryKey: [...SAVED_REPLIES_KEY, 'picker', search],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/staff/chat/saved-replies', { params: { query: { search, cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useConsultants() {
  const { data } = useQuery({
    queryKey: ['staff', 'consultants'],
    queryFn: ({ signal }) => api.get('/api/staff/chat/consultants', { signal }),
  });
  return data?.items ?? [];
}
