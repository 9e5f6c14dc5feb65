import type { EventListQuery } from '@mall/core/contract/events';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, useIdempotencyKey, type ApiBody, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';
import { showToast } from '../../ui/toast';
import { useEventStrings } from './strings';

const EVENTS_KEY = ['events'];

export type EventDetail = ApiResponse<'/api/events/{id}'>;
export type EventSummary = ApiResponse<'/api/events'>['items'][number];

export function useEvents(period: EventListQuery['period']) {
  return useInfiniteQuery({
    queryKey: [...EVENTS_KEY, 'list', period],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/events', { params: { query: { period, cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useEnteredEvents() {
  return useInfiniteQuery({
    queryKey: [...EVENTS_KEY, 'entered'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/event-entries', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useEventDetail(id: string) {
  return useQuery({
    queryKey: [...EVENTS_KEY, 'detail', id],
    queryFn: ({ signal }) => api.get('/api/events/{id}', { params: { path: { id } }, signal }),
  });
}

export function useApplyToEvent(id: string) {
  const t = useEventStrings();
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: ApiBody<'/api/events/{id}/entries'>) =>
      withIdempotencyKey(body, (header) =>
        api.post('/api/events/{id}/entries', { params: { path: { id }, header }, body }),
      ),
    onSuccess: () => showToast(t('applied')),
    // A coupon on entry changes the wallet and every price.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
