import { idSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { notifyMembers } from '../notifications/notify.ts';

/** Merchandisers can take threads too. */
export async function listConsultants({ db }: Context) {
  const items = await db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('role', '<>', 'member')
    .orderBy('name')
    .execute();
  return { items };
}

/** A mall without consultants alerts its merchandisers instead. */
export const alertConsultantsJob = defineJob({
  name: 'alert-consultants',
  schema: z.object({ threadId: idSchema }),
  async run(context, { threadId }) {
    const { items: staff } = await listConsultants(context);
    const consultants = staff.filter((user) => user.role === 'consultant');
    const userIds = (consultants.length > 0 ? consultants : staff).map((user) => user.id);
    await notifyMembers(
      context,
      userIds,
      { message: 'chatWaiting', id: threadId, params: {} },
      `thread:${threadId}`,
    );
  },
});
