import { useState } from 'react';
import { useUnsavedChangesGuard } from '../../../ui/form/use-unsaved-changes-guard';
import { Screen } from '../../../ui/screen';
import { FoundAccount } from '../sign-in/found-account';
import { useAccountStrings } from '../strings';
import type { PhoneProof } from '../verification/code-form';
import { PhoneVerification } from '../verification/phone-verification';
import { DetailsStep } from './details-step';
import { useSignUpForm } from './use-sign-up-form';

/** Verifies a number, unless `initialProof` already did, then asks for the details and consents. */
export function SignUpFlow({ initialProof }: { initialProof: PhoneProof | null }) {
  const t = useAccountStrings();
  const [proof, setProof] = useState(initialProof);
  // The form lives here, so that what was typed survives verifying again after the proof expires.
  const form = useSignUpForm(proof?.verificationId ?? '', () => setProof(null));
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  if (proof && !proof.hasAccount) return <DetailsStep form={form} phone={proof.phone} />;
  return (
    <Screen title={t('signUp.title')} padded>
      {proof ? (
        <FoundAccount verificationId={proof.verificationId} />
      ) : (
        <PhoneVerification
          heading={t('signUp.phoneHeading')}
          description={t('signUp.phoneDescription')}
          onVerified={setProof}
        />
      )}
    </Screen>
  );
}
