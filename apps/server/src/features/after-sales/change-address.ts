import type { Address } from '@mall/core/contract/addresses';
import { isAddressChangeable } from '@mall/core/order-claims/claim-rules';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { notifyMember } from '../notifications/notify.ts';
import { lockOrder, type OrderActor } from '../orders/lock-order.ts';
import { getOrder, getOrderForStaff } from '../orders/read-orders.ts';
import { setOrderAddress } from '../orders/set-order-address.ts';

/** Only an address that `actor` can see may be changed, so a gift's is changed by staff alone. */
export function changeAddress(context: Context, actor: OrderActor, orderId: string, address: Address) {
  return runTransaction(context, async (tx) => {
    await lockOrder(tx, actor, orderId);
    const order = await (actor.isStaff ? getOrderForStaff(tx, orderId) : getOrder(tx, actor.userId, orderId));
    if (isEqual(order.address, address)) return;
    if (!order.address || !isAddressChangeable(order.shipments)) {
      throw new ApiError('addressNotChangeable', `Order ${orderId} is a gift, or is past the paid status`);
    }

    await setOrderAddress(tx, orderId, address);
    await notifyMember(tx, order.userId, {
      message: 'orderAddressChanged',
      id: orderId,
      params: { title: order.shipments[0]?.lines[0]?.title ?? '' },
    });
  });
}
