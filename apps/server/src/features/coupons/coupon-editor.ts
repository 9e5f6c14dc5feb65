import {
  couponInputSchema,
  staffCouponQuerySchema,
  staffCouponSchema,
} from '@mall/core/contract/coupons-staff';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { searchRecords } from '../console/search-records.ts';
import { matchesSearch } from '../console/sorted-page.ts';
import { productCouponsCache } from './product-coupons.ts';
import { insertCoupon, selectStaffCoupons, updateCoupon } from './save-coupon.ts';

export const registerCouponEditor = defineEditorRoutes({
  table: 'coupons',
  name: 'Coupon',
  inputSchema: couponInputSchema,
  recordSchema: staffCouponSchema,
  querySchema: staffCouponQuerySchema,
  rowSchema: staffCouponSchema.omit({ productScope: true }),
  list(context, query) {
    let coupons = selectStaffCoupons(context);
    if (query.source) coupons = coupons.where('source', '=', query.source);
    const isMatch = matchesSearch(['name'], query.search);
    return searchRecords(
      context,
      { table: 'coupons', source: coupons, order: 'latestFirst', isMatch },
      query,
    );
  },
  find: (context, id) => selectStaffCoupons(context).where('coupons.id', '=', id).executeTakeFirst(),
  insert: insertCoupon,
  update: updateCoupon,
  invalidateCaches: productCouponsCache.invalidate,
});
