import type { LiveControls } from '@mall/core/contract/live-staff';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../../platform/api';
import { showErrorToast } from '../../../ui/toast';
import type { LiveState } from '../queries';

export type StaffStream = ApiResponse<'/api/staff/live-streams/{id}'>;

const REPORT_REFRESH_INTERVAL_MS = 5000;

export const streamSource = {
  queryKey: ['staff', 'live-streams'],
  load: (id: string) => api.get('/api/staff/live-streams/{id}', { params: { path: { id } } }),
};

export function useReport({ id, status }: LiveState) {
  return useQuery({
    queryKey: ['staff', 'live-report', id],
    queryFn: ({ signal }) =>
      api.get('/api/staff/live-streams/{id}/report', { params: { path: { id } }, signal }),
    refetchInterval: status === 'live' && REPORT_REFRESH_INTERVAL_MS,
  });
}

export function updateControls(id: string, body: LiveControls) {
  return api.patch('/api/staff/live-streams/{id}/controls', { params: { path: { id } }, body });
}

/** The change comes back through the room, as it does for viewers. */
export function useUpdateControls(id: string) {
  return useMutation({
    mutationFn: (body: LiveControls) => updateControls(id, body),
    onError: showErrorToast,
  });
}
