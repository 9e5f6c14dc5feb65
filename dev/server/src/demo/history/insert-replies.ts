import type { TransactionContext } from '@mall/server/platform/context';
import { sql } from 'kysely';
import { HISTORY_DAYS } from './plan-sales.ts';

const QUESTION = '주문한 상품은 언제 도착하나요?';
const ANSWER = '오늘 출고되어 이틀 안에 도착할 예정이에요.';

/** Two questions a day, each answered after half to one and a half times `typicalWait`, a PostgreSQL interval. */
function selectQuestions(now: Date, memberIds: string[], typicalWait: string) {
  return sql`
    select gen_random_uuid() as id, (${memberIds}::uuid[])[1 + serial % ${memberIds.length}] as user_id,
      (select id from users where role = 'consultant' order by email limit 1) as consultant_id,
      date_trunc('second', answered_at - (0.5 + random()) * ${typicalWait}::interval) as asked_at, answered_at
    from generate_series(${2 * HISTORY_DAYS}::integer, 1, -1) as serial,
      lateral (select ${now}::timestamptz - serial * interval '12 hours' as answered_at) as times`;
}

export async function insertReplies({ db, clock }: TransactionContext, memberIds: string[]): Promise<void> {
  await sql`
    with questions as (${selectQuestions(clock.now(), memberIds, '3 minutes')}),
    threads as (
      insert into chat_threads (
        id, user_id, consultant_id, status, member_read_sequence, consultant_read_sequence, created_at, last_message_at,
        first_answered_at, closed_at
      )
      select id, user_id, consultant_id, 'closed', 2, 2, asked_at, answered_at, answered_at, answered_at from questions
    ), sequences as (
      insert into topic_sequences (topic, last_sequence) select 'thread:' || id, 2 from questions
    )
    insert into chat_messages (thread_id, sequence, kind, sender_id, text, sent_at)
    select id, 1, 'member'::chat_message_kind, user_id, ${QUESTION}, asked_at from questions
    union all
    select id, 2, 'consultant', consultant_id, ${ANSWER}, answered_at from questions`.execute(db);

  await sql`
    with questions as (${selectQuestions(clock.now(), memberIds, '4 hours')}),
    new_inquiries as (
      insert into inquiries (id, user_id, title, is_private, status, created_at, status_changed_at, first_answered_at)
      select id, user_id, '배송 일정 문의', true, 'answered', asked_at, answered_at, answered_at from questions
    )
    insert into inquiry_posts (id, inquiry_id, author_id, is_answer, body, photo_ids, created_at)
    select gen_random_uuid(), id, user_id, false, ${QUESTION}, '{}'::uuid[], asked_at from questions
    union all
    select gen_random_uuid(), id, consultant_id, true, ${ANSWER}, '{}', answered_at from questions`.execute(
    db,
  );
}
