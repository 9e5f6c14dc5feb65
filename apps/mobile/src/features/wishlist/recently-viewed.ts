import { MAX_RECENTLY_VIEWED } from '@mall/core/wishlist/limits';
import { useEffect } from 'react';
import { createAccountStore } from '../../platform/session';

/** Newest first. It is kept on the device, so it works for guests and a view costs the server no write. */
export const useRecentlyViewed = createAccountStore<{ productIds: string[] }>('recently-viewed', {
  productIds: [],
});

export function removeProductView(productId: string): void {
  useRecentlyViewed.setState(({ productIds }) => ({
    productIds: productIds.filter((id) => id !== productId),
  }));
}

function addProductView(productId: string) {
  useRecentlyViewed.setState(({ productIds }) => ({
    productIds: [...new Set([productId, ...productIds])].slice(0, MAX_RECENTLY_VIEWED),
  }));
}

/** Pass the id of a product that has loaded, so that a mistyped link is not remembered. */
export function useRecordProductView(productId: string | undefined): void {
  useEffect(() => {
    if (productId === undefined) return;
    // A write before the stored list has been read would replace that list.
    if (!useRecentlyViewed.persist.hasHydrated())
      return useRecentlyViewed.persist.onFinishHydration(() => addProductView(productId));
    addProductView(productId);
  }, [productId]);
}
