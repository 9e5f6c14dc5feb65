import type { Client } from 'pg';
import { StartupError } from './startup-error.ts';

const UNREACHABLE_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ENOENT',
];
const CANNOT_CONNECT_NOW = '57P03';
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

// The driver gives these failures no code.
const NO_REPLY_PATTERN = /^(timeout expired|Connection terminated)/;
const MISSING_PASSWORD_PATTERN = /^SASL:/;

function describeFailure(error: Error, { host, port, user = '' }: Client): string | undefined {
  const code = 'code' in error ? String(error.code) : '';
  if (
    UNREACHABLE_CODES.includes(code) ||
    code === CANNOT_CONNECT_NOW ||
    NO_REPLY_PATTERN.test(error.message)
  ) {
    return `PostgreSQL does not answer at ${host}:${port}: start it, or set DATABASE_URL to the address of a running server.`;
  }
  if (code.startsWith(INVALID_AUTHORIZATION_CLASS) || MISSING_PASSWORD_PATTERN.test(error.message)) {
    return `PostgreSQL refused the login "${user}": create that role (sudo -u postgres createuser --createdb ${user}), or set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE with a login that works.`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${user}" may not create or use the database: as a superuser run ALTER ROLE "${user}" CREATEDB, or set DATABASE_URL to a database that the role owns.`;
  }
  return undefined;
}

/** Converts a known set-up failure of `client` to a StartupError, and returns any other error unchanged. */
export function explainDatabaseError(error: unknown, client: Client): unknown {
  const message = error instanceof Error ? describeFailure(error, client) : undefined;
  return message === undefined ? error : new StartupError(message, { cause: error });
}
