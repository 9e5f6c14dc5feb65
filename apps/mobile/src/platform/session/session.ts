import { api, isTransientError } from '../api';
import { getBearerToken, setBearerToken } from '../api/connection';
import { createEmitter } from '../create-emitter';
import { getDeviceServices } from '../device';
import { reportError } from '../error-reports';
import { queryClient } from '../query/query-client';
import {
  clearAccountData,
  readLockedAccountData,
  removeLockedAccountData,
  restoreAccountData,
} from './account-data';
import { useSession, type SessionUser } from './session-store';

const sessionEnds = createEmitter();

/** Fires at sign-out and when the server no longer accepts the session. */
export const onSessionEnd = sessionEnds.subscribe;

/** The value of the `x-session-transport` header of a request that signs in. */
export function getSessionTransport(): 'bearer' | 'cookie' {
  return getDeviceServices().tokenStorage ? 'bearer' : 'cookie';
}

/** Returns the locked data to its owner. For any other `userId`, the owner is signed out of this device. */
async function resolveLockedSession(userId: string) {
  const lockedData = await readLockedAccountData();
  if (lockedData === null) return;

  if (lockedData.userId === userId) {
    await restoreAccountData(lockedData);
  } else {
    sessionEnds.emit();
    await clearAccountData();
  }
  await removeLockedAccountData();
}

async function setUser(user: SessionUser) {
  const previousUser = useSession.getState().user;
  if (previousUser === null) {
    // Before `user` is set, because a member's form reads its draft once, when it mounts.
    await resolveLockedSession(user.id).catch((error: unknown) => reportError({ error, source: 'SignIn' }));
  }
  useSession.setState({ user });
  if (previousUser === null) void queryClient.invalidateQueries();
  else if (previousUser.id !== user.id) await clearAccountData();
}

/** Call with the reply to a sign-in or sign-up. It has a `token` only for the bearer transport. */
export async function startSession({ user, token }: { user: SessionUser; token?: string | null }) {
  const { tokenStorage, biometrics } = getDeviceServices();
  if (token) {
    await biometrics.removeToken();
    await tokenStorage?.writeToken(token);
    setBearerToken(token);
    useSession.setState({ hasBiometricLogin: false });
  }
  await setUser(user);
}

/** Removes the session and the account's data from this device. It does not call the server. */
export async function endSession() {
  const { tokenStorage, biometrics } = getDeviceServices();
  setBearerToken(null);
  useSession.setState({ user: null, hasBiometricLogin: false });
  sessionEnds.emit();
  await Promise.all([clearAccountData(), tokenStorage?.removeToken(), biometrics.removeToken()]);
}

/** Reads the user from the server. Keeps the current state if the server cannot be reached. */
export async function refreshSession() {
  const previousUser = useSession.getState().user;
  const token = getBearerToken();
  try {
    const { user } = await api.get('/api/session');
    const isOutdated = useSession.getState().user !== previousUser || getBearerToken() !== token;
    if (isOutdated) return;

    if (user) await setUser(user);
    else if (previousUser !== null || token !== null) await endSession();
  } catch (error) {
    if (!isTransientError(error)) throw error;
  } finally {
    useSession.setState({ isRestoring: false });
  }
}
