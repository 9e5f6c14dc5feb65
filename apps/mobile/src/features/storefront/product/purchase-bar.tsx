import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { usePurchase } from '../../cart/use-purchase';
import type { ProductOffer, PurchaseSource } from '../../offers/queries';
import { useProductStrings } from './strings';

export function PurchaseBar({ offer, source }: { offer: ProductOffer; source: PurchaseSource }) {
  const t = useProductStrings();
  const { startPurchase, purchaseSheet, isAddingToCart } = usePurchase();

  if (offer.isSoldOut) return <Button label={t('soldOut')} disabled onPress={() => undefined} />;

  return (
    <>
      <Row align="stretch" gap={8}>
        <Button
          variant="outline"
          label={t('gift')}
          requiresNetwork
          onPress={() => startPurchase('gift', offer, source)}
        />
        <Button
          flex
          variant="secondary"
          label={t('addToCart')}
          loading={isAddingToCart}
          requiresNetwork
          onPress={() => startPurchase('cart', offer, source)}
        />
        <Button
          flex
          label={t(offer.isPreorder ? 'preorder' : 'buyNow')}
          requiresNetwork
          onPress={() => startPurchase('buy', offer, source)}
        />
      </Row>
      {purchaseSheet}
    </>
  );
}
