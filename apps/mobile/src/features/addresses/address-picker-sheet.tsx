import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { SavedAddress } from '@mall/core/contract/addresses';
import { Button } from '../../ui/button';
import { RadioRow } from '../../ui/choice';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { AddressEditorSheet } from './address-editor-sheet';
import { formatAddressLine } from './address-summary';
import { useAddressStrings } from './strings';

interface AddressPickerSheetProps {
  addresses: SavedAddress[];
  selectedId: string;
  onSelect: (address: SavedAddress) => void;
  onClose: () => void;
}

export function AddressPickerSheet({ addresses, selectedId, onSelect, onClose }: AddressPickerSheetProps) {
  const t = useAddressStrings();
  const [editedAddress, setEditedAddress] = useState<Partial<SavedAddress> | null>(null);

  function selectAddress(address: SavedAddress) {
    onClose();
    onSelect(address);
  }

  return (
    <Sheet
      visible
      title={t('choose')}
      onClose={onClose}
      footer={
        <Button variant="secondary" icon={Plus} label={t('add')} onPress={() => setEditedAddress({})} />
      }
    >
      <Stack role="radiogroup" aria-label={t('choose')}>
        {addresses.map((address) => (
          <Row key={address.id}>
            <Stack flex>
              <RadioRow
                label={address.recipientName}
                description={formatAddressLine(address)}
                selected={address.id === selectedId}
                onPress={() => selectAddress(address)}
              />
            </Stack>
            <IconButton
              icon={Pencil}
              size={20}
              color="textMuted"
              label={t('editOf', { name: address.recipientName })}
              onPress={() => setEditedAddress(address)}
            />
          </Row>
        ))}
      </Stack>
      {editedAddress && (
        <AddressEditorSheet
          address={editedAddress}
          onSaved={selectAddress}
          onClose={() => setEditedAddress(null)}
        />
      )}
    </Sheet>
  );
}
