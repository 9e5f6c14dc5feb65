import { useQuery } from '@tanstack/react-query';
import { getDeviceServices } from '../../platform/device';
import { useNotificationStrings } from './strings';

/** As a query, it is read again when the app returns from the system settings. */
export function useExactAlarms() {
  const t = useNotificationStrings();
  const { data: isAllowed } = useQuery({
    queryKey: ['permission', 'exactAlarms'],
    queryFn: () => getDeviceServices().notifications.canScheduleExactly(),
  });
  const allowAction = {
    label: t('exactAlarms.allow'),
    onPress: () => getDeviceServices().notifications.requestExactScheduling(),
  };
  return { isDenied: isAllowed === false, allowAction };
}
