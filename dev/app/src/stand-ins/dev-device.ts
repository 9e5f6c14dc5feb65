import type {
  LocalNotification,
  PermissionedService,
  PermissionName,
  PermissionState,
} from '@mall/mobile/src/platform/device';
import { createStoreStorage } from '@mall/mobile/src/platform/storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface DevDevice {
  isPanelHidden: boolean;
  permissions: Partial<Record<PermissionName, PermissionState>>;
  scheduledNotifications: (LocalNotification & { dueAtMs: number })[];
  token: string | null;
  protectedToken: string | null;
}

/** The simulated phone. Browser tests preset any part of it in localStorage: `dev-device` = `{"state":{…}}`. */
export const useDevDevice = create<DevDevice>()(
  persist(
    (): DevDevice => ({
      isPanelHidden: false,
      permissions: {},
      scheduledNotifications: [],
      token: null,
      protectedToken: null,
    }),
    { name: 'dev-device', storage: createStoreStorage() },
  ),
);

export function getPermissionState(name: PermissionName, device = useDevDevice.getState()): PermissionState {
  return device.permissions[name] ?? (name === 'biometrics' ? 'unavailable' : 'undetermined');
}

export function setPermissionState(name: PermissionName, state: PermissionState) {
  useDevDevice.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: state } }));
}

/** A permission that follows its switch in the dev panel. A request for an undetermined one is granted. */
export function createSwitchedPermission(name: PermissionName): PermissionedService {
  return {
    getPermission: () => Promise.resolve(getPermissionState(name)),
    requestPermission: () => {
      if (getPermissionState(name) === 'undetermined') setPermissionState(name, 'granted');
      return Promise.resolve(getPermissionState(name));
    },
  };
}
