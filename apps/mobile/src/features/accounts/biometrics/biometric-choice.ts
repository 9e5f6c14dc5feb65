import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { api, isTransientError } from '../../../platform/api';
import { getDeviceServices } from '../../../platform/device';
import { reportError } from '../../../platform/error-reports';
import { disableBiometricLogin, enableBiometricLogin } from '../../../platform/session';
import { createStoreStorage } from '../../../platform/storage';
import { askConfirmation } from '../../../ui/confirm';
import { showToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';

const t = useAccountStrings.translate;

interface OfferState {
  isDeclined: boolean;
}

// Belongs to the device rather than the account, so that signing out does not bring the offer back.
const offerStore = create<OfferState>()(
  persist((): OfferState => ({ isDeclined: false }), {
    name: 'biometric-offer',
    storage: createStoreStorage(),
  }),
);

// The protection is on the device, so it does not wait for the server's record of the choice.
function recordChoice(biometricEnabled: boolean): void {
  offerStore.setState({ isDeclined: !biometricEnabled });
  api.put('/api/account/biometric-login', { body: { biometricEnabled } }).catch((error: unknown) => {
    if (!isTransientError(error)) reportError({ error, source: 'biometric-choice' });
  });
}

export async function turnOnBiometricLogin(): Promise<void> {
  if ((await getDeviceServices().biometrics.requestPermission()) !== 'granted') return;
  if (!(await enableBiometricLogin())) return;
  recordChoice(true);
  showToast(t('biometrics.enabled'));
}

export async function turnOffBiometricLogin(): Promise<void> {
  await disableBiometricLogin();
  recordChoice(false);
}

/** Never asks again after a refusal. After an acceptance it does, because each password sign-in has a new token. */
export async function offerBiometricLogin(): Promise<void> {
  const permission = await getDeviceServices().biometrics.getPermission();
  if (offerStore.getState().isDeclined || permission === 'unavailable' || permission === 'denied') return;

  offerStore.setState({ isDeclined: true });
  const isAccepted = await askConfirmation({
    title: t('biometrics.offer'),
    message: t('biometrics.offerDescription'),
    confirmLabel: t('biometrics.accept'),
    cancelLabel: t('biometrics.decline'),
  });
  if (isAccepted) await turnOnBiometricLogin();
}
