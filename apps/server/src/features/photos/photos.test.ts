import { writePost } from '@mall/dev-server/fixtures/community';
import { createJpeg, createPhoto } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { attachPhotos } from './attach-photos.ts';
import { purgeUnattachedPhotosJob } from './photo-files.ts';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const member = await createUser(context);
const otherMember = await createUser(context);
const consultant = await createUser(context, { role: 'consultant' });

function uploadFile(content, caller) {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return server.request('POST', '/api/photos', { as: caller, body });
}

async function getReadStatus(photoId, caller) {
  return (await server.request('GET', `/api/photos/${photoId}`, { as: caller })).statusCode;
}

function readStoredFile(photoId, sizePx = 1600) {
  return context.media.read(`users/${member.id}/${photoId}/${sizePx}.webp`);
}

test('a sideways photo with GPS data is stored upright without it', async () => {
  const sidewaysPhoto = await sharp(await createJpeg())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const gpsDirectoryTag = Buffer.from([0x25, 0x88]);
  expect((await sharp(sidewaysPhoto).metadata()).exif.includes(gpsDirectoryTag)).toBe(true);

  const { id } = (await uploadFile(sidewaysPhoto, member)).json();

  const stored = await sharp(await readStoredFile(id)).metadata();
  expect(stored).toMatchObject({ width: 80, height: 120 });
  expect(stored.exif).toBeUndefined();
});

test('a large photo is stored at 1,600 px with a thumbnail', async () => {
  const largePhoto = await sharp(await createJpeg())
    .resize(2400)
    .toBuffer();
  const { id } = (await uploadFile(largePhoto, member)).json();

  expect((await sharp(await readStoredFile(id)).metadata()).width).toBe(1600);
  expect((await sharp(await readStoredFile(id, 200)).metadata()).width).toBe(200);
});

test('a text file named .jpg is refused', async () => {
  expect((await uploadFile('plain text', member)).json().code).toBe('invalidImage');
});

test('a 6 MB photo is refused', async () => {
  const paddedPhoto = Buffer.concat([await createJpeg()], 6 * 1024 * 1024);
  expect((await uploadFile(paddedPhoto, member)).json().code).toBe('photoTooLarge');
});

test('a body that is not multipart is refused', async () => {
  const response = await server.request('POST', '/api/photos', { as: member, body: {} });
  expect(response.json().code).toBe('invalidInput');
});

test('a guest cannot upload', async () => {
  expect((await uploadFile(await createJpeg())).statusCode).toBe(401);
});

test("another member's photo id is refused, and the caller's own photo stays usable", async () => {
  const ownId = await createPhoto(context, member);
  const foreignId = await createPhoto(context, otherMember);

  await expect(writePost(context, member, '글', [ownId, foreignId])).rejects.toMatchObject({
    code: 'photoUnavailable',
    details: { photoIds: [foreignId] },
  });

  await writePost(context, member, '글', [ownId]);
  expect(await getReadStatus(ownId)).toBe(200);
  expect(await getReadStatus(foreignId)).toBe(404);
});

test('a private photo is readable by its uploader and staff only', async () => {
  const photoId = await createPhoto(context, member);

  expect(await getReadStatus(photoId, member)).toBe(200);
  expect(await getReadStatus(photoId, consultant)).toBe(200);
  expect(await getReadStatus(photoId, otherMember)).toBe(404);
  expect(await getReadStatus(photoId)).toBe(404);
});

test("a consultant's private photo is readable by the member that it was sent to", async () => {
  const photoId = await createPhoto(context, consultant);
  await runTransaction(context, (tx) =>
    attachPhotos(tx, {
      uploaderId: consultant.id,
      recordId: crypto.randomUUID(),
      photoIds: [photoId],
      isPublic: false,
      readerId: member.id,
    }),
  );

  expect(await getReadStatus(photoId, member)).toBe(200);
  expect(await getReadStatus(photoId, otherMember)).toBe(404);
});

test('the purge removes only unattached photos older than 7 days', async () => {
  const oldId = await createPhoto(context, member);
  const attachedId = await createPhoto(context, member);
  await writePost(context, member, '글', [attachedId]);
  server.clock.set('2027-01-19T14:00:00+09:00');
  const recentId = await createPhoto(context, member);

  await purgeUnattachedPhotosJob.run(context);

  expect(await readStoredFile(oldId)).toBeUndefined();
  expect(await readStoredFile(attachedId)).toBeDefined();
  expect(await readStoredFile(recentId)).toBeDefined();
});
