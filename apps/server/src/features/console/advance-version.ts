import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import type { DB } from '../../platform/database/tables.generated.ts';

export type VersionedTable = {
  [Table in keyof DB]: DB[Table] extends { id: unknown; version: unknown } ? Table : never;
}[keyof DB];

/** Call it first in an update. It locks the record, and throws `versionConflict` unless it is still at `version`. */
export async function advanceVersion(
  { db }: TransactionContext,
  table: VersionedTable,
  id: string,
  version: number,
): Promise<void> {
  const record = await db
    .updateTable(table)
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returning('version')
    .executeTakeFirst();
  if (requireFound(record, `Record ${id} of ${table}`).version !== version + 1) {
    throw new ApiError('versionConflict', `Record ${id} of ${table} is no longer at version ${version}`);
  }
}
