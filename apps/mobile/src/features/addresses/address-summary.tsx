import type { Address } from '@mall/core/contract/addresses';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function formatAddressLine({ address, addressDetail, postcode }: Address): string {
  return [address, addressDetail, postcode && `(${postcode})`].filter(Boolean).join(' ');
}

export function AddressSummary({ address }: { address: Address }) {
  const format = useFormat();
  return (
    <Stack gap={4}>
      <Row wrap style={{ columnGap: 8 }}>
        <Text bold>{address.recipientName}</Text>
        <Text color="textMuted">{format.phone(address.recipientPhone)}</Text>
      </Row>
      <Text>{formatAddressLine(address)}</Text>
      {address.deliveryNote !== '' && (
        <Text variant="caption" color="textMuted">
          {address.deliveryNote}
        </Text>
      )}
    </Stack>
  );
}
