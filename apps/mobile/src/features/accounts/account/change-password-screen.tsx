import { passwordChangeSchema } from '@mall/core/contract/accounts';
import { api } from '../../../platform/api';
import type { ScreenProps } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { FormError } from '../../../ui/form/form-error';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { NewPasswordField } from '../new-password-field';
import { useAccountStrings } from '../strings';

export default function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const t = useAccountStrings();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    errorFields: { wrongPassword: 'currentPassword' },
    onSubmit: async (body) => {
      await api.put('/api/account/password', { body });
      showToast(t('account.passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('account.changePassword')} padded>
      <TextField
        label={t('account.currentPassword')}
        kind="password"
        autoFocus
        {...form.field('currentPassword')}
      />
      <NewPasswordField
        label={t('newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      <Notice message={t('account.otherDevicesNotice')} />
      <FormError form={form} />
      <Button
        label={t('account.changePassword')}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
      <Button
        variant="text"
        size="small"
        label={t('reset.title')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Screen>
  );
}
