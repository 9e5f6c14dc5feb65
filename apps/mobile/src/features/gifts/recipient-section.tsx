import { giftInputSchema, MAX_GIFT_MESSAGE_LENGTH, type GiftInput } from '@mall/core/contract/gifts';
import { GIFT_VALIDITY_DAYS } from '@mall/core/gifts/gift-machine';
import { TextField } from '../../ui/form/text-field';
import { useForm, type Form } from '../../ui/form/use-form';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ContactPickerButton } from './contact-picker-button';
import { useGiftStrings } from './strings';

export function useRecipientForm(onSubmit: (gift: GiftInput) => void): Form<GiftInput> {
  const t = useGiftStrings();
  const form = useForm({
    schema: giftInputSchema,
    initialValues: { recipientName: '', recipientPhone: '', message: '' },
    messages: { recipientPhone: t('form.invalidPhone') },
    onSubmit,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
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
