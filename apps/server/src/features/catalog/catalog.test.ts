import { createCategory, createSeller } from '@mall/dev-server/fixtures/catalog';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

test('categories are listed by position', async () => {
  await createCategory(server.context, { name: '가전', position: 2 });
  await createCategory(server.context, { name: '식품', position: 1 });
  const response = await server.request('GET', '/api/categories');
  expect(response.json()).toMatchObject([{ name: '식품' }, { name: '가전' }]);
});

test("a guest can read a seller's business details", async () => {
  const { id } = await createSeller(server.context, { businessNumber: '000-11-22222' });
  const response = await server.request('GET', `/api/sellers/${id}`);
  expect(response.json().businessNumber).toBe('000-11-22222');
});
