import type { Page } from '@mall/core/contract/pagination';
import { DatabaseError } from 'pg';
import type { z } from 'zod';
import { ApiError, createFieldError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { advanceVersion, type VersionedTable } from './advance-version.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** One kind of record that merchandisers list, create, update and delete. */
export interface Editor<Input = object, Item = unknown, Query = unknown, Row = unknown> {
  /** The routes are under `/staff/<table in kebab case>`. */
  table: VersionedTable;
  /** The singular in PascalCase, for operationIds such as `updateCardBenefit`. */
  name: string;
  inputSchema: z.ZodType<Input>;
  recordSchema: z.ZodType<Item>;
  querySchema: z.ZodType<Query>;
  rowSchema: z.ZodType<Row>;
  /** The input field that each unique or foreign-key constraint guards, by constraint name. */
  constraintFields?: Record<string, string>;
  list(context: Context, query: Query): Promise<Page<NoInfer<Row>>>;
  find(context: Context, id: string): Promise<NoInfer<Item> | undefined>;
  insert(tx: TransactionContext, id: string, input: Input): Promise<unknown>;
  update(tx: TransactionContext, id: string, input: Input): Promise<unknown>;
  /** Deletes the rows that belong to the record. Any other reference to it refuses the deletion. */
  deleteChildren?(tx: TransactionContext, id: string): Promise<void>;
  invalidateCaches(tx: TransactionContext, id: string): void;
}

function toFieldError(editor: Editor, error: unknown): unknown {
  if (!(error instanceof DatabaseError)) return error;
  const path = editor.constraintFields?.[error.constraint ?? ''];
  if (path === undefined) return error;
  const isDuplicate = error.code === UNIQUE_VIOLATION;
  const message = isDuplicate ? `Another record has this ${path}` : `${path} refers to no record`;
  return createFieldError(path, message, { code: isDuplicate ? 'duplicateValue' : 'invalidInput' });
}

/** Returns the record's id, which a repeat of `intent` gets too. */
export async function createRecord(
  context: Context,
  editor: Editor,
  intent: Intent,
  input: object,
): Promise<string> {
  try {
    return await runTransaction(context, async (tx) => {
      const { id, isNew } = await claimIntent(tx, intent);
      if (isNew) await editor.insert(tx, id, input);
      editor.invalidateCaches(tx, id);
      return id;
    });
  } catch (error) {
    throw toFieldError(editor, error);
  }
}

export async function updateRecord(
  context: Context,
  editor: Editor,
  id: string,
  { version, ...input }: { version: number },
): Promise<void> {
  try {
    await runTransaction(context, async (tx) => {
      await advanceVersion(tx, editor.table, id, version);
      await editor.update(tx, id, input);
      editor.invalidateCaches(tx, id);
    });
  } catch (error) {
    throw toFieldError(editor, error);
  }
}

/** Deleting a record that is already gone succeeds, so a repeat is harmless. */
export async function deleteRecord(context: Context, editor: Editor, id: string): Promise<void> {
  try {
    await runTransaction(context, async (tx) => {
      await editor.deleteChildren?.(tx, id);
      await tx.db.deleteFrom(editor.table).where('id', '=', id).execute();
      editor.invalidateCaches(tx, id);
    });
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ApiError(
      'recordInUse',
      `${editor.name} ${id} is referenced by ${error.table ?? 'another table'}`,
    );
  }
}
