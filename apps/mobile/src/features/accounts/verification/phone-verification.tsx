import { codeRequestSchema } from '@mall/core/contract/accounts';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { FormHeading, type FormHeadingProps } from '../form-heading';
import { SingleFieldError } from '../single-field-error';
import { useAccountStrings } from '../strings';
import { CodeForm, type PhoneProof } from './code-form';
import { sendCode, type SentCode } from './send-code';

interface PhoneVerificationProps extends FormHeadingProps {
  /** A rejection is shown under the code field. */
  onVerified: (proof: PhoneProof) => unknown;
}

/** Asks for a mobile number, then for the code that was texted to it. */
export function PhoneVerification({ onVerified, ...headingProps }: PhoneVerificationProps) {
  const t = useAccountStrings();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { phone: '' },
    messages: { phone: t('verification.invalidPhone') },
    onSubmit: async ({ phone }) => setSentCode(await sendCode(phone)),
  });

  if (sentCode) {
    return (
      <CodeForm
        key={sentCode.verificationId}
        sentCode={sentCode}
        onResent={setSentCode}
        onChangeNumber={() => setSentCode(null)}
        onVerified={onVerified}
      />
    );
  }
  return (
    <>
      <FormHeading {...headingProps} />
      <TextField
        label={t('phone')}
        kind="phone"
        placeholder="010-1234-5678"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
      <SingleFieldError form={form} name="phone" />
      <Button
        label={t('verification.send')}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
    </>
  );
}
