import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { FoundAccount } from '../sign-in/found-account';
import { SignUpFlow } from '../sign-up/sign-up-flow';
import { useAccountStrings } from '../strings';
import type { PhoneProof } from '../verification/code-form';
import { PhoneVerification } from '../verification/phone-verification';

export default function FindEmailScreen() {
  const t = useAccountStrings();
  const [proof, setProof] = useState<PhoneProof | null>(null);
  const [isSigningUp, setIsSigningUp] = useState(false);

  if (isSigningUp) return <SignUpFlow initialProof={proof} />;
  return (
    <Screen title={t('findEmail.title')} padded>
      {!proof && (
        <PhoneVerification
          heading={t('findEmail.heading')}
          description={t('findEmail.description')}
          onVerified={setProof}
        />
      )}
      {proof?.hasAccount === true && <FoundAccount verificationId={proof.verificationId} />}
      {proof?.hasAccount === false && (
        <EmptyState
          icon={UserRoundSearch}
          title={t('findEmail.notFound')}
          action={{ label: t('findEmail.signUp'), onPress: () => setIsSigningUp(true) }}
        />
      )}
    </Screen>
  );
}
