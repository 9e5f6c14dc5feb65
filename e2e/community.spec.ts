import { writePost } from '@mall/dev-server/fixtures/community';
import { createJpeg } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';
import { pickPhotos } from './support/photos.ts';

test('a member posts with a photo, likes and comments, but not while offline', async ({ page, server }) => {
  await signIn(page, await createUser(server.context));
  await page.goto('/my');
  await page.getByText('Community').click();
  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill('군고구마 요령 나눠요');
  await pickPhotos(page, [await createJpeg()]);
  await page.getByRole('button', { name: 'Publish' }).click();

  const commentField = page.getByRole('textbox', { name: 'Write a comment' });
  await commentField.fill('160도에서 30분이에요');
  await commentField.press('Enter');
  await expect(page.getByRole('article').filter({ hasText: '160도에서 30분이에요' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await page.getByRole('checkbox', { name: '0 likes' }).click();
  await expect(page.getByRole('checkbox', { name: '1 like' })).toBeChecked();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(commentField).not.toBeEditable();
});

test('a post whose reply was lost is published once when it is resent after a restart', async ({
  page,
  server,
}) => {
  const listPosts = () => server.db.selectFrom('posts').select('id').execute();
  await signIn(page, await createUser(server.context));
  await page.goto('/community');
  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill('군고구마 요령 나눠요');
  await page.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect.poll(listPosts).toHaveLength(1);

  await page.reload();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeVisible();
  expect(await listPosts()).toHaveLength(1);
});

test('a merchandiser hides a reported post, and its author sees the reason', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { context } = server;
  const author = await createUser(context);
  await writePost(context, author, '부업으로 월 300 보장');
  await signIn(page, await createUser(context, { role: 'merchandiser' }));
  await page.goto('/community');
  await page.getByRole('button', { name: 'Post menu' }).click();
  await page.getByText('Report', { exact: true }).click();
  await page.getByRole('radio', { name: 'Advertising or spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('We received your report.')).toBeVisible();

  await page.goto('/staff/moderation');
  await page.getByText('부업으로 월 300 보장').click();
  await page.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('광고는 올릴 수 없어요');
  await page.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();

  const authorPage = await openSecondBrowser();
  await signIn(authorPage, author);
  await authorPage.goto('/community');
  await expect(authorPage.getByRole('article')).toContainText('광고는 올릴 수 없어요');
  await expectAccessible(authorPage);
});

test("a blocked member's post leaves the feed and returns after unblocking", async ({ page, server }) => {
  await writePost(server.context, await createUser(server.context), '보고 싶지 않은 글');
  await signIn(page, await createUser(server.context));
  await page.goto('/community');
  await page.getByRole('button', { name: 'Post menu' }).click();
  await page.getByText('Block this member').click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No posts yet')).toBeVisible();

  await page.getByRole('button', { name: 'Blocked members' }).click();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('보고 싶지 않은 글')).toBeVisible();
});
