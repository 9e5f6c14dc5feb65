import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Stack } from '../../ui/layout';
import type { Seller } from './queries';
import { useSellerStrings } from './seller-strings';

export function SellerDetails({ seller }: { seller: Seller }) {
  const t = useSellerStrings();
  const format = useFormat();
  return (
    <Stack gap={8}>
      <KeyValue label={t('name')} value={seller.name} />
      <KeyValue label={t('representative')} value={seller.representative} />
      <KeyValue label={t('businessNumber')} value={seller.businessNumber} />
      <KeyValue label={t('mailOrderNumber')} value={seller.mailOrderNumber} />
      <KeyValue label={t('address')} value={seller.address} />
      <KeyValue label={t('phone')} value={format.phone(seller.phone)} />
      <KeyValue label={t('email')} value={seller.email} />
    </Stack>
  );
}
