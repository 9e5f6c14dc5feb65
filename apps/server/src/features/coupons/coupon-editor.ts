import {
  couponInputSchema,
  staffCouponQuerySchema,
  staffCouponSchema,
} from '@mall/core/contract/coupons-staff';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { fetchSortedPage, matchesSearch } from '../console/sorted-page.ts';
import { productCouponsCache } from './product-coupons.ts';
import { insertCoupon, selectStaffCoupons, updateCoupon } from './save-coupon.ts';

export const registerCouponEditor = defineEditorRoutes({
  table: 'coupons',
  name: 'Coupon',
  inputSchema: couponInputSchema,
  recordSchema: staffCouponSchema,
  querySchema: staffCouponQuerySchema,
  rowSchema: staffCouponSchema.omit({ productScope: true }),
  list(context, { source, search, ...pageQuery }) {
    let coupons = selectStaffCoupons(context).where(matchesSearch(['name'], search));
    if (source) coupons = coupons.where('source', '=', source);
    return fetchSortedPage(context, coupons, 'latestFirst', pageQuery);
  },
  find: (context, id) => selectStaffCoupons(context).where('coupons.id', '=', id).executeTakeFirst(),
  insert: insertCoupon,
  update: updateCoupon,
  invalidateCaches: productCouponsCache.invalidate,
});
