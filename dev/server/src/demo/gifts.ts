import type { Context } from '@mall/server/platform/context';
import { createGiftOrder } from '../fixtures/gifts.ts';
import { createUser } from '../fixtures/users.ts';
import { demoAccounts, findDemoAccount } from './accounts.ts';
import { listPurchasableLines, rewindClock } from './orders.ts';

/** The demo member and a made-up friend have each sent the other a gift that awaits its address. */
export async function seedGifts(context: Context): Promise<void> {
  const [{ name, phone }] = demoAccounts;
  const member = await findDemoAccount(context, 'member');
  const friend = { name: '정다은', email: 'friend@example.com', phone: '01000000041' };
  const lines = await listPurchasableLines(context);

  await createGiftOrder(rewindClock(context, 2), member, lines.slice(0, 1), {
    recipientName: friend.name,
    recipientPhone: friend.phone,
    message: '이사 축하해! 새집에서 좋은 일만 가득하길.',
  });
  await createGiftOrder(rewindClock(context, 1), await createUser(context, friend), lines.slice(1, 2), {
    recipientName: name,
    recipientPhone: phone,
    message: '영희야, 생일 축하해!',
  });
}
