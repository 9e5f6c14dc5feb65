import { api } from '../../../platform/api';
import type { ScreenProps } from '../../../platform/navigation';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { useAccountMutation } from '../queries';
import { useAccountStrings } from '../strings';
import type { PhoneProof } from '../verification/code-form';
import { PhoneVerification } from '../verification/phone-verification';

export default function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>) {
  const t = useAccountStrings();
  const save = useAccountMutation((verificationId: string) =>
    api.put('/api/account/phone', { body: { verificationId } }),
  );

  async function changePhone({ verificationId }: PhoneProof) {
    await save.mutateAsync(verificationId);
    showToast(t('account.phoneChanged'));
    navigation.goBack();
  }

  return (
    <Screen title={t('account.changePhone')} padded>
      <PhoneVerification
        heading={t('account.newPhoneHeading')}
        description={t('signUp.phoneDescription')}
        onVerified={changePhone}
      />
    </Screen>
  );
}
