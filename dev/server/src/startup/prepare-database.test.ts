import { once } from 'node:events';
import { createServer } from 'node:net';
import { Client } from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, resolveDatabaseUrl, runWithClient } from '../databases.ts';
import { prepareDatabase } from './prepare-database.ts';

afterEach(() => vi.restoreAllMocks());

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('a missing database is created', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await prepareDatabase(database.url);

  await expect(runWithClient(database.url, (client) => client.query('select'))).resolves.toBeUndefined();
});

test('an unreachable server is named without the password', async () => {
  const port = await findClosedPort();

  await expect(prepareDatabase(`postgres://ann:secret@127.0.0.1:${port}/mall`)).rejects.toMatchObject({
    message: `PostgreSQL does not answer at 127.0.0.1:${port}: start it, or set DATABASE_URL to the address of a running server.`,
  });
});

test('a refused login says how to create the role', async () => {
  const url = new URL(resolveDatabaseUrl('onshop_missing'));
  url.username = 'onshop_nobody';

  await expect(prepareDatabase(url.href)).rejects.toThrow(
    'PostgreSQL refused the login "onshop_nobody": create that role (sudo -u postgres createuser --createdb onshop_nobody)',
  );
});

test('a role that may not create databases is told how to get the right', async () => {
  // Creating such a role would need more rights than the tests ask for.
  const refusal = Object.assign(new Error('permission denied to create database'), { code: '42501' });
  vi.spyOn(Client.prototype, 'query').mockRejectedValue(refusal);

  await expect(prepareDatabase(resolveDatabaseUrl('onshop_missing'))).rejects.toThrow(
    /run ALTER ROLE ".+" CREATEDB/,
  );
});
