import type { SavedAddress } from '@mall/core/contract/addresses';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/form-error';
import { confirmDiscard } from '../../ui/form/use-unsaved-changes-guard';
import { Sheet } from '../../ui/sheet';
import { useUiStrings } from '../../ui/strings';
import { AddressFields, useAddressForm } from './address-form';
import { useSaveAddress } from './queries';
import { useAddressStrings } from './strings';

interface AddressEditorSheetProps {
  /** Without an `id`, the initial values of a new address. */
  address: Partial<SavedAddress>;
  onSaved?: (address: SavedAddress) => void;
  onClose: () => void;
}

export function AddressEditorSheet({ address, onSaved, onClose }: AddressEditorSheetProps) {
  const t = useAddressStrings();
  const tUi = useUiStrings();
  const saveAddress = useSaveAddress(address.id);
  const form = useAddressForm(address, async (values) => {
    const savedAddress = await saveAddress.mutateAsync(values);
    onClose();
    onSaved?.(savedAddress);
  });

  async function closeSheet() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t(address.id ? 'edit' : 'add')}
      onClose={() => void closeSheet()}
      footer={
        <>
          <FormError form={form} />
          <Button label={tUi('save')} loading={form.isSubmitting} requiresNetwork onPress={form.submit} />
        </>
      }
    >
      <AddressFields form={form} />
    </Sheet>
  );
}
