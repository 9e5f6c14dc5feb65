import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { DB } from './tables.generated.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock that makes concurrent starts safe. */
export async function migrateDatabase(db: Kysely<DB>): Promise<void> {
  const { error, results } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error === undefined) return;
  const failedName = results?.find((result) => result.status === 'Error')?.migrationName;
  throw new Error(failedName ? `Migration ${failedName} failed` : 'Could not migrate the database', {
    cause: error,
  });
}
