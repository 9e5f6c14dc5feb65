import BellOff from 'lucide-react-native/icons/bell-off';
import { usePermission } from '../../platform/device';
import { Notice } from '../../ui/notice';
import { useSettingsAction } from '../permissions/use-settings-action';
import { useNotificationStrings } from './strings';

/** Draws nothing while notifications are permitted. */
export function PermissionNotice() {
  const t = useNotificationStrings();
  const { state, request } = usePermission('notifications');
  const settingsAction = useSettingsAction();
  if (state === undefined || state === 'granted') return null;

  const actionsByState = {
    undetermined: { label: t('permission.allow'), onPress: request },
    denied: settingsAction,
    unavailable: undefined,
  };
  return <Notice icon={BellOff} message={t('permission.message')} action={actionsByState[state]} />;
}
