import { createFixedPermission } from '../permission-state';
import type { BiometricsService, ContactsService, NotificationsService } from '../services';

const unavailablePermission = createFixedPermission('unavailable');
const doNothing = () => Promise.resolve();

export const contacts: ContactsService = {
  ...unavailablePermission,
  pickContact: () => Promise.resolve(null),
};

export const notifications: NotificationsService = {
  ...unavailablePermission,
  show: doNothing,
  schedule: doNothing,
  canScheduleExactly: () => Promise.resolve(false),
  requestExactScheduling: doNothing,
  getScheduledIds: () => Promise.resolve([]),
  cancel: doNothing,
  clearAll: doNothing,
  onTap: () => () => undefined,
};

export const biometrics: BiometricsService = {
  ...unavailablePermission,
  protectToken: () => Promise.resolve(false),
  unlockToken: () => Promise.resolve({ status: 'invalidated' }),
  removeToken: doNothing,
};
