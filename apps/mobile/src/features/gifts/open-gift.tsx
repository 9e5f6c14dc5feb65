import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Address } from '@mall/core/contract/addresses';
import { api, hasErrorCode } from '../../platform/api';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { FormError } from '../../ui/form/form-error';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { useFormat } from '../../ui/format';
import { Divider, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { AddressFields, useAddressForm } from '../addresses/address-form';
import { GiftSummary } from './gift-summary';
import type { ReceivedGift } from './queries';
import { useGiftStrings } from './strings';

/** The page of a gift that its recipient can still accept or decline. */
export function OpenGift({ gift }: { gift: ReceivedGift }) {
  const t = useGiftStrings();
  const format = useFormat();
  const queryClient = useQueryClient();
  const params = { path: { code: gift.code } };
  const refreshGifts = () => queryClient.invalidateQueries({ queryKey: ['gifts'] });

  const acceptance = useMutation({
    mutationFn: (body: Address) => api.post('/api/gift-links/{code}/address', { params, body }),
    // The refresh then replaces the form, and its error with it.
    onError: (error) => {
      if (hasErrorCode(error, 'giftNotOpen')) showErrorToast(error);
    },
    onSettled: refreshGifts,
  });
  const refusal = useMutation({
    mutationFn: () => api.post('/api/gift-links/{code}/decline', { params }),
    onError: showErrorToast,
    onSettled: refreshGifts,
  });
  const form = useAddressForm({}, (address) => acceptance.mutateAsync(address));
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  async function confirmAndDecline() {
    const isConfirmed = await askConfirmation({
      title: t('link.declineTitle'),
      message: t('link.declineMessage'),
      confirmLabel: t('link.decline'),
      destructive: true,
    });
    if (isConfirmed) refusal.mutate();
  }

  return (
    <Screen
      title={t('link.title')}
      bottomBar={
        <>
          <FormError form={form} />
          <Row gap={8} align="stretch">
            <Button
              variant="neutral"
              label={t('link.decline')}
              loading={refusal.isPending}
              requiresNetwork
              onPress={confirmAndDecline}
            />
            <Button
              flex
              label={t('link.accept')}
              loading={form.isSubmitting}
              requiresNetwork
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      <GiftSummary headline={t('link.headline', { name: gift.senderName })} gift={gift} />
      <Divider band />
      <Section
        title={t('link.formTitle')}
        description={
          gift.expiresAt === null
            ? undefined
            : t('link.deadline', { deadline: format.dateTime(gift.expiresAt) })
        }
        gap={16}
      >
        <AddressFields form={form} />
        <Text variant="caption" color="textMuted">
          {t('link.privacy')}
        </Text>
      </Section>
    </Screen>
  );
}
