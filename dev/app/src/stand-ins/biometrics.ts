import type { BiometricsService, TokenStorage } from '@mall/mobile/src/platform/device';
import { createSwitchedPermission, useDevDevice } from './dev-device';

function storeToken(key: 'token' | 'protectedToken', token: string | null) {
  useDevDevice.setState({ [key]: token });
  return Promise.resolve();
}

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(useDevDevice.getState().token),
  writeToken: (token) => storeToken('token', token),
  removeToken: () => storeToken('token', null),
};

/**
 * The browser's confirm dialog is the biometric prompt: like the real one, it can appear before the app
 * renders. Clearing `protectedToken` simulates a newly enrolled fingerprint.
 */
export const biometrics: BiometricsService = {
  ...createSwitchedPermission('biometrics'),
  protectToken: async (token, prompt) => {
    if (!window.confirm(prompt)) return false;
    await storeToken('protectedToken', token);
    return true;
  },
  unlockToken: (prompt) => {
    const token = useDevDevice.getState().protectedToken;
    if (token === null) return Promise.resolve({ status: 'invalidated' });
    return Promise.resolve(window.confirm(prompt) ? { status: 'unlocked', token } : { status: 'cancelled' });
  },
  removeToken: () => storeToken('protectedToken', null),
};
