import type { SavedAddress } from '@mall/core/contract/addresses';
import { entryInputSchema, MAX_ENTRY_COMMENT_LENGTH } from '@mall/core/contract/events';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/form/field';
import { FormSheet } from '../../ui/form/form-sheet';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { AddressEditorSheet } from '../addresses/address-editor-sheet';
import { formatAddressLine } from '../addresses/address-summary';
import { useAddressStrings } from '../addresses/strings';
import { useApplyToEvent, type EventDetail } from './queries';
import { useEventStrings } from './strings';

interface EntrySheetProps {
  event: EventDetail;
  addresses: SavedAddress[];
  onClose: () => void;
}

/** Asks an experience group's applicant where to send the product, and which option. */
export function EntrySheet({ event, addresses, onClose }: EntrySheetProps) {
  const t = useEventStrings();
  const tAddress = useAddressStrings();
  const application = useApplyToEvent(event.id);
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  const hasOptions = event.options.length > 0;
  const initialValues: { addressId: string | null; optionId: string | null; comment: string } = {
    addressId: addresses[0]?.id ?? null,
    optionId: null,
    comment: '',
  };
  const form = useForm({
    schema: entryInputSchema
      .refine(({ addressId }) => addressId, { path: ['addressId'] })
      .refine(({ optionId }) => !hasOptions || optionId, { path: ['optionId'] }),
    messages: { addressId: t('chooseAddress'), optionId: t('chooseOption') },
    initialValues,
    onSubmit: async (body) => {
      await application.mutateAsync(body);
      onClose();
    },
  });
  const addressOptions = addresses.map((address) => ({
    value: address.id,
    label: formatAddressLine(address),
    description: address.recipientName,
  }));

  return (
    <FormSheet title={t('apply')} form={form} submitLabel={t('submit')} onClose={onClose}>
      {hasOptions && (
        <SelectField
          label={t('option')}
          options={event.options.map(({ id, label }) => ({ value: id, label }))}
          {...form.field('optionId')}
        />
      )}
      {addresses.length > 0 ? (
        <SelectField label={t('address')} options={addressOptions} {...form.field('addressId')} />
      ) : (
        <FieldError error={form.field('addressId').error} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label={tAddress('add')}
        onPress={() => setIsAddingAddress(true)}
      />
      <TextField
        label={t('comment')}
        multiline
        characterLimit={MAX_ENTRY_COMMENT_LENGTH}
        {...form.field('comment')}
      />
      {isAddingAddress && (
        <AddressEditorSheet
          address={{}}
          onSaved={({ id }) => form.setValues({ addressId: id })}
          onClose={() => setIsAddingAddress(false)}
        />
      )}
    </FormSheet>
  );
}
