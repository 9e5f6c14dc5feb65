import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { closeSignIn } from '../../../platform/navigation';
import { unlockSession, useSession } from '../../../platform/session';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { showErrorToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';

const noticeKeys = {
  signedIn: null,
  cancelled: null,
  invalidated: 'biometrics.invalidated',
  expired: 'biometrics.expired',
  unreachable: 'signIn.unavailable',
} as const;

/** Shown while a protected token is stored, which is the case after the prompt at start-up was cancelled. */
export function BiometricSignIn() {
  const t = useAccountStrings();
  const { hasBiometricLogin } = useSession();
  const unlock = useMutation({
    mutationFn: unlockSession,
    onSuccess: (outcome) => {
      if (outcome === 'signedIn') closeSignIn();
    },
    onError: showErrorToast,
  });
  const noticeKey = unlock.data && noticeKeys[unlock.data];

  return (
    <>
      {hasBiometricLogin && (
        <Button
          variant="secondary"
          icon={ScanFace}
          label={t('biometrics.signIn')}
          loading={unlock.isPending}
          onPress={() => unlock.mutate()}
        />
      )}
      {noticeKey && <Notice tone="warning" message={t(noticeKey)} />}
    </>
  );
}
