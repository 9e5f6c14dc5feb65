import { getServerNow } from '@mall/mobile/src/platform/api';
import { createEmitter } from '@mall/mobile/src/platform/create-emitter';
import type { LocalNotification, NotificationsService } from '@mall/mobile/src/platform/device';
import { hideBanner, showBanner } from './banner';
import { createSwitchedPermission, getPermissionState, useDevDevice } from './dev-device';

const taps = createEmitter<LocalNotification['data']>();

const isGranted = () => getPermissionState('notifications') === 'granted';
const getScheduled = () => useDevDevice.getState().scheduledNotifications;
const getScheduledExcept = (id: string) => getScheduled().filter((scheduled) => scheduled.id !== id);

export const notifications: NotificationsService = {
  ...createSwitchedPermission('notifications'),
  show: ({ title, body, data }) => {
    if (isGranted()) showBanner({ title, body, onPress: () => taps.emit(data) });
    return Promise.resolve();
  },
  schedule: (notification, date) => {
    if (isGranted()) {
      const scheduled = { ...notification, dueAtMs: date.getTime() };
      useDevDevice.setState({ scheduledNotifications: [...getScheduledExcept(notification.id), scheduled] });
    }
    return Promise.resolve();
  },
  canScheduleExactly: () => Promise.resolve(true),
  requestExactScheduling: () => Promise.resolve(),
  getScheduledIds: () => Promise.resolve(getScheduled().map(({ id }) => id)),
  cancel: (id) => {
    useDevDevice.setState({ scheduledNotifications: getScheduledExcept(id) });
    return Promise.resolve();
  },
  clearAll: () => {
    useDevDevice.setState({ scheduledNotifications: [] });
    hideBanner();
    return Promise.resolve();
  },
  onTap: taps.subscribe,
};

// Polls the server's clock, so that moving it in the dev panel fires what became due.
setInterval(() => {
  for (const scheduled of getScheduled()) {
    if (scheduled.dueAtMs > getServerNow().getTime()) continue;
    void notifications.cancel(scheduled.id);
    void notifications.show(scheduled);
  }
}, 1000);
