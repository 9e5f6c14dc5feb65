import { useSession } from '../../platform/session';
import { useDeviceAlarms } from '../notifications/use-device-alarms';
import { useAlarms } from './queries';

function MemberAlarmScheduler() {
  useDeviceAlarms('liveStarted', useAlarms().data);
  return null;
}

export default function AlarmScheduler() {
  return useSession().user && <MemberAlarmScheduler />;
}
