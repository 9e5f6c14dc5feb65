import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../../platform/api';
import { cursorPaging } from '../../../platform/query';
import { showErrorToast } from '../../../ui/toast';

export const STAFF_EVENTS_KEY = ['staff', 'events'];

export type StaffEvent = ApiResponse<'/api/staff/events/{id}'>;

export function useApplicants(id: string) {
  return useInfiniteQuery({
    queryKey: [...STAFF_EVENTS_KEY, 'entries', id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/staff/events/{id}/entries', {
        params: { path: { id }, query: { cursor: pageParam, limit: 100 } },
        signal,
      }),
    gcTime: 0,
    ...cursorPaging,
  });
}

export function usePickApplicant() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isPicked }: { id: string; isPicked: boolean }) =>
      api.put('/api/staff/event-entries/{id}/pick', { params: { path: { id } }, body: { isPicked } }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: STAFF_EVENTS_KEY }),
  });
}
