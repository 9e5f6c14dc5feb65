import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { SavedAddress } from '@mall/core/contract/addresses';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { Card, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useUiStrings } from '../../ui/strings';
import { AddressEditorSheet } from './address-editor-sheet';
import { AddressSummary } from './address-summary';
import { useAddresses, useDeleteAddress } from './queries';
import { useAddressStrings } from './strings';

interface AddressCardProps {
  address: SavedAddress;
  isPrefilled: boolean;
  onEdit: () => void;
}

function AddressCard({ address, isPrefilled, onEdit }: AddressCardProps) {
  const t = useAddressStrings();
  const tUi = useUiStrings();
  const deleteAddress = useDeleteAddress();
  const name = address.recipientName;

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: tUi('delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAddress.mutate(address.id);
  }

  return (
    <Card gap={12}>
      {isPrefilled && <Badge tone="brand" label={t('prefilled')} />}
      <AddressSummary address={address} />
      <Row gap={8} align="stretch">
        <Button
          flex
          size="small"
          variant="neutral"
          label={tUi('edit')}
          aria-label={t('editOf', { name })}
          onPress={onEdit}
        />
        <Button
          flex
          size="small"
          variant="neutral"
          label={tUi('delete')}
          aria-label={t('deleteOf', { name })}
          loading={deleteAddress.isPending}
          requiresNetwork
          onPress={confirmDeletion}
        />
      </Row>
    </Card>
  );
}

export default function AddressesScreen() {
  const t = useAddressStrings();
  const addressesQuery = useAddresses();
  const [editedAddress, setEditedAddress] = useState<Partial<SavedAddress> | null>(null);

  return (
    <Screen
      title={t('title')}
      padded
      bottomBar={<Button icon={Plus} label={t('add')} onPress={() => setEditedAddress({})} />}
    >
      <QueryView
        query={addressesQuery}
        empty={<EmptyState icon={MapPin} title={t('emptyTitle')} message={t('emptyMessage')} />}
      >
        {(addresses) =>
          addresses.map((address, index) => (
            <AddressCard
              key={address.id}
              address={address}
              isPrefilled={index === 0}
              onEdit={() => setEditedAddress(address)}
            />
          ))
        }
      </QueryView>
      {editedAddress && <AddressEditorSheet address={editedAddress} onClose={() => setEditedAddress(null)} />}
    </Screen>
  );
}
