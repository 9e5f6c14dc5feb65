import Phone from 'lucide-react-native/icons/phone';
import { getDeviceServices } from '../../platform/device';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { useMallDetails } from '../policies/queries';
import { useMyStrings } from './strings';

export function CallRow() {
  const t = useMyStrings();
  const { data: mall } = useMallDetails();
  if (!mall) return null;
  const { phone, serviceHours } = mall;

  async function callCustomerService() {
    if (!(await getDeviceServices().system.dialNumber(phone)))
      showToast(t('cannotCall', { phone }), { isError: true });
  }

  return (
    <ListRow
      icon={Phone}
      title={t('call')}
      description={serviceHours ? `${phone} · ${serviceHours}` : phone}
      onPress={callCustomerService}
    />
  );
}
