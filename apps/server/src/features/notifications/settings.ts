import { notificationKinds, type NotificationKind } from '@mall/core/notifications/types';
import type { Context } from '../../platform/context.ts';

export async function getNotificationSettings({ db }: Context, userId: string) {
  const rows = await db
    .selectFrom('mutedNotificationKinds')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
  return { mutedKinds: notificationKinds.filter((kind) => rows.some((row) => row.kind === kind)) };
}

export async function setKindMuted(
  { db }: Context,
  userId: string,
  kind: NotificationKind,
  isMuted: boolean,
): Promise<void> {
  if (isMuted) {
    await db
      .insertInto('mutedNotificationKinds')
      .values({ userId, kind })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await db
      .deleteFrom('mutedNotificationKinds')
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .execute();
  }
}
