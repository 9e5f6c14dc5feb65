import { randomUUID } from 'node:crypto';
import { createCategory, createSeller } from '@mall/dev-server/fixtures/catalog';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { storePicture } from './pictures.ts';

const server = await startTestServer();
afterAll(server.close);

const original = sharp({ create: { width: 600, height: 300, channels: 3, background: 'red' } });
const picturePath = await storePicture(server.context, await original.png().toBuffer());

test.for([
  { size: '200', width: 200 },
  { size: '800', width: 600 },
  { size: '1600', width: 600 },
])('size $size of a 600-pixel picture is $width pixels wide', async ({ size, width }) => {
  const response = await server.request('GET', picturePath, { query: { size } });
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({
    format: 'webp',
    width,
    height: width / 2,
  });
});

test('a picture may be cached for ever', async () => {
  const response = await server.request('GET', picturePath);
  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('the response for an unknown picture is not cached', async () => {
  const response = await server.request('GET', `/api/pictures/${randomUUID()}`);
  expect(response).toMatchObject({ statusCode: 404, headers: { 'cache-control': 'no-store' } });
});

test('a size that is not stored is refused', async () => {
  const response = await server.request('GET', picturePath, { query: { size: '300' } });
  expect(response.json().code).toBe('invalidInput');
});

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
