import {
  claimableCouponSchema,
  userCouponSchema,
  walletCountsSchema,
  walletQuerySchema,
} from '@mall/core/contract/coupons';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { claimCoupon } from './claim-coupon.ts';
import { countWallet, listWallet } from './wallet.ts';

export function registerCouponRoutes(api: Api, context: Context): void {
  api.post(
    '/coupons/:id/claim',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'claimCoupon',
        summary: "Claim one of a product's coupons",
        params: idParamsSchema,
        response: { 200: claimableCouponSchema },
      },
    },
    (request) => claimCoupon(context, requireViewer(request), request.params.id, 'product'),
  );

  api.get(
    '/coupon-wallet',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listWallet',
        summary: "List the member's available, used or expired coupons",
        querystring: walletQuerySchema,
        response: { 200: createPageSchema(userCouponSchema) },
      },
    },
    (request) => listWallet(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/coupon-wallet/counts',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'countWallet',
        summary: "Count the member's coupons by status",
        response: { 200: walletCountsSchema },
      },
    },
    (request) => countWallet(context, requireViewer(request).id),
  );
}
