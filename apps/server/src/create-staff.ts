import { parseArgs } from 'node:util';
import { emailSchema, personNameSchema } from '@mall/core/contract/contact-details';
import { z } from 'zod';
import { createFirstMerchandiser } from './features/accounts/create-first-merchandiser.ts';
import { systemClock } from './platform/clock.ts';
import { createPool, createQueryBuilder } from './platform/database/connection.ts';
import { migrateDatabase } from './platform/database/migrate.ts';
import { createLogger } from './platform/logger.ts';
import { parseDatabaseSettings } from './platform/settings.ts';

const USAGE = 'Usage: npm run staff -- --email you@example.com --name "Your name"';

function parseDetails() {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
    strict: false,
  });
  const result = z.strictObject({ email: emailSchema, name: personNameSchema }).safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function createStaff() {
  const details = parseDetails();
  const settings = parseDatabaseSettings(process.env);
  await using db = createQueryBuilder(createPool(settings, createLogger(settings)));
  await migrateDatabase(db);
  const password = await createFirstMerchandiser({ db, clock: systemClock }, details);
  console.log(`Created the merchandiser ${details.email}.`);
  console.log(`Password: ${password}`);
  console.log('It is shown only now. Sign in at /staff, and change it at /account/password.');
}

try {
  await createStaff();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message);
  process.exitCode = 1;
}
