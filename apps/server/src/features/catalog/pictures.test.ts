import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mall/core/time/durations';
import { createBanner } from '@mall/dev-server/fixtures/banners';
import { createCategory, createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { storePicture } from './pictures.ts';
import { purgeUnusedPicturesJob } from './purge-pictures.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;

const original = await sharp({ create: { width: 600, height: 300, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

describe('serving', async () => {
  const picturePath = await storePicture(context, original);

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
});

describe('the purge', () => {
  async function isStored(picturePath: string) {
    return (await server.request('GET', picturePath)).statusCode === 200;
  }

  /** Runs the job now, and again `dayCount` days later. */
  async function purgeOverDays(dayCount: number) {
    await purgeUnusedPicturesJob.run(context);
    server.clock.advance(dayCount * DAY_MS);
    await purgeUnusedPicturesJob.run(context);
  }

  function setProductPictures(productId: string, images: string[]) {
    return db.updateTable('products').set({ images }).where('id', '=', productId).execute();
  }

  /** Each makes its column the only one that holds `image`. */
  const referencesByColumn = {
    'banners.image': async (image: string) =>
      createBanner(context, { image, linkKind: 'category', linkId: (await createCategory(context)).id }),
    'categories.image': (image: string) => createCategory(context, { image }),
    'order_lines.image': async (image: string) => {
      const { id: productId } = await createProduct(context, { images: [image] });
      await createOrder(context, await createUser(context), [{ productId }]);
      await setProductPictures(productId, []);
    },
    'products.images': (image: string) =>
      createProduct(context, { status: 'draft', images: [`/api/pictures/${randomUUID()}`, image] }),
  };

  test('knows every picture column of the schema', async () => {
    const { rows } = await sql<{ name: string }>`
      select table_name || '.' || column_name as name from information_schema.columns
      where table_schema = 'public' and column_name ~ 'image|picture' order by name`.execute(db);
    expect(rows.map(({ name }) => name)).toEqual(Object.keys(referencesByColumn));
  });

  test.each(Object.entries(referencesByColumn))(
    'keeps a picture that only %s holds',
    async (_, addReference) => {
      const picturePath = await storePicture(context, original);
      await addReference(picturePath);
      await purgeOverDays(31);
      expect(await isStored(picturePath)).toBe(true);
    },
  );

  test('deletes an upload that was never used', async () => {
    const picturePath = await storePicture(context, original);
    await purgeOverDays(31);
    expect(await isStored(picturePath)).toBe(false);
  });

  test('deletes a replaced picture 30 days after its last use', async () => {
    const picturePath = await storePicture(context, original);
    const { id: productId } = await createProduct(context, { images: [picturePath] });
    await purgeOverDays(100);
    await setProductPictures(productId, []);
    await purgeOverDays(29);
    expect(await isStored(picturePath)).toBe(true);
    await purgeOverDays(2);
    expect(await isStored(picturePath)).toBe(false);
  });
});
