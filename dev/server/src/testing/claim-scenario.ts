import type { ClaimSelection } from '@mall/core/contract/order-claims';
import { createProduct, createSeller } from '../fixtures/catalog.ts';
import { createHeldCoupon, type CouponOverrides } from '../fixtures/coupons.ts';
import { buildClaimSelection } from '../fixtures/order-claims.ts';
import { createOrder } from '../fixtures/orders.ts';
import { createUser } from '../fixtures/users.ts';
import { createAfterSalesClient } from './after-sales-client.ts';
import { createCheckoutClient } from './checkout-client.ts';
import type { TestServer } from './test-server.ts';

interface OrderOptions {
  qty?: number;
  coupon?: CouponOverrides;
  status?: 'paid' | 'preparing' | 'shipped' | 'delivered';
}

/** The after-sales client, with orders to make claims on. */
export async function createClaimScenario(server: TestServer) {
  const { context } = server;
  const { getStock, listLedgerEntries } = createCheckoutClient(server);
  const afterSales = await createAfterSalesClient(server);

  /** One shipment, with a line for each of `prices`. */
  async function arrangeOrder(prices: number[], { qty = 1, coupon, status }: OrderOptions = {}) {
    const member = await createUser(context);
    const { id: sellerId } = await createSeller(context);
    const products = await Promise.all(
      prices.map((salePrice) => createProduct(context, { salePrice, sellerId })),
    );
    if (coupon) await createHeldCoupon(context, member.id, coupon);
    const lines = products.map(({ id }) => ({ productId: id, qty }));
    const order = await createOrder(context, member, lines, { status });

    const claimUnits = (overrides?: Partial<ClaimSelection>) =>
      afterSales.sendClaim(member, order.id, buildClaimSelection(order, overrides));
    const selectUnitOfLine = (index: number) =>
      buildClaimSelection(order)
        .lines.slice(index, index + 1)
        .map((line) => ({ ...line, qty: 1 }));
    const listStocks = () => Promise.all(products.map(({ id }) => getStock(id)));
    return { member, order, claimUnits, selectUnitOfLine, listStocks };
  }

  async function listRefunds(orderId: string) {
    return (await listLedgerEntries(orderId))
      .filter(({ kind }) => kind === 'refund')
      .map(({ amountWon }) => amountWon);
  }

  return { ...afterSales, arrangeOrder, listRefunds };
}
