import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStoreStorage } from './storage';

export interface Preferences {
  language: 'system' | 'ko' | 'en';
  theme: 'system' | 'light' | 'dark';
  largeText: boolean;
  isPermissionNoticeDismissed?: boolean;
}

/** Settings of the device rather than of an account, so they survive sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system', largeText: false }), {
    name: 'preferences',
    storage: createStoreStorage(),
  }),
);

export function setPreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
}
