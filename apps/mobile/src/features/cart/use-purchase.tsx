import type { CartLineInput } from '@mall/core/contract/cart';
import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { useState } from 'react';
import { navigationRef, useAppNavigation } from '../../platform/navigation';
import { useRequireSignIn } from '../../platform/session';
import { showToast } from '../../ui/toast';
import type { PurchaseSource } from '../offers/queries';
import { PurchaseSheet, type PurchasableProduct, type PurchaseAction } from './purchase-sheet';
import { useAddToCart } from './queries';
import { useCartStrings } from './strings';

interface Purchase {
  action: PurchaseAction;
  product: PurchasableProduct;
  source: PurchaseSource;
}

/**
 * Add to cart, Buy now and Gift. Call `startPurchase` from the button and render `purchaseSheet` beside it.
 * A product without options proceeds at once; otherwise one tap on an option does.
 */
export function usePurchase({
  checkoutRoute = 'Checkout',
}: { checkoutRoute?: 'Checkout' | 'CheckoutSheet' } = {}) {
  const t = useCartStrings();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const addToCart = useAddToCart();
  const [pendingPurchase, setPendingPurchase] = useState<Purchase | null>(null);

  function showAddedToast() {
    // The toast can outlive this screen and its `navigation`.
    showToast(t('added'), {
      action: { label: t('viewCart'), onPress: () => navigationRef.navigate('Cart') },
    });
  }

  function completePurchase({ action, product, source }: Purchase, optionId: string | null, qty: number) {
    const { broadcastId = null, liveStreamId = null } = source;
    const line: CartLineInput = { productId: product.id, optionId, qty, broadcastId, liveStreamId };
    setPendingPurchase(null);
    if (action === 'cart') {
      addToCart.mutate(line, { onSuccess: showAddedToast });
    } else {
      const params = { lines: encodeCheckoutLines([line]), ...(action === 'gift' && { isGift: true }) };
      requireSignIn(() => navigation.navigate(checkoutRoute, params));
    }
  }

  function startPurchase(action: PurchaseAction, product: PurchasableProduct, source: PurchaseSource = {}) {
    const purchase = { action, product, source };
    if (product.hasOptions) setPendingPurchase(purchase);
    else completePurchase(purchase, null, 1);
  }

  const purchaseSheet = pendingPurchase && (
    <PurchaseSheet
      action={pendingPurchase.action}
      product={pendingPurchase.product}
      broadcastId={pendingPurchase.source.broadcastId}
      onChoose={(optionId, qty) => completePurchase(pendingPurchase, optionId, qty)}
      onClose={() => setPendingPurchase(null)}
    />
  );

  return { startPurchase, purchaseSheet, isAddingToCart: addToCart.isPending };
}
