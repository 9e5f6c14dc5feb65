import { hash, randomUUID } from 'node:crypto';
import { idSchema } from '@mall/core/contract/fields';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import type { Context, TransactionContext } from '../context.ts';
import { defineQuery, type Database, type Placeholders } from '../database/define-query.ts';
import { selectLockedMember } from '../database/lock-member.ts';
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

type KeyRow = Intent & { resultId: string; createdAt: Date };

function buildKeyRow({ clock }: Context, intent: Intent): KeyRow {
  return { ...intent, resultId: randomUUID(), createdAt: clock.now() };
}

function insertKey({ db }: Database, row: Placeholders<KeyRow>) {
  return db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('resultId');
}

const insertKeyQuery = defineQuery(insertKey);

// The key takes its user id from the locked row, so the lock precedes the insert.
const lockAndInsertKeyQuery = defineQuery(({ db }, row: Placeholders<KeyRow>) =>
  db
    .with('member', () => selectLockedMember({ db }, row.userId))
    .with('newKey', () => insertKey({ db }, { ...row, userId: sql`(select id from member)` }))
    .selectFrom('member')
    .leftJoin('newKey', (join) => join.onTrue())
    .selectAll(),
);

async function resolveClaim(tx: TransactionContext, intent: Intent, insertedId: string | null) {
  if (insertedId !== null) return { id: insertedId, isNew: true };

  const id = await findIntentResultId(tx, intent);
  if (id === undefined)
    throw new Error(`idempotency-key ${intent.key} was purged while it was being claimed`);
  return { id, isNew: false };
}

/**
 * Reserves the id of the record that the intent creates; create it only when `isNew`.
 * A concurrent repeat waits here for the first transaction and then gets the same id.
 */
export async function claimIntent(tx: TransactionContext, intent: Intent) {
  const key = await insertKeyQuery.executeTakeFirst(tx, buildKeyRow(tx, intent));
  return resolveClaim(tx, intent, key?.resultId ?? null);
}

/** `lockMember` and then `claimIntent`, in one round trip. */
export async function lockMemberAndClaimIntent(tx: TransactionContext, intent: Intent) {
  const { resultId, ...member } = await lockAndInsertKeyQuery.executeTakeFirstOrThrow(
    tx,
    buildKeyRow(tx, intent),
  );
  return { member, ...(await resolveClaim(tx, intent, resultId)) };
}
