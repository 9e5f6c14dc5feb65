import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { explainDatabaseError } from './startup/database-errors.ts';

/** Linux packages listen here, and admit the system user without the password that TCP asks for. */
const SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 15_000;

/** Fills in the host, port and user that `databaseUrl` leaves out, as psql does. */
export function addLoginDefaults(databaseUrl: string): string {
  const { PGHOST, PGPORT = '5432', PGUSER } = process.env;
  const url = new URL(databaseUrl);
  const defaultHost = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`) ? SOCKET_DIRECTORY : '127.0.0.1';
  url.hostname ||= encodeURIComponent(PGHOST ?? defaultHost);
  url.port ||= PGPORT;
  url.username ||= encodeURIComponent(PGUSER ?? userInfo().username);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

/** The address of `databaseName` on the server of DATABASE_URL, or else on the local one, as psql would log in. */
export function resolveDatabaseUrl(databaseName: string): string {
  return replaceDatabaseName(addLoginDefaults(process.env.DATABASE_URL ?? 'postgres://'), databaseName);
}

export async function runWithClient(
  databaseUrl: string,
  work: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw explainDatabaseError(error, client);
  } finally {
    await client.end();
  }
}

/** Runs a statement about a database from its server's maintenance database. */
function runAdminStatement(
  databaseUrl: string,
  buildStatement: (identifier: string) => string,
): Promise<void> {
  const statement = buildStatement(escapeIdentifier(getDatabaseName(databaseUrl)));
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) => client.query(statement));
}

export function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  return runAdminStatement(
    databaseUrl,
    (name) => `create database ${name} encoding 'UTF8' template ${escapeIdentifier(templateName)}`,
  );
}

interface TemporaryDatabaseOptions {
  /** Unless set, commits skip the disk flush. */
  isDurable?: boolean;
  /** The database to copy. Without it, the new one is empty. */
  templateName?: string;
}

/** Creates a database with a unique name. */
export async function createTemporaryDatabase({ isDurable, templateName }: TemporaryDatabaseOptions = {}) {
  const url = resolveDatabaseUrl(`onshop_temp_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url, templateName);
  await runAdminStatement(
    url,
    (name) => `alter database ${name} set synchronous_commit = ${isDurable ? 'on' : 'off'}`,
  );
  return {
    url,
    drop: () => runAdminStatement(url, (name) => `drop database if exists ${name} with (force)`),
  };
}
