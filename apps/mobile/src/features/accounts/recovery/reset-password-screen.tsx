import { passwordResetSchema } from '@mall/core/contract/accounts';
import { api } from '../../../platform/api';
import type { ScreenProps } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { useForm } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { FormHeading } from '../form-heading';
import { NewPasswordField } from '../new-password-field';
import { buildSessionRequest, completeSignIn } from '../sign-in/new-session';
import { SingleFieldError } from '../single-field-error';
import { useAccountStrings } from '../strings';

export default function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const t = useAccountStrings();
  const form = useForm({
    schema: passwordResetSchema.pick({ password: true }),
    initialValues: { password: '' },
    onSubmit: async ({ password }) => {
      const request = buildSessionRequest({ token: route.params?.token ?? '', password });
      await completeSignIn(await api.post('/api/password-resets/confirm', request));
      showToast(t('account.passwordChanged'));
    },
  });

  return (
    <Screen title={t('reset.title')} padded>
      <FormHeading heading={t('reset.newHeading')} description={t('account.otherDevicesNotice')} />
      <NewPasswordField
        label={t('newPassword')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <SingleFieldError form={form} name="password" />
      <Button label={t('reset.submit')} loading={form.isSubmitting} requiresNetwork onPress={form.submit} />
      <Button
        variant="text"
        size="small"
        label={t('reset.sendAgain')}
        onPress={() => navigation.replace('ForgotPassword')}
      />
    </Screen>
  );
}
