import { deletionRequestSchema } from '@mall/core/contract/privacy';
import { useQuery } from '@tanstack/react-query';
import { api, type ApiBody } from '../../platform/api';
import { openTab } from '../../platform/navigation';
import { endSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { FormError } from '../../ui/form/form-error';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { usePrivacyStrings } from './strings';

export function DeletionForm() {
  const t = usePrivacyStrings();
  const { data: preview } = useQuery({
    queryKey: ['account', 'deletion'],
    queryFn: ({ signal }) => api.get('/api/account/deletion', { signal }),
  });

  async function confirmAndDelete(body: ApiBody<'/api/account/deletion'>) {
    const isConfirmed = await askConfirmation({
      title: t('question'),
      message: t('irreversible'),
      confirmLabel: t('submit'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.post('/api/account/deletion', { body });
    openTab('My');
    await endSession();
    showToast(t('requested'));
  }

  const form = useForm({
    schema: deletionRequestSchema,
    initialValues: { currentPassword: '' },
    errorFields: { wrongPassword: 'currentPassword' },
    onSubmit: confirmAndDelete,
  });

  return (
    <Section gap={16}>
      {preview?.hasOpenOrders && <Notice tone="warning" message={t('openOrders')} />}
      <TextField
        label={t('password')}
        kind="password"
        onSubmitEditing={form.submit}
        {...form.field('currentPassword')}
      />
      <FormError form={form} />
      <Button
        variant="danger"
        label={t('submit')}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
    </Section>
  );
}
