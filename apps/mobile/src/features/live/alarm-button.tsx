import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { useRequireSignIn } from '../../platform/session';
import { Button } from '../../ui/button';
import { useAlarmMutation } from '../notifications/use-alarm-mutation';
import { ALARMS_KEY, useAlarms } from './queries';
import { useLiveStrings } from './strings';

export function AlarmButton({ stream: { id, title } }: { stream: { id: string; title: string } }) {
  const t = useLiveStrings();
  const requireSignIn = useRequireSignIn();
  const isSet = useAlarms().data?.some((alarm) => alarm.id === id) ?? false;
  const setAlarm = useAlarmMutation('/api/live-streams/{id}/alarm', id, ALARMS_KEY);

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
