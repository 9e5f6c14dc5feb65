import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { Button } from '../../../ui/button';
import { FormError } from '../../../ui/form/form-error';
import { TextField } from '../../../ui/form/text-field';
import type { Form } from '../../../ui/form/use-form';
import { useFormat } from '../../../ui/format';
import { Screen } from '../../../ui/screen';
import { FormHeading } from '../form-heading';
import { NewPasswordField } from '../new-password-field';
import { useAccountStrings } from '../strings';
import { ConsentChecklist } from './consent-checklist';
import type { SignUpValues } from './use-sign-up-form';

export function DetailsStep({ form, phone }: { form: Form<SignUpValues>; phone: string }) {
  const t = useAccountStrings();
  const format = useFormat();
  const emailRef = useRef<TextInputInstance>(null);
  const passwordRef = useRef<TextInputInstance>(null);

  return (
    <Screen
      title={t('signUp.title')}
      padded
      bottomBar={
        <>
          <FormError form={form} />
          <Button
            label={t('signUp.submit')}
            loading={form.isSubmitting}
            requiresNetwork
            onPress={form.submit}
          />
        </>
      }
    >
      <FormHeading
        heading={t('signUp.detailsHeading')}
        description={t('signUp.verified', { phone: format.phone(phone) })}
      />
      <TextField
        label={t('name')}
        kind="name"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...form.field('name')}
      />
      <TextField
        ref={emailRef}
        label={t('email')}
        kind="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.field('email')}
      />
      <NewPasswordField ref={passwordRef} label={t('password')} {...form.field('password')} />
      <ConsentChecklist form={form} />
    </Screen>
  );
}
