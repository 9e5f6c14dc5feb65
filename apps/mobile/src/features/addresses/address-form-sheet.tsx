import type { Address } from '@mall/core/contract/addresses';
import { FormSheet } from '../../ui/form/form-sheet';
import { useUiStrings } from '../../ui/strings';
import { AddressFields, useAddressForm } from './address-form';

interface AddressFormSheetProps {
  title: string;
  address: Partial<Address>;
  /** A rejection is shown in the form. */
  onSubmit: (address: Address) => Promise<void>;
  onClose: () => void;
}

export function AddressFormSheet({ title, address, onSubmit, onClose }: AddressFormSheetProps) {
  const t = useUiStrings();
  const form = useAddressForm(address, onSubmit);

  return (
    <FormSheet title={title} form={form} submitLabel={t('save')} onClose={onClose}>
      <AddressFields form={form} />
    </FormSheet>
  );
}
