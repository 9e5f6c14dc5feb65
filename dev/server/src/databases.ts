import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The address of `databaseName` on the server of DATABASE_URL, or else on the local one, as psql would log in. */
export function resolveDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST = '127.0.0.1', PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const localUrl = `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}:${PGPORT}`;
  const url = new URL(DATABASE_URL ?? localUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatements(...statements: string[]): Promise<void> {
  const client = new Client(resolveDatabaseUrl('postgres'));
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name. Commits skip the disk flush unless `isDurable`. */
export async function createTemporaryDatabase({ isDurable = false } = {}) {
  const name = `onshop_temp_${randomUUID().replaceAll('-', '')}`;
  const identifier = escapeIdentifier(name);
  await runAdminStatements(
    `create database ${identifier} encoding 'UTF8' template template0`,
    `alter database ${identifier} set synchronous_commit = ${isDurable ? 'on' : 'off'}`,
  );
  return {
    url: resolveDatabaseUrl(name),
    drop: () => runAdminStatements(`drop database if exists ${identifier} with (force)`),
  };
}
