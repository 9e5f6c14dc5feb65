import { useQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { QueryView } from '../../../ui/query-view';
import { Text } from '../../../ui/text';
import { FormHeading } from '../form-heading';
import { useAccountStrings } from '../strings';
import { PasswordForm } from './password-form';
import { ResetLinkButton } from './reset-link-button';

/** Shows the masked email of the account that has the verified number, ready to sign in. */
export function FoundAccount({ verificationId }: { verificationId: string }) {
  const t = useAccountStrings();
  const query = useQuery({
    queryKey: ['email-lookup', verificationId],
    queryFn: () => api.post('/api/email-lookups', { body: { verificationId } }),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <QueryView query={query}>
      {({ maskedEmail }) => (
        <>
          <FormHeading
            heading={t('findEmail.found')}
            description={t('findEmail.foundDescription', { email: maskedEmail })}
          />
          <PasswordForm hideRecoveryLinks />
          <ResetLinkButton verificationId={verificationId} maskedEmail={maskedEmail} />
          <Text variant="caption" color="textMuted" align="center">
            {t('findEmail.notMine')}
          </Text>
        </>
      )}
    </QueryView>
  );
}
