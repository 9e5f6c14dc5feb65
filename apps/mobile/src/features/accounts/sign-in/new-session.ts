import type { ApiResponse } from '../../../platform/api';
import { getDeviceServices } from '../../../platform/device';
import { closeSignIn } from '../../../platform/navigation';
import { getSessionTransport, startSession } from '../../../platform/session';
import { offerBiometricLogin } from '../biometrics/biometric-choice';
import { useAccountStrings } from '../strings';

function getDeviceName(): string | undefined {
  const { platform, model } = getDeviceServices().deviceInfo;
  return platform === 'web' ? useAccountStrings.translate('devices.browser') : (model ?? undefined);
}

/** The options of a request that starts a session on this device. */
export function buildSessionRequest<Body extends object>(body: Body) {
  return {
    params: { header: { 'x-session-transport': getSessionTransport() } },
    body: { ...body, deviceName: getDeviceName() },
  };
}

/** Stores the session and returns to what the guest was doing. */
export async function completeSignIn(session: ApiResponse<'/api/session', 'post'>): Promise<void> {
  await startSession(session);
  // Before closing, because the interrupted action may open a sheet of its own.
  await offerBiometricLogin();
  closeSignIn();
}
