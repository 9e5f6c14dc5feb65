import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { createTestServices } from '../../../testing/create-test-services';
import { API_URL, createReply, member, mockServer } from '../../../testing/mock-server';
import { getBearerToken, setApiUrl, setBearerToken } from '../api/connection';
import { getDeviceServices, setDeviceServices } from '../device/current-services';
import { queryClient } from '../query/query-client';
import { storage } from '../storage';
import {
  createAccountStore,
  enableBiometricLogin,
  endSession,
  onSessionEnd,
  refreshSession,
  startSession,
  unlockSession,
  useSession,
} from '.';
import { restoreSession } from './restore-session';

async function restartApp() {
  setBearerToken(null);
  await restoreSession();
}

async function readAllStoredText() {
  const keys = await storage.getAllKeys();
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.join();
}

beforeEach(async () => {
  setApiUrl(API_URL);
  setDeviceServices(createTestServices());
  mockServer({});
  await startSession({ user: member, token: 'token-1' });
});

afterEach(() => queryClient.clear());

test('a member is still signed in after a restart with no network', async () => {
  await restartApp();
  await refreshSession();
  expect([useSession.getState().user, getBearerToken()]).toEqual([member, 'token-1']);
});

test('a session that the server revoked is removed', async () => {
  mockServer({ 'GET /api/session': () => createReply({ user: null }) });
  await refreshSession();
  expect(await getDeviceServices().tokenStorage?.readToken()).toBeNull();
});

test('a guest reply that arrives after sign-in is ignored', async () => {
  await endSession();
  mockServer({
    'GET /api/session': async () => {
      await startSession({ user: member, token: 'token-2' });
      return createReply({ user: null });
    },
  });
  await refreshSession();
  expect(useSession.getState().user).toEqual(member);
});

describe('sign-out', () => {
  test('resets account stores', async () => {
    const useDraft = createAccountStore('draft', { text: '' });
    useDraft.setState({ text: 'private' });
    await endSession();
    expect(useDraft.getState()).toEqual({ text: '' });
  });

  test('removes the stored data of features that were never loaded', async () => {
    await storage.setItem('account:chat-queue', 'private');
    await endSession();
    expect(await storage.getItem('account:chat-queue')).toBeNull();
  });

  test('empties queries that were restored from storage', async () => {
    queryClient.setQueryData(['cart'], 'private');
    const storedState = dehydrate(queryClient);
    queryClient.clear();
    hydrate(queryClient, storedState);
    await endSession();
    expect(queryClient.getQueryData(['cart'])).toBeUndefined();
  });
});

describe('biometric login', () => {
  async function restartAndCancelPrompt() {
    jest.spyOn(getDeviceServices().biometrics, 'unlockToken').mockResolvedValueOnce({ status: 'cancelled' });
    await restartApp();
  }

  beforeEach(async () => {
    await enableBiometricLogin();
  });

  test('leaves no unprotected token', async () => {
    expect(await getDeviceServices().tokenStorage?.readToken()).toBeNull();
  });

  test('unlocks the token at start-up', async () => {
    await restartApp();
    expect(getBearerToken()).toBe('token-1');
  });

  test('starts as a guest when the prompt is cancelled', async () => {
    await restartAndCancelPrompt();
    expect(useSession.getState()).toMatchObject({ user: null, hasBiometricLogin: true });
  });

  test('signs in later after a cancelled prompt', async () => {
    await restartAndCancelPrompt();
    mockServer({ 'GET /api/session': () => createReply({ user: member }) });
    expect(await unlockSession()).toBe('signedIn');
  });

  test('reports an expired session', async () => {
    await restartAndCancelPrompt();
    mockServer({ 'GET /api/session': () => createReply({ user: null }) });
    expect(await unlockSession()).toBe('expired');
  });

  describe('account data', () => {
    const useDraft = createAccountStore('locked-draft', { text: '' });

    beforeEach(async () => {
      await useDraft.setState({ text: 'private' });
    });

    test('is hidden from the guest after a cancelled prompt', async () => {
      await restartAndCancelPrompt();
      await useDraft.persist.rehydrate();
      expect(useDraft.getState()).toEqual({ text: '' });
    });

    test('is restored by a later unlock', async () => {
      await restartAndCancelPrompt();
      mockServer({ 'GET /api/session': () => createReply({ user: member }) });
      await unlockSession();
      expect(useDraft.getState()).toEqual({ text: 'private' });
    });

    test('is restored by a password sign-in after another restart', async () => {
      await restartAndCancelPrompt();
      await restartApp();
      await startSession({ user: member, token: 'token-2' });
      expect(useDraft.getState()).toEqual({ text: 'private' });
    });

    test('is restored by a password sign-in after the enrolled fingerprints change', async () => {
      await getDeviceServices().biometrics.removeToken();
      await restartApp();
      await startSession({ user: member, token: 'token-2' });
      expect(useDraft.getState()).toEqual({ text: 'private' });
    });

    test('is restored for features that were never loaded', async () => {
      await storage.setItem('account:chat-queue', 'private');
      await restartAndCancelPrompt();
      await startSession({ user: member, token: 'token-2' });
      expect(await storage.getItem('account:chat-queue')).toBe('private');
    });

    test('is deleted when another member signs in', async () => {
      await restartAndCancelPrompt();
      await startSession({ user: { ...member, id: 'other-member' }, token: 'token-2' });
      expect(await readAllStoredText()).not.toContain('private');
    });

    test('is deleted for another member even if the app was killed before it was hidden', async () => {
      await restartAndCancelPrompt();
      await storage.setItem('account:chat-queue', 'private');
      await startSession({ user: { ...member, id: 'other-member' }, token: 'token-2' });
      expect(await readAllStoredText()).not.toContain('private');
    });

    test('is deleted when the server has revoked the locked session', async () => {
      await restartAndCancelPrompt();
      mockServer({ 'GET /api/session': () => createReply({ user: null }) });
      await unlockSession();
      expect(await readAllStoredText()).not.toContain('private');
    });
  });

  test("runs sign-out's clean-up when another member signs in after a cancelled prompt", async () => {
    await restartAndCancelPrompt();
    const cleanUp = jest.fn();
    const unsubscribe = onSessionEnd(cleanUp);
    await startSession({ user: { ...member, id: 'other-member' }, token: 'token-2' });
    unsubscribe();
    expect(cleanUp).toHaveBeenCalledTimes(1);
  });

  test("runs sign-out's clean-up when the enrolled fingerprints change", async () => {
    const cleanUp = jest.fn();
    const unsubscribe = onSessionEnd(cleanUp);
    await getDeviceServices().biometrics.removeToken();
    await restartApp();
    unsubscribe();
    expect(cleanUp).toHaveBeenCalledTimes(1);
  });

  test('turns off when the enrolled fingerprints change', async () => {
    await getDeviceServices().biometrics.removeToken();
    await restartApp();
    expect(useSession.getState()).toMatchObject({ user: null, hasBiometricLogin: false });
  });
});
