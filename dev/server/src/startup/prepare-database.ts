import { DatabaseError } from 'pg';
import { createDatabase, getDatabaseName, runWithClient } from '../databases.ts';
import { discardInterruptedSeed } from '../demo/seed-state.ts';
import { StartupError } from './startup-error.ts';

const DATABASE_MISSING = '3D000';

function prepareExistingDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query(
      "select where has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create')",
    );
    if (rowCount === 0) {
      throw new StartupError(
        `The PostgreSQL role may not create tables in "${getDatabaseName(databaseUrl)}": make the role its owner, or name another database in DATABASE_URL.`,
      );
    }
    await discardInterruptedSeed(client);
  });
}

/** Makes the database ready for the migrations, creating it if it is missing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await prepareExistingDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === DATABASE_MISSING)) throw error;
    await createDatabase(databaseUrl);
  }
}
