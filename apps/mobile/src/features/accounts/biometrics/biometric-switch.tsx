import { useMutation } from '@tanstack/react-query';
import { usePermission } from '../../../platform/device';
import { useSession } from '../../../platform/session';
import { SwitchRow } from '../../../ui/choice';
import { showErrorToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';
import { turnOffBiometricLogin, turnOnBiometricLogin } from './biometric-choice';

/** Draws nothing where biometrics cannot be used. */
export function BiometricSwitch() {
  const t = useAccountStrings();
  const { hasBiometricLogin } = useSession();
  const { state } = usePermission('biometrics');
  const change = useMutation({
    mutationFn: (isEnabled: boolean) => (isEnabled ? turnOnBiometricLogin() : turnOffBiometricLogin()),
    onError: showErrorToast,
  });

  if (state !== 'granted' && state !== 'undetermined') return null;
  return (
    <SwitchRow
      label={t('biometrics.label')}
      description={t('biometrics.description')}
      value={change.isPending ? change.variables : hasBiometricLogin}
      disabled={change.isPending}
      onChange={(isEnabled) => change.mutate(isEnabled)}
    />
  );
}
