import { hash, randomUUID } from 'node:crypto';
import { idSchema } from '@mall/core/contract/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import type { Context, TransactionContext } from '../context.ts';
import { defineQuery, type Placeholders } from '../database/define-query.ts';
import { requireViewer } from './access.ts';

export const idempotencyHeadersSchema = z.looseObject({ 'idempotency-key': idSchema });

/** One thing that a member asked for once, however many times the request arrives. */
export interface Intent {
  userId: string;
  key: string;
  requestHash: string;
}

/** The route must declare `headers: idempotencyHeadersSchema`. */
export function readIntent(request: FastifyRequest & { headers: { 'idempotency-key': string } }): Intent {
  return {
    userId: requireViewer(request).id,
    key: request.headers['idempotency-key'],
    requestHash: hash('sha256', JSON.stringify([request.method, request.url, request.body]), 'base64url'),
  };
}

/** Returns the id of what the intent created, or undefined when it has not been carried out. */
export async function findIntentResultId({ db }: Context, intent: Intent): Promise<string | undefined> {
  const stored = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultId'])
    .where('userId', '=', intent.userId)
    .where('key', '=', intent.key)
    .executeTakeFirst();
  if (stored && stored.requestHash !== intent.requestHash) {
    throw new ApiError(
      'idempotencyKeyReused',
      `idempotency-key ${intent.key} was used for a different request`,
    );
  }
  return stored?.resultId;
}

const insertKeyQuery = defineQuery(
  ({ db }, row: Placeholders<Intent & { resultId: string; createdAt: Date }>) =>
    db
      .insertInto('idempotencyKeys')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .returning('resultId'),
);

/**
 * Reserves the id of the record that the intent creates; create it only when `isNew`.
 * A concurrent repeat waits here for the first transaction and then gets the same id.
 */
export async function claimIntent(
  tx: TransactionContext,
  intent: Intent,
): Promise<{ id: string; isNew: boolean }> {
  const claimed = await insertKeyQuery.executeTakeFirst(tx, {
    ...intent,
    resultId: randomUUID(),
    createdAt: tx.clock.now(),
  });
  if (claimed) return { id: claimed.resultId, isNew: true };

  const id = await findIntentResultId(tx, intent);
  if (id === undefined)
    throw new Error(`idempotency-key ${intent.key} was purged while it was being claimed`);
  return { id, isNew: false };
}
