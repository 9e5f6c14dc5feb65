import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { verifyPhone } from '@mall/dev-server/fixtures/accounts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const consultant = await createUser(server.context, { role: 'consultant' });

beforeEach(async () => {
  await server.db.updateTable('users').set({ role: 'member' }).where('role', '=', 'merchandiser').execute();
});

async function searchMembers(query) {
  return (await server.request('GET', '/api/staff/members', { as: consultant, query })).json();
}

function changeRole(staff, member, role) {
  return server.request('PUT', `/api/staff/members/${member.id}/role`, { as: staff, body: { role } });
}

describe('member lookup', async () => {
  const member = await createUser(server.context, {
    name: '최은지',
    email: 'eunji@example.com',
    phone: '01024681357',
    createdAt: new Date('2026-12-25T00:00:00+09:00'),
  });

  test.each([
    '최은지',
    '최은',
    'Eunji@Example.com',
    'eun',
    '010-2468-1357',
    '+82 10 2468 1357',
    '010-2468',
    '2468-1357',
    '1357',
  ])('%j finds the member', async (search) => {
    expect((await searchMembers({ search })).items).toMatchObject([{ id: member.id }]);
  });

  test.each(['%', '_', '\\'])('%j is plain text', async (search) => {
    expect((await searchMembers({ search })).items).toEqual([]);
  });

  test('the joining day is a KST day', async () => {
    expect((await searchMembers({ joinedOn: '2026-12-25' })).items).toMatchObject([{ id: member.id }]);
    expect((await searchMembers({ joinedOn: '2026-12-24' })).items).toEqual([]);
  });

  test('pages list each member once when names and emails both match', async () => {
    await createUser(server.context, { name: 'Sam Park', email: 'sam@example.com' });
    await createUser(server.context, { name: 'Samuel Lee' });
    await createUser(server.context, { name: '박삼순', email: 'samsoon@example.com' });
    const firstPage = await searchMembers({ search: 'sam', limit: 2 });
    const secondPage = await searchMembers({ search: 'sam', cursor: firstPage.nextCursor });
    const names = [...firstPage.items, ...secondPage.items].map(({ name }) => name);
    expect(names).toEqual(['Sam Park', '박삼순', 'Samuel Lee']);
  });

  test("a look at a member's details is logged", async () => {
    await server.request('GET', `/api/staff/members/${member.id}`, { as: consultant });
    const entries = await server.db
      .selectFrom('staffLogEntries')
      .selectAll()
      .where('targetId', '=', member.id)
      .execute();
    expect(entries).toMatchObject([{ action: 'getMember', staffId: consultant.id, statusCode: 200 }]);
  });
});

test('a released number can be taken by its new holder', async () => {
  const previousHolder = await createUser(server.context);
  const newHolder = await createUser(server.context);
  await server.request('POST', `/api/staff/members/${previousHolder.id}/release-phone`, {
    as: consultant,
    body: { reason: 'The carrier reassigned the number' },
  });
  const body = { verificationId: await verifyPhone(server, previousHolder.phone) };
  expect((await server.request('PUT', '/api/account/phone', { as: newHolder, body })).statusCode).toBe(204);
});

describe('roles', () => {
  test('a grant and a removal apply to an existing session at once', async () => {
    const merchandiser = await createUser(server.context, { role: 'merchandiser' });
    const member = await createUser(server.context);
    const getLookupStatus = async () =>
      (await server.request('GET', '/api/staff/members', { as: member })).statusCode;

    expect(await getLookupStatus()).toBe(403);
    await changeRole(merchandiser, member, 'consultant');
    expect(await getLookupStatus()).toBe(200);
    await changeRole(merchandiser, member, 'member');
    expect(await getLookupStatus()).toBe(403);
  });

  test('a consultant cannot change roles', async () => {
    expect((await changeRole(consultant, consultant, 'merchandiser')).statusCode).toBe(403);
  });

  test('the last merchandiser cannot be removed', async () => {
    const merchandiser = await createUser(server.context, { role: 'merchandiser' });
    expect((await changeRole(merchandiser, merchandiser, 'consultant')).json()).toMatchObject({
      code: 'lastMerchandiser',
    });
  });

  test('of two merchandisers who step down at the same time, one remains', async () => {
    const merchandisers = [
      await createUser(server.context, { role: 'merchandiser' }),
      await createUser(server.context, { role: 'merchandiser' }),
    ];
    const responses = await Promise.all(merchandisers.map((staff) => changeRole(staff, staff, 'member')));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409]);
  });
});

describe('npm run staff', () => {
  function runStaffCommand(email) {
    const scriptPath = path.join(import.meta.dirname, '../../create-staff.ts');
    return promisify(execFile)(process.execPath, [scriptPath, '--email', email, '--name', '박민준'], {
      env: { ...process.env, DATABASE_URL: server.context.settings.DATABASE_URL },
    });
  }

  test('it creates a merchandiser who can sign in with the printed password', async () => {
    const { stdout } = await runStaffCommand('Owner@Example.com');
    const body = { email: 'owner@example.com', password: /Password: (\S+)/.exec(stdout)[1] };
    expect((await server.request('POST', '/api/session', { body })).json().user.role).toBe('merchandiser');
  });

  test('it refuses once a merchandiser exists', async () => {
    await createUser(server.context, { role: 'merchandiser' });
    await expect(runStaffCommand('second@example.com')).rejects.toThrow('A merchandiser already exists');
  });
});
