import { focusManager, onlineManager } from '@tanstack/react-query';
import { setBearerToken } from '../api/connection';
import { onUnauthenticated } from '../api/send-request';
import { getDeviceServices, type TokenStorage } from '../device';
import { reportError } from '../error-reports';
import { clearAccountData, saveLockedAccountData } from './account-data';
import { unlockToken } from './biometric-login';
import { endSession, refreshSession } from './session';
import { useSession } from './session-store';

async function readStoredToken(tokenStorage: TokenStorage): Promise<string | null> {
  if (!useSession.getState().hasBiometricLogin) return tokenStorage.readToken();
  const result = await unlockToken();
  return result.status === 'unlocked' ? result.token : null;
}

/** Continues as a guest, but keeps the protected token and the member's alarms for a later unlock. */
async function lockSession() {
  useSession.setState({ user: null });
  await clearAccountData();
}

/** Resolves once the stored session is loaded. */
export async function restoreSession() {
  await useSession.persist.rehydrate();
  const { tokenStorage } = getDeviceServices();
  const { user } = useSession.getState();

  // The iOS keychain outlives an uninstall, so a token without a stored user is ignored.
  if (tokenStorage && user) {
    const token = await readStoredToken(tokenStorage);
    setBearerToken(token);
    if (token === null) {
      // The member did not sign out, so their drafts and queued messages are kept for their next sign-in.
      await saveLockedAccountData(user.id).catch((error: unknown) =>
        reportError({ error, source: 'StartUp' }),
      );
      await (useSession.getState().hasBiometricLogin ? lockSession() : endSession());
    }
  }
  useSession.setState({ isRestoring: !tokenStorage && !useSession.getState().user });
}

/** Rechecks the session whenever it may have changed. Returns the function that stops watching. */
export function watchSession() {
  const unsubscribers = [
    onUnauthenticated(() => {
      if (useSession.getState().user) void refreshSession();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshSession();
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void refreshSession();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
