import BellOff from 'lucide-react-native/icons/bell-off';
import { getDeviceServices, usePermission } from '../../platform/device';
import { Notice } from '../../ui/notice';
import { useNotificationStrings } from './strings';

/** Draws nothing while notifications are permitted. */
export function PermissionNotice() {
  const t = useNotificationStrings();
  const { state, request } = usePermission('notifications');
  if (state === undefined || state === 'granted') return null;

  const actionsByState = {
    undetermined: { label: t('permission.allow'), onPress: request },
    denied: { label: t('permission.openSettings'), onPress: getDeviceServices().system.openSettings },
    unavailable: undefined,
  };
  return <Notice icon={BellOff} message={t('permission.message')} action={actionsByState[state]} />;
}
