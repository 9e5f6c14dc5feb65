import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { lockUnannouncedEvent } from './event-editor.ts';

export function listEntries({ db }: Context, eventId: string, pageQuery: PageQuery) {
  const query = db
    .selectFrom('eventEntries')
    .innerJoin('users', 'users.id', 'eventEntries.userId')
    .select([
      'eventEntries.id',
      'position',
      'name as memberName',
      'level',
      'comment',
      'status',
      'isPicked',
      'appliedAt',
    ])
    .where('eventId', '=', eventId);
  return fetchPage(query, { position: z.int() }, 'asc', pageQuery);
}

export function setEntryPicked(context: Context, entryId: string, isPicked: boolean): Promise<void> {
  return runTransaction(context, async (tx) => {
    const entry = await tx.db
      .selectFrom('eventEntries')
      .select('eventId')
      .where('id', '=', entryId)
      .executeTakeFirst();
    const { capacity, pickedCount } = await lockUnannouncedEvent(tx, requireFound(entry, 'Entry').eventId);
    const { numUpdatedRows } = await tx.db
      .updateTable('eventEntries')
      .set({ isPicked })
      .where('id', '=', entryId)
      .where('isPicked', '<>', isPicked)
      .executeTakeFirstOrThrow();
    if (isPicked && numUpdatedRows > 0n && pickedCount >= capacity) {
      throw new ApiError('eventCapacityExceeded', `The event has room for ${capacity} winners`);
    }
  });
}
