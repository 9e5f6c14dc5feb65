import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createBanner } from '@mall/dev-server/fixtures/banners';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { closeApplications, createEvent } from '@mall/dev-server/fixtures/events';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

test('a banner opens an event, which says why the member cannot apply', async ({ page, server }) => {
  const event = await createEvent(server.context, { levelRequired: 'gold' });
  await createBanner(server.context, { title: 'Gold week', linkKind: 'event', linkId: event.id });
  await signIn(page, await createUser(server.context));
  await page.goto('/');
  await page.getByRole('link', { name: 'Gold week' }).click();
  await expect(page.getByText('This event is for Gold and above. Your level is Welcome.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await expectAccessible(page);
});

test('staff create an experience group and pick an applicant, who gets a free order', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const product = await createProduct(server.context);
  const staffPage = await openSecondBrowser({ viewport: { width: 1280, height: 900 } });
  await signIn(staffPage, await createUser(server.context, { role: 'merchandiser' }));
  await staffPage.goto('/staff/events/new');
  await staffPage.getByRole('button', { name: /^Type/ }).click();
  await staffPage.getByRole('radio', { name: 'Experience group' }).click();
  await staffPage.getByRole('textbox', { name: 'Title', exact: true }).fill('Try our vacuum');
  await staffPage.getByRole('textbox', { name: 'Description' }).fill('Review it within two weeks.');
  await staffPage.getByRole('button', { name: /^Product\b/ }).click();
  await staffPage.getByText(product.title).click();
  await staffPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(staffPage.getByText('0 applied')).toBeVisible();

  const member = await createUser(server.context);
  await createAddress(server.context, member);
  await signIn(page, member);
  await page.goto('/events');
  await page.getByText('Try our vacuum').click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Submit entry' }).click();
  await expect(page.getByRole('button', { name: 'Applied' })).toBeDisabled();

  await closeApplications(
    server.context,
    await server.db.selectFrom('events').select('id').executeTakeFirstOrThrow(),
  );
  await staffPage.getByRole('button', { name: 'Applicants' }).click();
  await staffPage.getByRole('checkbox', { name: member.name }).click();
  await staffPage.keyboard.press('Escape');
  await staffPage.getByRole('button', { name: 'Announce picks' }).click();
  await staffPage.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(staffPage.getByText('Results out')).toBeVisible();

  await server.runQueuedJobs();
  await expect(page.getByText('Congratulations, you won!')).toBeVisible();
  await page.getByRole('button', { name: 'View order' }).click();
  await expect(page.getByText('0 won', { exact: true }).first()).toBeVisible();
});
