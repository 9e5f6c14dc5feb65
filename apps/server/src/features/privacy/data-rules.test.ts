import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createUserWithPassword } from '@mall/dev-server/fixtures/accounts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { writeComment, writePost } from '@mall/dev-server/fixtures/community';
import { createJpeg } from '@mall/dev-server/fixtures/photos';
import { createDataInEveryFeature, requestDeletion } from '@mall/dev-server/fixtures/privacy';
import { writeReview } from '@mall/dev-server/fixtures/reviews';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { auditBooks } from '../after-sales/audit/audit-books.ts';
import { storePicture } from '../catalog/pictures.ts';
import { getRecordingDirectory } from '../live/recordings.ts';
import { anonymizeMembersJob } from './anonymize-members.ts';
import { columnRules, fileRules } from './data-rules.ts';
import { purgeRetainedRecordsJob } from './purge-retained-records.ts';

const server = await startTestServer();
const { context, db } = server;
afterAll(server.close);

// The users row is blanked rather than deleted, and has a test of its own.
const erasedTables = Object.keys(columnRules.erased).filter((table) => table !== 'users');
const complaintTables = Object.keys(columnRules.retainedWithComplaint);
const orderTables = Object.keys(columnRules.retainedWithOrder);
const personalTables = [...erasedTables, ...complaintTables, ...orderTables];

async function queryValues(statement) {
  const { rows } = await context.pool.query(statement);
  return rows.map((row) => row.value);
}

function listRows(table) {
  return queryValues(`select stored_row::text as value from ${table} as stored_row`);
}

const otherMember = await createUser(context);
const product = await createProduct(context, { salePrice: 20_000 });
const post = await writePost(context, otherMember, '다른 회원의 글');
await writeComment(context, otherMember, post.id, '다른 회원의 댓글');
await writeReview(context, otherMember, product.id, { rating: 5 });
await server.runQueuedJobs();
const otherMembersRows = (await Promise.all(personalTables.map(listRows))).flat();

const member = await createUserWithPassword(context, {
  name: '남궁삭제',
  biometricEnabled: true,
  level: 'gold',
});
await createDataInEveryFeature(server, member, {
  productId: product.id,
  postId: post.id,
  otherUserId: otherMember.id,
});
const otherUserIds = (await queryValues('select id as value from users')).filter((id) => id !== member.id);

/** A row that names no user, such as an order line, is the member's if it did not exist before them. */
function isMembersRow(row) {
  if (row.includes(member.id)) return true;
  return !otherMembersRows.includes(row) && !otherUserIds.some((id) => row.includes(id));
}

async function filterTables(tables, matchesRow) {
  const rowsByTable = await Promise.all(tables.map(listRows));
  return tables.filter((_, index) => rowsByTable[index].some(matchesRow));
}

/** Searches every table, the job queue's included, for the member's name, email and number. */
async function listTablesWithDetails() {
  const tables = await queryValues(`
    select schemaname || '.' || tablename as value from pg_tables where schemaname in ('public', 'pgboss') order by 1`);
  return filterTables(tables, (row) =>
    [member.name, member.email, member.phone].some((detail) => row.includes(detail)),
  );
}

function listPhotoDirectories() {
  return readdir(path.join(context.settings.MEDIA_DIRECTORY, 'users', member.id));
}

async function runPrivacyJobs(instant) {
  server.clock.set(instant);
  await anonymizeMembersJob.run(context);
  await purgeRetainedRecordsJob.run(context);
}

test('every column has exactly one rule', async () => {
  const columns = await queryValues(`
    select table_name || '.' || column_name as value
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and table_name not like 'kysely_migration%'`);
  const classifiedColumns = Object.values(columnRules)
    .flatMap((tables) => Object.entries(tables))
    .flatMap(([table, names]) =>
      names
        .trim()
        .split(/\s+/)
        .map((name) => `${table}.${name}`),
    );
  expect(classifiedColumns.toSorted()).toEqual(columns.toSorted());
});

