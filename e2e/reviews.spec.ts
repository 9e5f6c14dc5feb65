import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createJpeg, createPhoto } from '@mall/dev-server/fixtures/photos';
import { createDeliveredLine, writeReview } from '@mall/dev-server/fixtures/reviews';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, setPermissions, signIn, test } from './support/index.ts';
import { pickPhotos } from './support/photos.ts';

const REVIEW_TEXT = '가볍고 흡입력이 좋아서 매일 써요.';

async function signInWithDeliveredLine(page: Page, { context }: TestServer) {
  const member = await createUser(context);
  const product = await createProduct(context);
  await signIn(page, member);
  return { product, line: await createDeliveredLine(context, member, product.id) };
}

async function fillReview(page: Page) {
  await page.getByRole('radio', { name: '4 out of 5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
}

test('acceptance 11: a review with 2 photos of a delivered order shows on the product', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { product, line } = await signInWithDeliveredLine(page, server);
  await page.goto(`/orders/${line.orderId}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await fillReview(page);
  await pickPhotos(page, [await createJpeg('red'), await createJpeg('blue')]);
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();

  const guestPage = await openSecondBrowser();
  await guestPage.goto(`/products/${product.id}`);
  const review = guestPage.getByRole('article').filter({ hasText: REVIEW_TEXT });
  await expect(review).toContainText('김*샵');
  await expect(review.getByRole('button', { name: 'View photo' })).toHaveCount(2);

  await review.getByRole('button', { name: 'View photo 2' }).click();
  const openPhoto = guestPage.getByRole('dialog').getByRole('img', { name: 'Photo 2' });
  await expect(openPhoto).toBeInViewport({ ratio: 0.9 });
  await expect(openPhoto).toHaveJSProperty('naturalWidth', 120);
  await expectAccessible(guestPage);
});

test('the photo viewer zooms in on the open photo and back out to it', async ({ page, server }) => {
  const { context } = server;
  const member = await createUser(context);
  const product = await createProduct(context);
  const photoIds = [await createPhoto(context, member), await createPhoto(context, member)];
  await writeReview(context, member, product.id, { photoIds });
  await page.goto(`/products/${product.id}/reviews`);
  await page.getByRole('article').getByRole('button', { name: 'View photo 2' }).click();
  const openPhoto = page.getByRole('dialog').getByRole('img', { name: 'Photo 2' });

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(openPhoto).toHaveCSS('width', `${2.5 * page.viewportSize().width}px`);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(openPhoto).toBeInViewport({ ratio: 0.9 });
});

test('a refused photo is explained, and the draft survives it and a restart', async ({ page, server }) => {
  const { line } = await signInWithDeliveredLine(page, server);
  await page.goto(`/reviews/write/${line.id}`);
  await fillReview(page);
  await pickPhotos(page, [await createJpeg()]);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();

  await pickPhotos(page, [Buffer.from('plain text')]);
  await expect(page.getByText("That file can't be read as a photo.")).toBeVisible();

  // The app shrinks every photo and sends only its own ids, so the next two uploads get substituted replies.
  const refusal = { code: 'photoTooLarge', message: 'The file exceeds 5242880 bytes' };
  await page.route('**/api/photos', (route) => route.fulfill({ status: 413, json: refusal }));
  await pickPhotos(page, [await createJpeg('red')]);
  await expect(page.getByText('A photo can be up to 5 MB.')).toBeVisible();

  const foreignPhotoId = await createPhoto(server.context, await createUser(server.context));
  await page.route('**/api/photos', (route) => route.fulfill({ json: { id: foreignPhotoId } }));
  await pickPhotos(page, [await createJpeg('blue')]);
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByText("A photo can't be used.")).toBeVisible();
  await page.getByRole('button', { name: 'Remove photo 2' }).click();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(REVIEW_TEXT);
  await expect(page.getByRole('radio', { name: '4 out of 5 stars' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 120);
});

test('an upload is retried three times, then shows "Not sent" and can be resent', async ({
  page,
  server,
}) => {
  const { line } = await signInWithDeliveredLine(page, server);
  let attemptCount = 0;
  await page.route('**/api/photos', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await page.clock.install();
  await page.goto(`/reviews/write/${line.id}`);
  await pickPhotos(page, [await createJpeg()]);

  // Each pass skips one backoff delay.
  await expect(async () => {
    await page.clock.fastForward(4000);
    expect(await page.getByText('Not sent', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(attemptCount).toBe(4);
  await expect(page.getByRole('button', { name: 'Post review' })).toBeDisabled();

  await page.unroute('**/api/photos');
  await page.getByText('Resend', { exact: true }).click();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
});

test('with photo access denied, a review is edited without the picker, then deleted', async ({
  page,
  server,
}) => {
  const member = await createUser(server.context);
  await writeReview(server.context, member, (await createProduct(server.context)).id);
  await signIn(page, member);
  await setPermissions(page, { camera: 'denied', photoLibrary: 'denied' });
  await page.goto('/reviews');
  await page.getByRole('tab', { name: 'Written' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(page.getByText('Camera and photo access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add photo' })).toBeHidden();
  await fillReview(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('article')).toContainText(REVIEW_TEXT);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByLabel('Delete this review?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText("You haven't written a review yet")).toBeVisible();
});
