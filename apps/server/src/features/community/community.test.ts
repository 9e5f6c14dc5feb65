import { writeComment, writePost } from '@mall/dev-server/fixtures/community';
import { createPhoto } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;

let author;
let reader;
let post;
beforeEach(async () => {
  author = await createUser(context);
  reader = await createUser(context);
  post = await writePost(context, author, '첫 글이에요');
});

async function getJson(url, caller) {
  return (await server.request('GET', url, { as: caller })).json();
}

async function listIds(url, caller) {
  return (await getJson(url, caller)).items.map((item) => item.id);
}

test('a repeated idempotency key creates one post', async () => {
  const options = {
    as: reader,
    body: { text: '안녕하세요', photoIds: [] },
    idempotencyKey: crypto.randomUUID(),
  };
  await Promise.all([1, 2, 3].map(() => server.request('POST', '/api/posts', options)));

  expect(await listIds('/api/posts?filter=mine', reader)).toHaveLength(1);
});

test('the eleventh post in ten minutes is rate limited', async () => {
  const options = { as: reader, body: { text: '안녕하세요', photoIds: [] } };
  await Promise.all(Array.from({ length: 10 }, () => server.request('POST', '/api/posts', options)));

  expect((await server.request('POST', '/api/posts', options)).json().code).toBe('rateLimited');
});

test('repeated likes and unlikes count once', async () => {
  const sendThreeRequests = (method) =>
    Promise.all([1, 2, 3].map(() => server.request(method, `/api/posts/${post.id}/like`, { as: reader })));

  await sendThreeRequests('PUT');
  expect(await getJson(`/api/posts/${post.id}`, reader)).toMatchObject({ likeCount: 1, isLiked: true });
  await sendThreeRequests('DELETE');
  expect(await getJson(`/api/posts/${post.id}`, reader)).toMatchObject({ likeCount: 0, isLiked: false });
});

test("a comment notifies the post's author", async () => {
  await writeComment(context, reader, post.id, '반가워요');

  expect((await getJson('/api/notifications', author)).items).toMatchObject([{ message: 'postCommented' }]);
});

test("a blocked member's comment neither shows nor notifies", async () => {
  await server.request('PUT', `/api/blocked-members/${reader.id}`, { as: author });
  await writeComment(context, reader, post.id, '반가워요');

  expect(await listIds(`/api/posts/${post.id}/comments`, author)).toEqual([]);
  expect(await listIds('/api/notifications', author)).toEqual([]);
});

test("a blocked member's posts leave the blocker's feed until they are unblocked", async () => {
  await server.request('PUT', `/api/blocked-members/${author.id}`, { as: reader });
  expect(await listIds('/api/posts?limit=100', reader)).not.toContain(post.id);
  expect(await listIds('/api/posts?limit=100')).toContain(post.id);

  await server.request('DELETE', `/api/blocked-members/${author.id}`, { as: reader });
  expect(await listIds('/api/posts?limit=100', reader)).toContain(post.id);
});

test('only its author deletes a post or a comment', async () => {
  const comment = await writeComment(context, author, post.id, '댓글');

  expect((await server.request('DELETE', `/api/posts/${post.id}`, { as: reader })).statusCode).toBe(404);
  expect((await server.request('DELETE', `/api/comments/${comment.id}`, { as: reader })).statusCode).toBe(
    404,
  );
});

test('deleting a comment twice lowers the count once', async () => {
  await writeComment(context, reader, post.id, '남는 댓글');
  const comment = await writeComment(context, reader, post.id, '지울 댓글');
  await Promise.all(
    [1, 2].map(() => server.request('DELETE', `/api/comments/${comment.id}`, { as: reader })),
  );

  expect((await getJson(`/api/posts/${post.id}`)).commentCount).toBe(1);
});

test("a deleted post's photo stops being public", async () => {
  const photoId = await createPhoto(context, author);
  const { id } = await writePost(context, author, '사진 글', [photoId]);
  await server.request('DELETE', `/api/posts/${id}`, { as: author });

  expect((await server.request('GET', `/api/photos/${photoId}`)).statusCode).toBe(404);
});
