import { auditBooks } from '@mall/server/features/after-sales/audit/audit-books';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createUser } from '../fixtures/users.ts';
import { prepareDatabase } from '../startup/prepare-database.ts';
import { startTestServer } from '../testing/test-server.ts';
import { seedDemoMall } from './seed-demo-mall.ts';
import { markSeedStarted, readSeedState } from './seed-state.ts';

async function startEmptyMall() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

async function restartMall(server) {
  await prepareDatabase(server.context.settings.DATABASE_URL);
  return server.startReplica();
}

function listUsers({ db }) {
  return db.selectFrom('users').select('id').orderBy('id').execute();
}

describe('a seeded mall', async () => {
  const server = await startTestServer();
  afterAll(server.close);
  await seedDemoMall(server.context);

  test('passes the books audit', async () => {
    expect(await auditBooks(server.context)).toEqual([]);
  });

  test('is not seeded again at a second start', async () => {
    const seededUsers = await listUsers(server);

    const restarted = await restartMall(server);

    expect(await seedDemoMall(restarted.context)).toBe(true);
    expect(seededUsers).not.toEqual([]);
    expect(await listUsers(restarted)).toEqual(seededUsers);
  });
});

test('an interrupted seed is discarded at the next start', async () => {
  const server = await startEmptyMall();
  await markSeedStarted(server.context.pool);
  await createUser(server.context);

  const restarted = await restartMall(server);

  expect(await listUsers(restarted)).toEqual([]);
  expect(await readSeedState(restarted.context.pool)).toBeUndefined();
});

test('a database with other data gets no demo accounts', async () => {
  const server = await startEmptyMall();
  const member = await createUser(server.context);

  const restarted = await restartMall(server);

  expect(await seedDemoMall(restarted.context)).toBe(false);
  expect(await listUsers(restarted)).toEqual([{ id: member.id }]);
});
