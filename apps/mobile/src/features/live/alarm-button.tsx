import { useMutation, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { api } from '../../platform/api';
import { useRequireSignIn } from '../../platform/session';
import { Button } from '../../ui/button';
import { showErrorToast, showToast } from '../../ui/toast';
import { useConfirmAlert } from '../notifications/use-confirm-alert';
import { ALARMS_KEY, useAlarms } from './queries';
import { useLiveStrings } from './strings';

export function AlarmButton({ stream: { id, title } }: { stream: { id: string; title: string } }) {
  const t = useLiveStrings();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const confirmAlert = useConfirmAlert();
  const isSet = useAlarms().data?.some((alarm) => alarm.id === id) ?? false;
  const options = { params: { path: { id } } };
  const setAlarm = useMutation({
    mutationFn: (shouldSet: boolean) =>
      shouldSet
        ? api.put('/api/live-streams/{id}/alarm', options)
        : api.delete('/api/live-streams/{id}/alarm', options),
    onSuccess: (_result, shouldSet) => {
      if (shouldSet) void confirmAlert(t('alarm.added'));
      else showToast(t('alarm.removed'));
      return queryClient.invalidateQueries({ queryKey: ALARMS_KEY });
    },
    onError: showErrorToast,
  });

  const label = t(isSet ? 'alarm.isSet' : 'alarm.set');
  return (
    <Button
      size="small"
      variant={isSet ? 'neutral' : 'secondary'}
      icon={isSet ? Check : Bell}
      label={label}
      aria-label={`${label}, ${title}`}
      loading={setAlarm.isPending}
      requiresNetwork
      onPress={() => requireSignIn(() => setAlarm.mutate(!isSet))}
    />
  );
}
