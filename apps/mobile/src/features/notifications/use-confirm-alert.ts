import { usePermission } from '../../platform/device';
import { showToast } from '../../ui/toast';
import { useSettingsAction } from '../permissions/use-settings-action';
import { useNotificationStrings } from './strings';

/** Returns the function to call once an alarm or alert is saved. It asks for the permission, which is first needed then. */
export function useConfirmAlert() {
  const t = useNotificationStrings();
  const permission = usePermission('notifications');
  const settingsAction = useSettingsAction();

  return async (confirmationText: string) => {
    const state = permission.state === 'undetermined' ? await permission.request() : permission.state;
    showToast(state === 'granted' ? confirmationText : t('inboxOnly'), {
      action: state === 'denied' ? settingsAction : undefined,
    });
  };
}
