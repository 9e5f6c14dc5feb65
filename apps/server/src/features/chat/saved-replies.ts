import type { SavedReplyInput } from '@mall/core/contract/chat';
import { idSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { containsText } from '../../platform/database/expressions.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { advanceVersion } from '../console/advance-version.ts';

export function listSavedReplies({ db }: Context, { search, ...pageQuery }: PageQuery & { search?: string }) {
  let query = db.selectFrom('chatSavedReplies').selectAll();
  if (search) {
    query = query.where((eb) =>
      eb.or([containsText(eb.ref('title'), search), containsText(eb.ref('text'), search)]),
    );
  }
  return fetchPage(query, { title: z.string(), id: idSchema }, 'asc', pageQuery);
}

export async function getSavedReply({ db }: Context, replyId: string) {
  const reply = await db
    .selectFrom('chatSavedReplies')
    .selectAll()
    .where('id', '=', replyId)
    .executeTakeFirst();
  return requireFound(reply, 'Saved reply');
}

export function createSavedReply(context: Context, intent: Intent, input: SavedReplyInput) {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (isNew)
      await tx.db
        .insertInto('chatSavedReplies')
        .values({ id, ...input })
        .execute();
    return getSavedReply(tx, id);
  });
}

export function updateSavedReply(
  context: Context,
  replyId: string,
  { version, ...input }: SavedReplyInput & { version: number },
) {
  return runTransaction(context, async (tx) => {
    await advanceVersion(tx, 'chatSavedReplies', replyId, version);
    await tx.db.updateTable('chatSavedReplies').set(input).where('id', '=', replyId).execute();
    return getSavedReply(tx, replyId);
  });
}

export async function deleteSavedReply({ db }: Context, replyId: string): Promise<void> {
  await db.deleteFrom('chatSavedReplies').where('id', '=', replyId).execute();
}
