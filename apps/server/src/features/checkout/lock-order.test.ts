import { randomUUID } from 'node:crypto';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { countLockWaiters } from '@mall/dev-server/testing/count-lock-waiters';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, lockMemberAndClaimIntent } from '../../platform/http/idempotency.ts';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const { arrangePurchase, placeOrder, confirmAttempt } = createCheckoutClient(server);

/** Holds the member's lock until `startWaiter` blocks on it, then runs `runHolder`. Any other lock order deadlocks. */
async function raceForMemberLock(member, startWaiter, runHolder) {
  const { waiter, holderResult } = await runTransaction(context, async (tx) => {
    await lockMember(tx, member.id);
    const blockedWaiter = startWaiter();
    await expect.poll(() => countLockWaiters(context), { timeout: 10_000 }).toBe(1);
    return { waiter: blockedWaiter, holderResult: await runHolder(tx) };
  });
  return { holderResult, waiterResult: await waiter };
}

test('the member is locked before the idempotency key is claimed', async () => {
  const member = await createUser(context);
  const intent = { userId: member.id, key: randomUUID(), requestHash: 'hash' };

  const { holderResult, waiterResult } = await raceForMemberLock(
    member,
    () => runTransaction(context, (tx) => lockMemberAndClaimIntent(tx, intent)),
    (tx) => claimIntent(tx, intent),
  );

  expect(waiterResult).toMatchObject({ id: holderResult.id, isNew: false });
});

test('a settlement locks the member before the attempt', async () => {
  const { member, input } = await arrangePurchase();
  const attempt = await placeOrder(member, input);

  const { holderResult, waiterResult } = await raceForMemberLock(
    member,
    () => confirmAttempt(member, attempt, 'approve'),
    ({ db }) =>
      db
        .selectFrom('paymentAttempts')
        .select('status')
        .where('id', '=', attempt.id)
        .forUpdate()
        .executeTakeFirst(),
  );

  expect([holderResult.status, waiterResult.status]).toEqual(['unknown', 'paid']);
});
