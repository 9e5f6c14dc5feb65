import { auditBooks } from './features/after-sales/audit/audit-books.ts';
import { createPool, createQueryBuilder } from './platform/database/connection.ts';
import { createLogger } from './platform/logger.ts';
import { parseDatabaseSettings } from './platform/settings.ts';

const EXIT_CODES = { mismatch: 1, failure: 2 };

async function reportMismatches() {
  const settings = parseDatabaseSettings(process.env);
  await using db = createQueryBuilder(createPool(settings, createLogger(settings)));
  const mismatches = await auditBooks({ db });
  for (const { check, subject, problem } of mismatches) console.log(`${check}: ${subject}: ${problem}`);
  console.log(mismatches.length === 0 ? 'The books balance.' : `Mismatches: ${mismatches.length}`);
  if (mismatches.length > 0) process.exitCode = EXIT_CODES.mismatch;
}

try {
  await reportMismatches();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(`The audit could not run: ${error.message}`);
  process.exitCode = EXIT_CODES.failure;
}
