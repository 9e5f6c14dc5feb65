import type { Context } from '@mall/server/platform/context';
import { sql } from 'kysely';

/** The seed steps backdate their notifications independently, while an inbox lists them by sequence. */
export async function sortInboxes({ db }: Context): Promise<void> {
  // The primary key is checked row by row, so the new sequences stay negative until all old ones are gone.
  await sql`
    update notifications set sequence = -sorted.new_sequence
    from (
      select user_id, sequence, row_number() over (partition by user_id order by created_at, sequence) as new_sequence
      from notifications
    ) as sorted
    where (notifications.user_id, notifications.sequence) = (sorted.user_id, sorted.sequence)`.execute(db);
  await sql`update notifications set sequence = -sequence`.execute(db);
}
