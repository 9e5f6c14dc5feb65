import type { ClaimSelection, orderDetailSchema, Refund } from '@mall/core/contract/order-claims';
import type { z } from 'zod';
import { createUser } from '../fixtures/users.ts';
import type { TestServer } from './test-server.ts';

interface Caller {
  token: string;
}

export const SAMPLE_TRACKING = { carrier: 'cj', trackingNumber: '612345678901' } as const;

/** The requests of a member's order screens, and those of a merchandiser's console. */
export async function createAfterSalesClient({ context, request }: Pick<TestServer, 'context' | 'request'>) {
  const merchandiser = await createUser(context, { role: 'merchandiser', name: '박운영' });

  async function getOrder(member: Caller, orderId: string) {
    return (await request('GET', `/api/orders/${orderId}`, { as: member })).json<
      z.input<typeof orderDetailSchema>
    >();
  }

  /** Previews the refund and then sends it with the claim, as the app does. */
  async function sendClaim(member: Caller, orderId: string, selection: ClaimSelection) {
    const preview = await request('POST', `/api/orders/${orderId}/refund-preview`, {
      as: member,
      body: selection,
    });
    const { refundWon = 0 } = preview.json<Partial<Refund>>();
    const body = { ...selection, expectedRefundWon: Math.max(0, refundWon) };
    const response = await request('POST', `/api/orders/${orderId}/claims`, { as: member, body });
    return { refundWon, ...response.json<{ id: string; code?: string }>() };
  }

  function withdrawClaim(member: Caller, claimId: string) {
    return request('POST', `/api/order-claims/${claimId}/withdraw`, { as: member });
  }

  function moveClaim(claimId: string, event: 'receive' | 'complete' | 'reject', body?: object) {
    return request('POST', `/api/staff/order-claims/${claimId}/${event}`, { as: merchandiser, body });
  }

  function moveShipments(shipments: { id: string }[], event: 'prepare' | 'ship' | 'deliver') {
    const body =
      event === 'ship'
        ? { shipments: shipments.map(({ id }) => ({ id, ...SAMPLE_TRACKING })) }
        : { shipmentIds: shipments.map(({ id }) => id) };
    return request('POST', `/api/staff/shipments/${event}`, { as: merchandiser, body });
  }

  return { merchandiser, getOrder, sendClaim, withdrawClaim, moveClaim, moveShipments };
}
