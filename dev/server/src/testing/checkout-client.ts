import type {
  AttemptResult,
  CheckoutQuote,
  PlacedOrder,
  PlaceOrderInput,
} from '@mall/core/contract/checkout';
import { createProduct } from '../fixtures/catalog.ts';
import { buildOrderInput } from '../fixtures/orders.ts';
import { createUser } from '../fixtures/users.ts';
import type { TestServer } from './test-server.ts';

type Member = Awaited<ReturnType<typeof createUser>>;

/** The requests of the checkout screen, and reads of what they leave in the database and at the gateway. */
export function createCheckoutClient(server: Pick<TestServer, 'context' | 'db' | 'request' | 'gateway'>) {
  const { context, db, request, gateway } = server;

  /** A new member, a new product, and the body that orders one unit of it. */
  async function arrangePurchase(productOverrides?: Parameters<typeof createProduct>[1]) {
    const member = await createUser(context);
    const product = await createProduct(context, productOverrides);
    const lines = [{ productId: product.id, qty: 1 }];
    return { member, product, lines, input: await buildOrderInput(context, member, lines) };
  }

  async function getQuote(member: Member, body: object) {
    return (await request('POST', '/api/checkout/quote', { as: member, body })).json<CheckoutQuote>();
  }

  function sendOrder(member: Member, body: PlaceOrderInput, idempotencyKey?: string) {
    return request('POST', '/api/orders', { as: member, body, idempotencyKey });
  }

  async function placeOrder(member: Member, input: PlaceOrderInput, idempotencyKey?: string) {
    const response = await sendOrder(member, input, idempotencyKey);
    if (response.statusCode !== 200) throw new Error(`The order was refused: ${response.body}`);
    return response.json<PlacedOrder>().attempt;
  }

  async function confirmAttempt(member: Member, attempt: { id: string }, authorization: string | null) {
    const url = `/api/payment-attempts/${attempt.id}/confirm`;
    return (await request('POST', url, { as: member, body: { authorization } })).json<AttemptResult>();
  }

  async function payOrder(member: Member, input: PlaceOrderInput, authorization: string | null = 'approve') {
    return confirmAttempt(member, await placeOrder(member, input), authorization);
  }

  function listOrders(member: Member) {
    return db.selectFrom('orders').selectAll().where('userId', '=', member.id).execute();
  }

  async function getStock(skuId: string) {
    const level = await db
      .selectFrom('stockLevels')
      .select('stock')
      .where('skuId', '=', skuId)
      .executeTakeFirstOrThrow();
    return level.stock;
  }

  function listLedgerEntries(orderId: string) {
    return db
      .selectFrom('ledgerEntries')
      .select(['kind', 'amountWon'])
      .where('orderId', '=', orderId)
      .orderBy('id')
      .execute();
  }

  /** What the gateway itself has charged the members. */
  async function listCharges(...members: Member[]) {
    const userIds = members.map((member) => member.id);
    const attempts = await db
      .selectFrom('paymentAttempts')
      .select('id')
      .where('userId', 'in', userIds)
      .execute();
    return (await gateway.listCharges()).filter((charge) =>
      attempts.some(({ id }) => id === charge.attemptId),
    );
  }

  return {
    arrangePurchase,
    getQuote,
    sendOrder,
    placeOrder,
    confirmAttempt,
    payOrder,
    listOrders,
    getStock,
    listLedgerEntries,
    listCharges,
  };
}
