import { useEffect, useEffectEvent } from 'react';
import { giftInputSchema, MAX_GIFT_MESSAGE_LENGTH, type GiftInput } from '@mall/core/contract/gifts';
import { GIFT_VALIDITY_DAYS } from '@mall/core/gifts/gift-machine';
import { TextField } from '../../ui/form/text-field';
import { useForm, type Form } from '../../ui/form/use-form';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { useFormat } from '../../ui/format';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ContactPickerButton } from './contact-picker-button';
import { usePendingGift } from './queries';
import { useGiftStrings } from './strings';

/** `pendingOrderId` names a gift order that is being paid again, whose recipient fills the empty form. */
export function useRecipientForm(
  pendingOrderId: string | undefined,
  onSubmit: (gift: GiftInput) => void,
): Form<GiftInput> {
  const t = useGiftStrings();
  const format = useFormat();
  const form = useForm({
    schema: giftInputSchema,
    initialValues: { recipientName: '', recipientPhone: '', message: '' },
    messages: { recipientPhone: t('form.invalidPhone') },
    onSubmit,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  const pendingGift = usePendingGift(pendingOrderId).data;
  const fillEmptyForm = useEffectEvent(({ recipientName, recipientPhone, message }: GiftInput) => {
    const isEmpty = Object.values(form.values).every((value) => value === '');
    if (isEmpty) form.reset({ recipientName, recipientPhone: format.phone(recipientPhone), message });
  });
  useEffect(() => {
    if (pendingGift) fillEmptyForm(pendingGift);
  }, [pendingGift]);
  return form;
}

/** Takes the place of the address at checkout. */
export function RecipientSection({ form, disabled }: { form: Form<GiftInput>; disabled: boolean }) {
  const t = useGiftStrings();
  return (
    <Section title={t('form.title')} gap={16}>
      <ContactPickerButton
        selectedPhone={form.values.recipientPhone}
        disabled={disabled}
        onPick={form.setValues}
      />
      <TextField label={t('form.name')} editable={!disabled} {...form.field('recipientName')} />
      <TextField
        label={t('form.phone')}
        kind="phone"
        editable={!disabled}
        {...form.field('recipientPhone')}
      />
      <TextField
        label={t('form.message')}
        multiline
        characterLimit={MAX_GIFT_MESSAGE_LENGTH}
        editable={!disabled}
        {...form.field('message')}
      />
      <Text variant="caption" color="textMuted">
        {t('form.terms', { days: GIFT_VALIDITY_DAYS })}
      </Text>
    </Section>
  );
}
