import { useState } from 'react';
import type { Address } from '@mall/core/contract/addresses';
import { api } from '../../platform/api';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { AddressFormSheet } from '../addresses/address-form-sheet';
import { refreshOrders } from '../payments/refresh-orders';
import { useAfterSalesStrings } from './strings';

export function ChangeAddressButton({ orderId, address }: { orderId: string; address: Address }) {
  const t = useAfterSalesStrings();
  const [isOpen, setIsOpen] = useState(false);

  async function changeAddress(body: Address) {
    await api.put('/api/orders/{id}/address', { params: { path: { id: orderId } }, body });
    setIsOpen(false);
    showToast(t('addressChanged'));
    refreshOrders();
  }

  return (
    <>
      <Button variant="outline" size="small" label={t('changeAddress')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AddressFormSheet
          title={t('changeAddress')}
          address={address}
          onSubmit={changeAddress}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
