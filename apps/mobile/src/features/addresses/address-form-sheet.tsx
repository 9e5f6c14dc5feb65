import type { Address } from '@mall/core/contract/addresses';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/form-error';
import { confirmDiscard } from '../../ui/form/use-unsaved-changes-guard';
import { Sheet } from '../../ui/sheet';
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

  async function closeSheet() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={() => void closeSheet()}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('save')} loading={form.isSubmitting} requiresNetwork onPress={form.submit} />
        </>
      }
    >
      <AddressFields form={form} />
    </Sheet>
  );
}
