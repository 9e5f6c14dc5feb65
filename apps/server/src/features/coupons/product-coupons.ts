import { MINUTE_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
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
    const now = context.clock.now();
    // Implied by hasNotEnded, but in a form that the indexes serve.
    const mayBeCurrent = sql<boolean>`(
      coupons.valid_to is null or coupons.valid_to > ${now}
      or coupons.broadcast_id = any(array(select id from broadcasts where ends_at > ${now}))
    )`;
    const coupons = await selectCoupons(context)
      .where('source', '=', 'product')
      .where(mayBeCurrent)
      .where(hasNotEnded(now))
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
