import { beforeEach, expect, jest, test } from '@jest/globals';
import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { biometrics } from './biometrics';
import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store');
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const store = jest.mocked(SecureStore);

beforeEach(() => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

test.each([
  [true, 'granted'],
  [false, 'unavailable'],
])('with usable biometrics %s the permission is %s', async (isUsable, expectedState) => {
  store.canUseBiometricAuthentication.mockReturnValue(isUsable);
  expect(await biometrics.getPermission()).toBe(expectedState);
});

test('the protected token itself requires authentication', async () => {
  await biometrics.protectToken('token-1', 'Prompt');
  expect(store.setItemAsync.mock.calls).toMatchObject([
    [expect.any(String), 'token-1', { requireAuthentication: true }],
  ]);
});

test('a cancelled prompt protects nothing', async () => {
  if (Platform.OS === 'ios')
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  else store.setItemAsync.mockRejectedValueOnce(new Error('User canceled the authentication'));
  expect(await biometrics.protectToken('token-1', 'Prompt')).toBe(false);
});

test('a recognised user unlocks the token', async () => {
  store.getItemAsync.mockResolvedValue('token-1');
  expect(await biometrics.unlockToken('Prompt')).toEqual({ status: 'unlocked', token: 'token-1' });
});

test('a cancelled prompt leaves the token locked', async () => {
  store.getItemAsync.mockRejectedValue(new Error('User canceled the operation'));
  expect(await biometrics.unlockToken('Prompt')).toEqual({ status: 'cancelled' });
});

test('a token that the system discarded is reported as invalidated', async () => {
  store.getItemAsync.mockResolvedValue(null);
  expect(await biometrics.unlockToken('Prompt')).toEqual({ status: 'invalidated' });
});

test('an unprotected token that cannot be decrypted reads as null', async () => {
  store.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await tokenStorage.readToken()).toBeNull();
});
