import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { usePermission } from '../../platform/device';
import { Notice } from '../../ui/notice';
import { useSettingsAction } from '../permissions/use-settings-action';
import { useNotificationStrings } from './strings';
import { useExactAlarms } from './use-exact-alarms';

/** Draws nothing while notifications and exact alarms are permitted. */
export function PermissionNotice() {
  const t = useNotificationStrings();
  const { state, request } = usePermission('notifications');
  const settingsAction = useSettingsAction();
  const exactAlarms = useExactAlarms();
  if (state === 'granted' && exactAlarms.isDenied)
    return <Notice icon={AlarmClock} message={t('exactAlarms.message')} action={exactAlarms.allowAction} />;
  if (state === undefined || state === 'granted') return null;

  const actionsByState = {
    undetermined: { label: t('permission.allow'), onPress: request },
    denied: settingsAction,
    unavailable: undefined,
  };
  return <Notice icon={BellOff} message={t('permission.message')} action={actionsByState[state]} />;
}
