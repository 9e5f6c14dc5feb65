import { getDeviceServices } from '../../platform/device';
import type { Action } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { usePermissionStrings } from './strings';

/** The way to grant a denied permission. A browser cannot open its settings, so it says where they are. */
export function useSettingsAction(): Action {
  const t = usePermissionStrings();

  async function openSettings() {
    if (!(await getDeviceServices().system.openSettings()))
      showToast(t('browserSettings'), { isError: true });
  }

  return { label: t('openSettings'), onPress: openSettings };
}
