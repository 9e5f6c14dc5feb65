import { sql, type Selectable } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import type { Notifications } from '../../platform/database/tables.generated.ts';
import { announceBulkSequences, sequenceChannel } from '../../platform/realtime/publish.ts';

const MAX_SINGLE_ANNOUNCEMENTS = 20;

export type StoredNotice = Pick<
  Selectable<Notifications>,
  'type' | 'targetId' | 'message' | 'params' | 'causeKey'
>;

type InsertParams = Omit<StoredNotice, 'params'> & { params: string; userIds: string[]; now: Date };

// Counters are locked in id order, so concurrent batches cannot deadlock.
const insertNotificationsQuery = defineRawQuery(
  ({ userIds, type, targetId, message, params, causeKey, now }: Placeholders<InsertParams>) => sql<{
    topic: string;
    sequence: number;
  }>`
    with counters as (
      insert into topic_sequences (topic, last_sequence)
      select 'user:' || user_id, 1 from unnest(${userIds}::uuid[]) as user_id order by user_id
      on conflict (topic) do update set last_sequence = topic_sequences.last_sequence + 1
      returning split_part(topic, ':', 2)::uuid as user_id, last_sequence
    )
    insert into notifications (user_id, sequence, type, target_id, message, params, cause_key, created_at)
    select user_id, last_sequence, ${type}, ${targetId}, ${message}, ${params}, ${causeKey}, ${now}
    from counters
    on conflict (cause_key, user_id) where cause_key is not null do nothing
    returning 'user:' || user_id as topic, sequence`,
);

/** Numbers and stores the notice for each of the distinct `userIds` in one statement, and announces it after the commit. */
export async function storeNotifications(
  context: Context,
  userIds: string[],
  notice: StoredNotice,
): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await insertNotificationsQuery.execute(context, {
    ...notice,
    params: JSON.stringify(notice.params),
    userIds,
    now: context.clock.now(),
  });

  if (rows.length > MAX_SINGLE_ANNOUNCEMENTS) {
    announceBulkSequences(context);
    return;
  }
  context.afterCommit(() => {
    for (const row of rows) context.bus.publish(sequenceChannel, row);
  });
}
