import { claimCompletionSchema, claimPageSchema, claimQuerySchema } from '@mall/core/contract/after-sales';
import { reasonBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import { claimReferenceSchema } from '@mall/core/contract/order-claims';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { completeClaim, receiveClaim, rejectClaim, withdrawClaim } from '../order-claims/move-claim.ts';
import { STAFF_ACTOR } from '../orders/lock-order.ts';
import { listClaims } from './list-claims.ts';
import { updateClaim } from './request-claim.ts';

function readClaimUpdate(request: Parameters<typeof readIntent>[0] & { params: { id: string } }) {
  return { actor: STAFF_ACTOR, intent: readIntent(request), claimId: request.params.id };
}

export function registerStaffClaimRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/order-claims',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listClaims',
        summary: 'Cancellations, returns and exchanges, oldest first',
        querystring: claimQuerySchema,
        response: { 200: claimPageSchema },
      },
    },
    (request) => listClaims(context, request.query),
  );

  api.post(
    '/staff/order-claims/:id/receive',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'receiveClaim',
        summary: 'Record that the goods of a return or an exchange are back',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) => updateClaim(context, readClaimUpdate(request), receiveClaim),
  );

  api.post(
    '/staff/order-claims/:id/complete',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'completeClaim',
        summary: 'Refund a stopped cancellation or a received return, or ship a replacement',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: claimCompletionSchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) =>
      updateClaim(context, readClaimUpdate(request), (tx, claim) => completeClaim(tx, claim, request.body)),
  );

  api.post(
    '/staff/order-claims/:id/reject',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'rejectClaim',
        summary: 'Reject a return or an exchange. The member sees the reason',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) =>
      updateClaim(context, readClaimUpdate(request), (tx, claim) =>
        rejectClaim(tx, claim, request.body.reason),
      ),
  );

  api.post(
    '/staff/order-claims/:id/withdraw',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'withdrawClaimForMember',
        summary: 'Withdraw a return or an exchange for a caller. The staff log keeps the reason',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) => updateClaim(context, readClaimUpdate(request), withdrawClaim),
  );
}
