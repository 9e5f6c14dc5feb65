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

export function PasswordForm({ knownEmail }: { knownEmail?: string }) {
  const t = useAccountStrings();
  const navigation = useAppNavigation();
  const passwordRef = useRef<TextInputInstance>(null);
  const signIn = useMutation({
    mutationFn: (body: SignInInput) => api.post('/api/session', buildSessionRequest(body)),
    // The mutation's variables hold the password.
    gcTime: 0,
  });
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: knownEmail ?? '', password: '' },
    onSubmit: async (body) => completeSignIn(await signIn.mutateAsync(body)),
  });
  const email = form.values.email.trim();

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
      <Row wrap justify="center" gap={16}>
        {knownEmail === undefined && (
          <Button
            variant="text"
            size="small"
            label={t('findEmail.title')}
            onPress={() => navigation.navigate('FindEmail')}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={t('reset.title')}
          onPress={() => navigation.navigate('ForgotPassword', email ? { email } : undefined)}
        />
      </Row>
    </>
  );
}
