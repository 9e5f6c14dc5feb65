import type { EditableWordList } from '@mall/core/contract/live-staff';
import { createWordFilter } from '@mall/core/live/word-filter';
import { MINUTE_MS } from '@mall/core/time/durations';
import { compact, uniq } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';

function readWordList({ db }: Context) {
  return db.selectFrom('liveWordList').selectAll().executeTakeFirstOrThrow();
}

function parseWords(text: string): string[] {
  return uniq(compact(text.split(/[,\n]/).map((word) => word.trim())));
}

export const wordFilterCache = defineCachedValue({
  name: 'live-word-filter',
  ttlMs: MINUTE_MS,
  load: async (context) => createWordFilter(await readWordList(context)),
});

export async function getWordList(context: Context): Promise<EditableWordList> {
  const { bannedWords, allowedWords, version } = await readWordList(context);
  return { bannedWords: bannedWords.join(', '), allowedWords: allowedWords.join(', '), version };
}

export async function updateWordList(
  context: Context,
  { bannedWords, allowedWords, version }: EditableWordList,
) {
  const { numUpdatedRows } = await context.db
    .updateTable('liveWordList')
    .set({
      bannedWords: parseWords(bannedWords),
      allowedWords: parseWords(allowedWords),
      version: version + 1,
    })
    .where('version', '=', version)
    .executeTakeFirst();
  if (numUpdatedRows === 0n)
    throw new ApiError('versionConflict', `The word list is not at version ${version}`);
  wordFilterCache.invalidate(context);
  return getWordList(context);
}