test('every directory of the media store has a rule', async () => {
  await storePicture(context, await createJpeg());
  await context.media.write(`${getRecordingDirectory('stream')}/index.m3u8`, Buffer.from(''));
  expect((await readdir(context.settings.MEDIA_DIRECTORY)).toSorted()).toEqual(
    Object.keys(fileRules).toSorted(),
  );
});

describe('before the request', () => {
  test('the member has a row in every personal table', async () => {
    expect(await filterTables(personalTables, isMembersRow)).toEqual(personalTables);
  });

  test('a job payload holds their details', async () => {
    expect(await listTablesWithDetails()).toContain('pgboss.job');
  });
});

describe('30 days after the request', () => {
  beforeAll(async () => {
    await requestDeletion(server, member);
    await runPrivacyJobs('2027-02-10T14:00:00+09:00');
  });

  test('the profile is blank, although orders are still open', async () => {
    const user = await db.selectFrom('users').selectAll().where('id', '=', member.id).executeTakeFirst();
    expect(user).toMatchObject({
      name: '탈퇴 회원',
      email: null,
      phone: null,
      passwordHash: null,
      level: 'welcome',
      biometricEnabled: false,
    });
  });

  test('only complaints and orders remain', async () => {
    expect(await filterTables(personalTables, isMembersRow)).toEqual([...complaintTables, ...orderTables]);
  });

  test('their details are in retained tables only', async () => {
    const retainedTables = [...complaintTables, ...orderTables].map((table) => `public.${table}`);
    expect(retainedTables).toEqual(expect.arrayContaining(await listTablesWithDetails()));
  });

  test('only the photos of the chat and the inquiry remain, as private files', async () => {
    const photos = await db.selectFrom('photos').select(['id', 'isPublic']).orderBy('id').execute();
    expect(photos).toMatchObject([{ isPublic: false }, { isPublic: false }]);
    expect(await listPhotoDirectories()).toEqual(photos.map((photo) => photo.id));
  });

  test('the public inquiry is private', async () => {
    expect(await db.selectFrom('inquiries').select('isPrivate').execute()).toEqual([{ isPrivate: true }]);
  });

  test('ratings and counters count the other member alone', async () => {
    expect(await db.selectFrom('productRatings').selectAll().execute()).toMatchObject([
      { reviewCount: 1, ratingSum: 5, ratingCounts: [0, 0, 0, 0, 1] },
    ]);
    expect(await db.selectFrom('posts').selectAll().execute()).toMatchObject([
      { likeCount: 0, commentCount: 1 },
    ]);
  });

  test('the books balance', async () => {
    expect(await auditBooks(context)).toEqual([]);
  });
});

describe('complaints', () => {
  test('remain until 3 years have passed', async () => {
    await runPrivacyJobs('2030-01-11T13:00:00+09:00');
    expect(await filterTables(complaintTables, isMembersRow)).toEqual(complaintTables);
  });

  test('are then purged with their files', async () => {
    await runPrivacyJobs('2030-02-11T14:00:00+09:00');
    expect(await filterTables(complaintTables, isMembersRow)).toEqual([]);
    expect(await listPhotoDirectories()).toEqual([]);
  });
});

test('orders remain until 5 years have passed', async () => {
  await runPrivacyJobs('2032-01-11T13:00:00+09:00');
  expect(await filterTables(orderTables, isMembersRow)).toEqual(orderTables);
});

describe('after 5 years', () => {
  beforeAll(() => runPrivacyJobs('2032-01-12T14:00:00+09:00'));

  test('nothing of the member remains', async () => {
    expect(await filterTables(personalTables, isMembersRow)).toEqual([]);
    expect(await listTablesWithDetails()).toEqual([]);
  });

  test("the other member's rows are unchanged", async () => {
    const rows = (await Promise.all(personalTables.map(listRows))).flat();
    expect(rows).toEqual(expect.arrayContaining(otherMembersRows));
  });

  test('the books balance', async () => {
    expect(await auditBooks(context)).toEqual([]);
  });
});
