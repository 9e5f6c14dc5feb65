import type { ScreenProps } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BiometricSignIn } from '../biometrics/biometric-sign-in';
import { FormHeading } from '../form-heading';
import { useAccountStrings } from '../strings';
import { PasswordForm } from './password-form';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const t = useAccountStrings();
  return (
    <Screen title={t('signIn.title')} padded>
      <FormHeading heading={t('signIn.heading')} description={t('signIn.description')} />
      <BiometricSignIn />
      <PasswordForm />
      <Divider />
      <Text variant="caption" color="textMuted" align="center">
        {t('signIn.newHere')}
      </Text>
      <Button variant="secondary" label={t('signUp.title')} onPress={() => navigation.navigate('SignUp')} />
    </Screen>
  );
}
