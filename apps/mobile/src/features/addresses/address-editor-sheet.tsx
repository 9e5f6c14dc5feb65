import type { Address, SavedAddress } from '@mall/core/contract/addresses';
import { AddressFormSheet } from './address-form-sheet';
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
  const saveAddress = useSaveAddress(address.id);

  async function submitAddress(values: Address) {
    const savedAddress = await saveAddress.mutateAsync(values);
    onClose();
    onSaved?.(savedAddress);
  }

  return (
    <AddressFormSheet
      title={t(address.id ? 'edit' : 'add')}
      address={address}
      onSubmit={submitAddress}
      onClose={onClose}
    />
  );
}
