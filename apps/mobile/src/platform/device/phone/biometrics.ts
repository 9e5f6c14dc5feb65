import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { BiometricsService, PermissionState } from '../services';

const KEY = 'protected-session-token';
const OPTIONS = {
  requireAuthentication: true,
  // An item that requires authentication cannot share its key with items that do not.
  keychainService: 'biometric-login',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

/** There is no separate prompt: iOS asks at the first use of Face ID, and a refusal makes it unavailable. */
function getPermission(): Promise<PermissionState> {
  return Promise.resolve(SecureStore.canUseBiometricAuthentication() ? 'granted' : 'unavailable');
}

export const biometrics: BiometricsService = {
  getPermission,
  requestPermission: getPermission,

  protectToken: async (token, prompt) => {
    // Android authenticates when the item is written, but iOS only when it is read.
    if (Platform.OS === 'ios') {
      const { success } = await authenticateAsync({ promptMessage: prompt, disableDeviceFallback: true });
      if (!success) return false;
    }
    try {
      await SecureStore.setItemAsync(KEY, token, { ...OPTIONS, authenticationPrompt: prompt });
      return true;
    } catch {
      return false;
    }
  },

  unlockToken: async (prompt) => {
    try {
      const token = await SecureStore.getItemAsync(KEY, { ...OPTIONS, authenticationPrompt: prompt });
      return token === null ? { status: 'invalidated' } : { status: 'unlocked', token };
    } catch {
      // A cancel, a lockout and a failed match all reject, with no code that tells them apart.
      return { status: 'cancelled' };
    }
  },

  removeToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
