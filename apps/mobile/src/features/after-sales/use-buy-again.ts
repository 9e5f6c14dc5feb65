import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { useAppNavigation } from '../../platform/navigation';
import type { OrderLine } from './order-lines';

/** Opens checkout at today's prices. The sale is not credited to the broadcast or stream of the first one. */
export function useBuyAgain() {
  const navigation = useAppNavigation();
  return (orderLines: OrderLine[]) => {
    const lines = orderLines.map(({ productId, optionId, qty }) => ({ productId, optionId, qty }));
    navigation.push('Checkout', { lines: encodeCheckoutLines(lines) });
  };
}
