import type { LiveStatus } from '@mall/core/contract/live';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging, persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';

export type LiveSummary = ApiResponse<'/api/live-streams'>['items'][number];
export type LiveDetail = ApiResponse<'/api/live-streams/{id}'>;
export type LiveState = LiveDetail['state'];

export const ALARMS_KEY = ['live-alarms'];
const LIST_REFRESH_INTERVAL_MS = 15_000;

export function useStreams(status: LiveStatus, isVisible: boolean) {
  return useInfiniteQuery({
    queryKey: ['live-streams', 'list', status],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/live-streams', { params: { query: { status, cursor: pageParam } }, signal }),
    ...cursorPaging,
    ...persistedQuery,
    refetchInterval: isVisible && LIST_REFRESH_INTERVAL_MS,
  });
}

export function useAlarms() {
  const { user } = useSession();
  return useQuery({
    queryKey: ALARMS_KEY,
    queryFn: async ({ signal }) => (await api.get('/api/live-alarms', { signal })).items,
    enabled: user !== null,
  });
}
