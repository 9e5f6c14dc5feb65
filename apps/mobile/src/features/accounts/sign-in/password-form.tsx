import { signInSchema, type SignInInput } from '@mall/core/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { api, isTransientError } from '../../../platform/api';
import { useAppNavigation } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { FormError } from '../../../ui/form/form-error';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useAccountStrings } from '../strings';
import { buildSessionRequest, completeSignIn } from './new-session';

function RecoveryLinks({ email }: { email: string }) {
  const t = useAccountStrings();
  const navigation = useAppNavigation();

  return (
    <Row wrap justify="center" gap={16}>
      <Button
        variant="text"
        size="small"
        label={t('findEmail.title')}
        onPress={() => navigation.navigate('FindEmail')}
      />
      <Button
        variant="text"
        size="small"
        label={t('reset.title')}
        onPress={() => navigation.navigate('ForgotPassword', email ? { email } : undefined)}
      />
    </Row>
  );
}

export function PasswordForm({ hideRecoveryLinks = false }: { hideRecoveryLinks?: boolean }) {
  const t = useAccountStrings();
  const passwordRef = useRef<TextInputInstance>(null);
  const signIn = useMutation({
    mutationFn: (body: SignInInput) => api.post('/api/session', buildSessionRequest(body)),
    // The mutation's variables hold the password.
    gcTime: 0,
  });
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: async (body) => completeSignIn(await signIn.mutateAsync(body)),
  });

  return (
    <>
      <TextField
        label={t('email')}
        kind="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.field('email')}
      />
      <TextField
        ref={passwordRef}
        label={t('password')}
        kind="password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {isTransientError(signIn.error) ? (
        <Notice tone="warning" message={t('signIn.unavailable')} />
      ) : (
        <FormError form={form} />
      )}
      <Button label={t('signIn.title')} loading={form.isSubmitting} onPress={form.submit} />
      {!hideRecoveryLinks && <RecoveryLinks email={form.values.email.trim()} />}
    </>
  );
}
