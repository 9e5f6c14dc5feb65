import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@mall/core/contract/fields';
import { policyKindSchema, type PolicyKind } from '@mall/core/contract/policies';
import type { Context } from '../../platform/context.ts';

async function readDefaultText(kind: PolicyKind, language: Language): Promise<string> {
  const text = await readFile(path.join(import.meta.dirname, 'defaults', `${kind}.${language}.md`), 'utf8');
  return text.trim();
}

/** The defaults are stored as version 1, so that an upgrade never changes a text that members agreed to. */
export async function insertDefaultPolicies({ db, clock }: Context): Promise<void> {
  const policies = await Promise.all(
    policyKindSchema.options.map(async (kind) => ({
      kind,
      version: 1,
      koreanText: await readDefaultText(kind, 'ko'),
      englishText: await readDefaultText(kind, 'en'),
      publishedAt: clock.now(),
    })),
  );
  await db
    .insertInto('policyVersions')
    .values(policies)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
