import type { BroadcastStatus } from '@mall/core/broadcasts/schedule';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ProductRow } from '../offers/product-row';
import { AlarmButton, OrderButton } from './broadcast-buttons';
import type { Broadcast } from './queries';
import { useBroadcastStrings } from './strings';

/** The main product with the buttons that `status` calls for, then the other products. */
export function BroadcastProducts({ broadcast, status }: { broadcast: Broadcast; status: BroadcastStatus }) {
  const t = useBroadcastStrings();
  const [mainProduct, ...otherProducts] = broadcast.products;
  const source = { broadcastId: broadcast.id };
  if (!mainProduct) return <Text color="textMuted">{t('noProducts')}</Text>;

  return (
    <Stack gap={12}>
      <ProductRow product={mainProduct} source={source} />
      {status === 'onAir' && <OrderButton size="large" product={mainProduct} status={status} {...source} />}
      {status === 'upcoming' && (
        <Row gap={8} align="stretch">
          <AlarmButton flex broadcast={broadcast} />
          <OrderButton flex product={mainProduct} status={status} {...source} />
        </Row>
      )}
      {otherProducts.map((product) => (
        <ProductRow key={product.id} compact product={product} source={source} />
      ))}
    </Stack>
  );
}
