import { getBroadcastStatus } from '@mall/core/broadcasts/schedule';
import { getServerNow } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { PurchaseAction } from '../../cart/purchase-sheet';
import { usePurchase } from '../../cart/use-purchase';
import type { PurchaseSource } from '../../offers/queries';
import { RestockAlertButton } from '../../wishlist/save-buttons';
import type { ProductDetail } from './queries';
import { useProductStrings } from './strings';

/** A shopper who found the product by themselves while it is on air counts as that broadcast's. */
function resolveSource({ airing }: ProductDetail, linkSource: PurchaseSource): PurchaseSource {
  if (linkSource.broadcastId || linkSource.liveStreamId || !airing) return linkSource;
  return getBroadcastStatus(airing, getServerNow()) === 'onAir' ? { broadcastId: airing.id } : linkSource;
}

export function PurchaseBar({ product, linkSource }: { product: ProductDetail; linkSource: PurchaseSource }) {
  const t = useProductStrings();
  const { startPurchase, purchaseSheet, isAddingToCart } = usePurchase();
  const { offer } = product;

  function handleAction(action: PurchaseAction) {
    startPurchase(action, offer, resolveSource(product, linkSource));
  }

  if (offer.isSoldOut) {
    return (
      <Row gap={8}>
        <Text flex bold color="textMuted" align="center">
          {t('soldOut')}
        </Text>
        <RestockAlertButton productId={offer.id} />
      </Row>
    );
  }

  return (
    <>
      <Row align="stretch" gap={8}>
        <Button
          variant="outline"
          label={t('gift')}
          requiresNetwork
          opensView
          onPress={() => handleAction('gift')}
        />
        <Button
          flex
          variant="secondary"
          label={t('addToCart')}
          loading={isAddingToCart}
          requiresNetwork
          opensView
          onPress={() => handleAction('cart')}
        />
        <Button
          flex
          label={t(offer.isPreorder ? 'preorder' : 'buyNow')}
          requiresNetwork
          opensView
          onPress={() => handleAction('buy')}
        />
      </Row>
      {purchaseSheet}
    </>
  );
}
