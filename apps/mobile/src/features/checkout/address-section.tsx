import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { SavedAddress } from '@mall/core/contract/addresses';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { useAccountQuery } from '../accounts/queries';
import { AddressEditorSheet } from '../addresses/address-editor-sheet';
import { AddressPickerSheet } from '../addresses/address-picker-sheet';
import { AddressSummary } from '../addresses/address-summary';
import { useAddresses } from '../addresses/queries';
import { useAddressStrings } from '../addresses/strings';
import { useOrderStrings } from '../orders/strings';
import { useCheckoutStrings } from './strings';

/** Held above the section, because Pay also opens the sheet where there is no address yet. */
export function useAddressChoice() {
  const query = useAddresses();
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return {
    query,
    address: query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0],
    selectAddress: ({ id }: SavedAddress) => setSelectedId(id),
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
  };
}

interface AddressSectionProps {
  choice: ReturnType<typeof useAddressChoice>;
  disabled: boolean;
}

function FirstAddress({ choice, disabled }: AddressSectionProps) {
  const t = useAddressStrings();
  const { data: account, isPending } = useAccountQuery();
  const recipient = { recipientName: account?.name ?? '', recipientPhone: account?.phone ?? '' };
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('add')}
        disabled={disabled}
        onPress={choice.openSheet}
      />
      {choice.isSheetOpen && !isPending && (
        <AddressEditorSheet address={recipient} onClose={choice.closeSheet} />
      )}
    </>
  );
}

export function AddressSection({ choice, disabled }: AddressSectionProps) {
  const t = useCheckoutStrings();
  const tOrder = useOrderStrings();
  const { address } = choice;
  const changeAction = { label: t('changeAddress'), onPress: choice.openSheet };

  return (
    <Section title={tOrder('address')} action={address && !disabled ? changeAction : undefined}>
      <QueryView query={choice.query} skeleton={<Skeleton height={52} />}>
        {(addresses) =>
          address ? (
            <>
              <AddressSummary address={address} />
              {choice.isSheetOpen && (
                <AddressPickerSheet
                  addresses={addresses}
                  selectedId={address.id}
                  onSelect={choice.selectAddress}
                  onClose={choice.closeSheet}
                />
              )}
            </>
          ) : (
            <FirstAddress choice={choice} disabled={disabled} />
          )
        }
      </QueryView>
    </Section>
  );
}
