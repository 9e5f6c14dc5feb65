import { DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import { createMallModel, type MallModel } from '@mall/dev-server/testing/mall-model';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { auditBooks } from './audit/audit-books.ts';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 6);
const TIMEOUT_PER_RUN_MS = 20_000;

const server = await startTestServer();
afterAll(server.close);

/** A call of the model with random arguments. It prints as that call, so a counterexample reads as a script. */
function defineAction<Arguments extends unknown[]>(
  weight: number,
  getMethod: (model: MallModel) => (...values: Arguments) => Promise<void>,
  argumentsArbitrary: fc.Arbitrary<NoInfer<Arguments>>,
) {
  const arbitrary = argumentsArbitrary.map((values) => ({
    run: (model: MallModel) => getMethod(model)(...values),
    toString: () => `${String(getMethod)} ${JSON.stringify(values)}`,
  }));
  return { weight, arbitrary };
}

const index = fc.nat(30);
const count = fc.integer({ min: 1, max: 3 });
const quantities = fc
  .array(fc.nat(3), { minLength: 3, maxLength: 3 })
  .filter((values) => values.some((qty) => qty > 0));

const actionArbitrary = fc.oneof(
  defineAction(
    3,
    (model) => model.buyProducts,
    fc.tuple(quantities, fc.constantFrom('approve', 'loseReply', 'decline', 'transfer', 'transfer')),
  ),
  defineAction(2, (model) => model.depositMoney, fc.tuple(index, fc.constantFrom(0, 0, -100, 100))),
  defineAction(1, (model) => model.cancelUnpaidOrder, fc.tuple(index)),
  defineAction(4, (model) => model.advanceShipment, fc.tuple(index, count)),
  defineAction(
    6,
    (model) => model.claimUnits,
    fc.tuple(index, count, fc.constantFrom('changeOfMind', 'faulty')),
  ),
  defineAction(
    3,
    (model) => model.closeClaim,
    fc.tuple(index, fc.constantFrom('complete', 'complete', 'reject', 'withdraw')),
  ),
  defineAction(1, (model) => model.advanceClock, fc.tuple(fc.constantFrom(HOUR_MS, DAY_MS, 8 * DAY_MS))),
);

test(
  'the books balance after any sequence of actions',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const model = await createMallModel(server);
      for (const action of actions) await action.run(model);
      await model.assertServerMatches();
      expect(await auditBooks(server.context)).toEqual([]);
    });
    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);
