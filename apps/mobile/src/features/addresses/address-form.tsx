import { addressSchema, type Address } from '@mall/core/contract/addresses';
import { ChipGroup } from '../../ui/chip';
import { TextField } from '../../ui/form/text-field';
import { useForm, type Form } from '../../ui/form/use-form';
import { Stack } from '../../ui/layout';
import { useAddressStrings } from './strings';

const EMPTY_ADDRESS: Address = {
  recipientName: '',
  recipientPhone: '',
  address: '',
  addressDetail: '',
  postcode: '',
  deliveryNote: '',
};

export function useAddressForm(
  initialValues: Partial<Address>,
  onSubmit: (address: Address) => unknown,
): Form<Address> {
  const t = useAddressStrings();
  return useForm({
    schema: addressSchema,
    initialValues: { ...EMPTY_ADDRESS, ...initialValues },
    messages: { recipientPhone: t('invalidPhone'), postcode: t('invalidPostcode') },
    onSubmit,
  });
}

/** The caller adds `FormError` and the submit button, where its layout has room for them. */
export function AddressFields({ form }: { form: Form<Address> }) {
  const t = useAddressStrings();
  const noteField = form.field('deliveryNote');
  const commonNotes = [t('notes.door'), t('notes.security'), t('notes.call')];
  return (
    <Stack gap={16}>
      <TextField label={t('recipientName')} kind="name" {...form.field('recipientName')} />
      <TextField label={t('recipientPhone')} kind="phone" {...form.field('recipientPhone')} />
      <TextField
        label={t('address')}
        placeholder={t('addressHint')}
        kind="address"
        {...form.field('address')}
      />
      <TextField
        label={t('addressDetail')}
        placeholder={t('addressDetailHint')}
        {...form.field('addressDetail')}
      />
      <TextField label={t('postcode')} kind="postcode" {...form.field('postcode')} />
      <Stack gap={4}>
        <TextField label={t('deliveryNote')} {...noteField} />
        <ChipGroup
          wrap
          label={t('commonNotes')}
          options={commonNotes.map((note) => ({ value: note, label: note }))}
          value={noteField.value}
          onChange={noteField.onChange}
        />
      </Stack>
    </Stack>
  );
}
