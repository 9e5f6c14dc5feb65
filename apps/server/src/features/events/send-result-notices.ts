import { idSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { TransactionContext } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import type { EventEntryStatus } from '../../platform/database/tables.generated.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { notifyWaitingMembers } from '../notifications/notify.ts';

const resultMessages = [
  { status: 'selected', message: 'eventSelected' },
  { status: 'notSelected', message: 'eventNotSelected' },
] as const;

function takeDueEntries(
  { db }: TransactionContext,
  eventId: string,
  status: EventEntryStatus,
  batchSize: number,
) {
  const dueEntries = db
    .selectFrom('eventEntries')
    .select('id')
    .where('eventId', '=', eventId)
    .where('status', '=', status)
    .where('isNoticeDue', '=', true)
    .limit(batchSize)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('eventEntries')
    .set({ isNoticeDue: false })
    .where('id', '=', anyRowOf(dueEntries))
    .returning('userId')
    .execute();
}

export const sendResultNoticesJob = defineJob({
  name: 'send-event-results',
  schema: z.object({ eventId: idSchema }),
  async run(context, { eventId }) {
    const params = await context.db
      .selectFrom('events')
      .select('title')
      .where('id', '=', eventId)
      .executeTakeFirstOrThrow();
    for (const { status, message } of resultMessages) {
      await notifyWaitingMembers(context, { message, id: eventId, params }, (tx, batchSize) =>
        takeDueEntries(tx, eventId, status, batchSize),
      );
    }
  },
});
