import { usePermission } from '../../platform/device';
import { showToast } from '../../ui/toast';
import { useSettingsAction } from '../permissions/use-settings-action';
import { useNotificationStrings } from './strings';
import { useExactAlarms } from './use-exact-alarms';

/** Returns the function to call once an alarm or alert is saved. It asks for the permission, which is first needed then. */
export function useConfirmAlert() {
  const t = useNotificationStrings();
  const permission = usePermission('notifications');
  const settingsAction = useSettingsAction();
  const exactAlarms = useExactAlarms();

  return async (confirmationText: string) => {
    const state = permission.state === 'undetermined' ? await permission.request() : permission.state;
    if (state === 'granted')
      showToast(confirmationText, { action: exactAlarms.isDenied ? exactAlarms.allowAction : undefined });
    else showToast(t('inboxOnly'), { action: state === 'denied' ? settingsAction : undefined });
  };
}
