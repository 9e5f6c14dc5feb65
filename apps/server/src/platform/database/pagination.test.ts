import { createCategory } from '@mall/dev-server/fixtures/catalog';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { fetchPage } from './pagination.ts';

const server = await startTestServer();
afterAll(server.close);

// B and C tie on the first column of the sort key, at the boundary between two pages.
for (const [name, position] of Object.entries({ A: 1, B: 2, C: 2, D: 3 })) {
  await createCategory(server.context, { name, position });
}

function fetchCategoryPage(direction: 'asc' | 'desc', cursor?: string) {
  const query = server.db.selectFrom('categories').select(['position', 'name']);
  const sortKey = { position: z.int(), 'categories.name': z.string() };
  return fetchPage(query, sortKey, direction, { cursor, limit: 2 });
}

test.each([
  ['asc', ['A', 'B', 'C', 'D']],
  ['desc', ['D', 'C', 'B', 'A']],
] as const)('pages in %s order list each row once', async (direction, expectedNames) => {
  const firstPage = await fetchCategoryPage(direction);
  const lastPage = await fetchCategoryPage(direction, firstPage.nextCursor);
  expect([...firstPage.items, ...lastPage.items].map(({ name }) => name)).toEqual(expectedNames);
  expect(lastPage.nextCursor).toBeNull();
});

test('a cursor that does not match the sort key is refused', async () => {
  const cursor = Buffer.from(JSON.stringify(['B', 2])).toString('base64url');
  await expect(fetchCategoryPage('asc', cursor)).rejects.toMatchObject({ code: 'invalidInput' });
});
