import { MINUTE_MS } from '@mall/core/time/durations';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';

export const CHAT_STATUS_KEY = ['chat', 'status'];

/** How often chat reads and resends while its socket is down. */
export const POLL_INTERVAL_MS = 15_000;

export type ChatStatus = ApiResponse<'/api/chat'>;

export function useChatStatus() {
  return useQuery({
    queryKey: CHAT_STATUS_KEY,
    queryFn: ({ signal }) => api.get('/api/chat', { signal }),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
}

export function useChatHistory() {
  return useInfiniteQuery({
    queryKey: ['chat', 'history'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/chat/threads', { params: { query: { cursor: pageParam } }, signal }),
    staleTime: 0,
    ...cursorPaging,
  });
}
