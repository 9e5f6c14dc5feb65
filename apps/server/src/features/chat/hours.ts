import { isChatOpen } from '@mall/core/chat/opening-hours';
import type { ChatHours } from '@mall/core/contract/chat';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getHolidays } from '../delivery/holidays.ts';

export function getChatHours({ db }: Context): Promise<ChatHours> {
  return db.selectFrom('chatHours').selectAll().executeTakeFirstOrThrow();
}

export async function updateChatHours({ db }: Context, { version, ...hours }: ChatHours): Promise<ChatHours> {
  const updatedHours = await db
    .updateTable('chatHours')
    .set({ ...hours, version: version + 1 })
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirst();
  if (!updatedHours) throw new ApiError('versionConflict', `version ${version} is not the current one`);
  return updatedHours;
}

export async function getOpeningStatus(context: Context) {
  const hours = await getChatHours(context);
  return { hours, isOpen: isChatOpen(hours, await getHolidays(context), context.clock.now()) };
}

export async function getChatStatus(context: Context, viewer: Viewer | null) {
  const latestThread =
    viewer &&
    (await context.db
      .selectFrom('chatThreads')
      .select('id')
      .where('userId', '=', viewer.id)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst());
  return { ...(await getOpeningStatus(context)), threadId: latestThread?.id ?? null };
}
