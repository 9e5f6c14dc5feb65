import { createPool, createQueryBuilder } from '@mall/server/platform/database/connection';
import { migrateDatabase } from '@mall/server/platform/database/migrate';
import { createBoss } from '@mall/server/platform/jobs/workers';
import { createLogger } from '@mall/server/platform/logger';
import { parseDatabaseSettings } from '@mall/server/platform/settings';
import { createTemporaryDatabase, getDatabaseName } from '../databases.ts';

async function createSchema(databaseUrl: string): Promise<void> {
  const settings = parseDatabaseSettings({ DATABASE_URL: databaseUrl });
  const logger = createLogger(settings);
  const pool = createPool(settings, logger);
  try {
    await migrateDatabase(createQueryBuilder(pool));
    const boss = await createBoss(pool, logger, false).start();
    await boss.stop();
  } finally {
    await pool.end();
  }
}

/** Global setup for Vitest and Playwright: migrates one database for every test server to copy. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  try {
    await createSchema(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(template.url);
  return template.drop;
}
