import { getBearerToken, setBearerToken } from '../api/connection';
import { getDeviceServices } from '../device';
import { defineStrings } from '../i18n';
import { removeLockedAccountData } from './account-data';
import { refreshSession } from './session';
import { useSession } from './session-store';

const { translate } = defineStrings('biometric-prompt', {
  ko: { enable: '생체 인증 로그인을 켤게요', unlock: '온샵에 로그인' },
  en: { enable: 'Turn on biometric login', unlock: 'Sign in to OnShop' },
});

/** Moves the token to storage that only biometrics can read. Returns false if the member cancels. */
export async function enableBiometricLogin(): Promise<boolean> {
  const { tokenStorage, biometrics } = getDeviceServices();
  const token = getBearerToken();
  if (token === null || !(await biometrics.protectToken(token, translate('enable')))) return false;

  useSession.setState({ hasBiometricLogin: true });
  await tokenStorage?.removeToken();
  return true;
}

export async function disableBiometricLogin() {
  const { tokenStorage, biometrics } = getDeviceServices();
  const token = getBearerToken();
  if (token !== null) await tokenStorage?.writeToken(token);
  useSession.setState({ hasBiometricLogin: false });
  await biometrics.removeToken();
}

export async function unlockToken() {
  const result = await getDeviceServices().biometrics.unlockToken(translate('unlock'));
  if (result.status === 'invalidated') await disableBiometricLogin();
  return result;
}

type UnlockOutcome = 'signedIn' | 'cancelled' | 'invalidated' | 'expired' | 'unreachable';

/** Signs in with the protected token. `invalidated` means that the enrolled biometrics changed. */
export async function unlockSession(): Promise<UnlockOutcome> {
  const result = await unlockToken();
  if (result.status !== 'unlocked') return result.status;

  setBearerToken(result.token);
  await refreshSession();
  const { user, hasBiometricLogin } = useSession.getState();
  if (user) return 'signedIn';

  setBearerToken(null);
  if (hasBiometricLogin) return 'unreachable';

  // The session may have been revoked from another device, or the account deleted.
  await removeLockedAccountData();
  return 'expired';
}
