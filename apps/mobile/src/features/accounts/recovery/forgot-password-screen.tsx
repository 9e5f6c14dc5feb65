import { resetRequestSchema } from '@mall/core/contract/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { getLanguage } from '../../../platform/i18n';
import type { ScreenProps } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { FormHeading } from '../form-heading';
import { SingleFieldError } from '../single-field-error';
import { useAccountStrings } from '../strings';

export default function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const t = useAccountStrings();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    schema: resetRequestSchema,
    initialValues: { email: route.params?.email ?? '' },
    onSubmit: async ({ email }) => {
      await api.post('/api/password-resets', { body: { email, language: getLanguage() } });
      setRecipient(email);
    },
  });

  if (recipient !== null) {
    return (
      <Screen title={t('reset.title')}>
        <EmptyState
          icon={MailCheck}
          title={t('reset.sent')}
          message={t('reset.sentDescription', { email: recipient })}
          action={{ label: t('reset.sendAgain'), onPress: () => setRecipient(null) }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('reset.title')} padded>
      <FormHeading heading={t('reset.heading')} description={t('reset.description')} />
      <TextField
        label={t('email')}
        kind="email"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <SingleFieldError form={form} name="email" />
      <Button label={t('reset.send')} loading={form.isSubmitting} requiresNetwork onPress={form.submit} />
    </Screen>
  );
}
