import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { showErrorToast, showToast } from '../../ui/toast';
import { useNotificationStrings } from './strings';
import { useConfirmAlert } from './use-confirm-alert';

type AlarmPath = '/api/broadcasts/{id}/alarm' | '/api/live-streams/{id}/alarm';

/** Sets or removes the alarm for `id`, and stays pending until the query `alarmsKey` has been refetched. */
export function useAlarmMutation(path: AlarmPath, id: string, alarmsKey: QueryKey) {
  const t = useNotificationStrings();
  const queryClient = useQueryClient();
  const confirmAlert = useConfirmAlert();
  const options = { params: { path: { id } } };
  return useMutation({
    mutationFn: (isSet: boolean) => (isSet ? api.put(path, options) : api.delete(path, options)),
    onSuccess: (_result, isSet) => {
      if (isSet) void confirmAlert(t('alarmAdded'));
      else showToast(t('alarmRemoved'));
      return queryClient.invalidateQueries({ queryKey: alarmsKey });
    },
    onError: showErrorToast,
  });
}
