import { useMutation } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { getLanguage } from '../../../platform/i18n';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { showErrorToast } from '../../../ui/toast';
import { useAccountStrings } from '../strings';

interface ResetLinkButtonProps {
  verificationId: string;
  maskedEmail: string;
}

/** Mails a reset link to the verified number's account, for a member who cannot recall its full email. */
export function ResetLinkButton({ verificationId, maskedEmail }: ResetLinkButtonProps) {
  const t = useAccountStrings();
  const sendLink = useMutation({
    mutationFn: () =>
      api.post('/api/email-lookups/password-reset', { body: { verificationId, language: getLanguage() } }),
    onError: showErrorToast,
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t(sendLink.isSuccess ? 'reset.sendAgain' : 'findEmail.sendLink')}
        loading={sendLink.isPending}
        requiresNetwork
        onPress={() => sendLink.mutate()}
      />
      {sendLink.isSuccess && (
        <Notice title={t('reset.sent')} message={t('findEmail.linkSent', { email: maskedEmail })} />
      )}
    </>
  );
}
