import type { SequenceRange } from '@mall/core/contract/notifications';
import type { NotificationKind } from '@mall/core/notifications/types';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { cursorPaging } from '../../platform/query';
import { useSession } from '../../platform/session';
import { showErrorToast } from '../../ui/toast';

export const INBOX_KEY = ['notifications'];
const SETTINGS_KEY = ['notification-settings'];

export function useInbox() {
  return useInfiniteQuery({
    queryKey: [...INBOX_KEY, 'list'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/notifications', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useUnreadCount(): number {
  const { user } = useSession();
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'unread-count'],
    queryFn: ({ signal }) => api.get('/api/notifications/unread-count', { signal }),
    enabled: user !== null,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SequenceRange) => api.post('/api/notifications/read', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_KEY }),
  });
}

export function useNotificationSettings() {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => api.get('/api/notification-settings', { signal }),
  });
}

export function useSetKindMuted(kind: NotificationKind) {
  const queryClient = useQueryClient();
  return useMutation({
    // One scope runs the switches' requests in order, so the last response is the newest state.
    scope: { id: 'notification-settings' },
    mutationFn: (isMuted: boolean) =>
      api.put('/api/notification-settings/{kind}', { params: { path: { kind } }, body: { isMuted } }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    onError: showErrorToast,
  });
}
