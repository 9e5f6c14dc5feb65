import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import { hasNotEnded, selectCoupons, type Coupon } from './coupon-queries.ts';

interface ProductCouponIndex {
  listCoupons: (productId: string) => Coupon[];
}

/** The coupons that members claim from a product. A write to `coupons`, or a broadcast's move, must invalidate it. */
export const productCouponsCache = defineCachedValue<ProductCouponIndex>({
  name: 'product-coupons',
  ttlMs: MINUTE_MS,
  async load(context) {
    const coupons = await selectCoupons(context)
      .where('source', '=', 'product')
      .where(hasNotEnded(context.clock.now()))
      .orderBy('coupons.createdAt')
      .orderBy('coupons.id')
      .execute();

    const unscopedCoupons = coupons.filter((coupon) => coupon.productScope === null);
    const couponsByProduct = new Map<string, Coupon[]>();
    const listCoupons = (productId: string) => couponsByProduct.get(productId) ?? unscopedCoupons;
    for (const coupon of coupons) {
      for (const productId of new Set(coupon.productScope)) {
        couponsByProduct.set(productId, [coupon, ...listCoupons(productId)]);
      }
    }
    return { listCoupons };
  },
});
