import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { writeComment, writePost } from '@mall/dev-server/fixtures/community';
import { createPhoto } from '@mall/dev-server/fixtures/photos';
import { writeReview } from '@mall/dev-server/fixtures/reviews';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const merchandiser = await createUser(context, { role: 'merchandiser' });
const reporter = await createUser(context);
const product = await createProduct(context);
const parentPost = await writePost(context, reporter, '댓글이 달릴 글');

let author;
beforeEach(async () => {
  author = await createUser(context);
});

const reviewCase = {
  kind: 'review',
  writeContent: (photoIds = []) => writeReview(context, author, product.id, { photoIds }),
  publicUrl: `/api/products/${product.id}/reviews`,
  authorUrl: '/api/reviews',
};
const postCase = {
  kind: 'post',
  writeContent: (photoIds = []) => writePost(context, author, '광고 글', photoIds),
  publicUrl: '/api/posts',
  authorUrl: '/api/posts?filter=mine',
};
const commentCase = {
  kind: 'comment',
  writeContent: () => writeComment(context, author, parentPost.id, '광고 댓글'),
  publicUrl: `/api/posts/${parentPost.id}/comments`,
  authorUrl: `/api/posts/${parentPost.id}/comments`,
};

async function findItem(url, id, caller) {
  const response = await server.request('GET', url, { as: caller });
  return response.json().items.find((item) => item.id === id);
}

function sendReport(contentId) {
  return server.request('POST', '/api/reports', { as: reporter, body: { contentId, reason: 'advertising' } });
}

function sendDecision(id, decision, { reason = '광고예요', caller = merchandiser } = {}) {
  return server.request('POST', `/api/staff/moderation/${id}/${decision}`, { as: caller, body: { reason } });
}

describe.each([reviewCase, postCase, commentCase])(
  '$kind',
  ({ kind, writeContent, publicUrl, authorUrl }) => {
    test("one member's repeated reports count once in the queue", async () => {
      const { id } = await writeContent();
      await Promise.all([sendReport(id), sendReport(id)]);

      expect(await findItem('/api/staff/moderation', id, merchandiser)).toMatchObject({
        kind,
        openReports: [{ reason: 'advertising', count: 1 }],
      });
    });

    test('once hidden, it leaves the queue and only its author sees it, with the reason', async () => {
      const { id } = await writeContent();
      await sendReport(id);
      await sendDecision(id, 'hide');

      expect(await findItem('/api/staff/moderation', id, merchandiser)).toBeUndefined();
      expect(await findItem(publicUrl, id)).toBeUndefined();
      expect(await findItem(publicUrl, id, reporter)).toBeUndefined();
      expect(await findItem(authorUrl, id, author)).toMatchObject({ hiddenReason: '광고예요' });
    });

    test('once restored, it is public again', async () => {
      const { id } = await writeContent();
      await sendDecision(id, 'hide');
      await sendDecision(id, 'restore');

      expect(await findItem(publicUrl, id)).toBeDefined();
    });
  },
);

test.each([reviewCase, postCase])(
  'the photo of a $kind is private while that is hidden',
  async ({ writeContent }) => {
    const photoId = await createPhoto(context, author);
    const { id } = await writeContent([photoId]);

    await sendDecision(id, 'hide');
    expect((await server.request('GET', `/api/photos/${photoId}`)).statusCode).toBe(404);
    await sendDecision(id, 'restore');
    expect((await server.request('GET', `/api/photos/${photoId}`)).statusCode).toBe(200);
  },
);

test('the author is notified once of each decision, with its reason', async () => {
  const { id } = await postCase.writeContent();
  await Promise.all([sendDecision(id, 'hide'), sendDecision(id, 'hide')]);
  await sendDecision(id, 'restore', { reason: '착오였어요' });

  const response = await server.request('GET', '/api/notifications', { as: author });
  expect(response.json().items).toMatchObject([
    { message: 'postRestored', params: { reason: '착오였어요' } },
    { message: 'postHidden', params: { reason: '광고예요' } },
  ]);
});

test('dismissing its reports removes content from the queue and leaves it public', async () => {
  const { id } = await postCase.writeContent();
  await sendReport(id);
  await sendDecision(id, 'dismiss');

  expect(await findItem('/api/staff/moderation', id, merchandiser)).toBeUndefined();
  expect(await findItem('/api/posts', id)).toBeDefined();
});

test('a consultant cannot moderate', async () => {
  const consultant = await createUser(context, { role: 'consultant' });

  expect((await sendDecision(parentPost.id, 'hide', { caller: consultant })).statusCode).toBe(403);
});
