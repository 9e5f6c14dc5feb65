import { CODE_LENGTH, codeConfirmationSchema } from '@mall/core/contract/accounts';
import { SECOND_MS } from '@mall/core/time/durations';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { api, useServerNow } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { useFormat } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { showErrorToast, showToast } from '../../../ui/toast';
import { FormHeading } from '../form-heading';
import { SingleFieldError } from '../single-field-error';
import { useAccountStrings } from '../strings';
import { sendCode, type SentCode } from './send-code';

export interface PhoneProof {
  verificationId: string;
  phone: string;
  hasAccount: boolean;
}

interface CodeFormProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeNumber: () => void;
  onVerified: (proof: PhoneProof) => unknown;
}

export function CodeForm({ sentCode, onResent, onChangeNumber, onVerified }: CodeFormProps) {
  const t = useAccountStrings();
  const format = useFormat();
  const { verificationId, phone, expiresAt } = sentCode;
  const remainingMs = Date.parse(expiresAt) - useServerNow(SECOND_MS).getTime();

  const form = useForm({
    schema: codeConfirmationSchema,
    initialValues: { verificationId, code: '' },
    messages: { code: t('verification.invalidCode', { count: CODE_LENGTH }) },
    errorFields: { wrongCode: 'code', codeExpired: 'code' },
    onSubmit: async (body) => {
      const verifiedPhone = await api.post('/api/phone-verifications/confirm', { body });
      await onVerified({ verificationId, ...verifiedPhone });
    },
  });
  const resend = useMutation({
    mutationFn: () => sendCode(phone),
    onSuccess: (nextCode) => {
      showToast(t('verification.resent'));
      onResent(nextCode);
    },
    onError: showErrorToast,
  });

  // The last digit submits the code, whether it was typed, pasted or filled in from the text message.
  const completeCode = codeConfirmationSchema.safeParse(form.values).data?.code;
  const submitCode = useEffectEvent(form.submit);
  useEffect(() => {
    if (completeCode) submitCode();
  }, [completeCode]);

  return (
    <>
      <FormHeading
        heading={t('verification.heading')}
        description={t('verification.sentTo', { phone: format.phone(phone) })}
      />
      <TextField
        label={t('verification.code')}
        kind="code"
        hint={
          remainingMs > 0
            ? t('verification.timeLeft', { time: format.countdown(remainingMs) })
            : t('verification.expired')
        }
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <SingleFieldError form={form} name="code" />
      <Button
        label={t('verification.confirm')}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
      <Row wrap justify="center" gap={16}>
        <Button
          variant="text"
          size="small"
          label={t('verification.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="text" size="small" label={t('verification.changeNumber')} onPress={onChangeNumber} />
      </Row>
    </>
  );
}
