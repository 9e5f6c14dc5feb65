import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // Android throws when its keystore can no longer decrypt the value. The member then signs in again.
  readToken: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
