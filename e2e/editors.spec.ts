import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createJpeg } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, getButton, saveForm, signIn, test } from './support/index.ts';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function openAsMerchandiser(page, server, path) {
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));
  await page.goto(path);
}

function loadProduct({ db }) {
  return db.selectFrom('products').selectAll().executeTakeFirstOrThrow();
}

test('two people edit one product: the second is told and loses nothing', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { id } = await createProduct(server.context);
  const secondPage = await openSecondBrowser({ viewport: DESKTOP_VIEWPORT });
  await openAsMerchandiser(page, server, `/staff/products/${id}`);
  await openAsMerchandiser(secondPage, server, `/staff/products/${id}`);
  await secondPage.getByRole('textbox', { name: 'Title' }).fill('초경량 무선청소기');

  await page.getByRole('textbox', { name: 'Sale price' }).fill('39,000');
  await saveForm(page);
  await getButton(secondPage, 'Save').click();

  await expect(secondPage.getByText('Someone else changed this first')).toBeVisible();
  await expect(secondPage.getByRole('group', { name: 'What they changed' })).toContainText('39,000 won');
  await expectAccessible(secondPage);
  await saveForm(secondPage);
  expect(await loadProduct(server)).toMatchObject({ title: '초경량 무선청소기', salePrice: 39_000 });
});

test('on a phone, a draft gets pictures and stock and is previewed', async ({ page, server }) => {
  const { id } = await createProduct(server.context, { status: 'draft', stock: 0 });
  await openAsMerchandiser(page, server, `/staff/products/${id}`);

  await getButton(page, 'Add picture').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const file = { name: 'picture.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await (await fileChooser).setFiles([file, file]);
  const secondSource = await page.locator('img[alt="Picture 2"]').getAttribute('src');
  await getButton(page, 'Move Picture 2 left').click();

  await getButton(page, 'Adjust stock').click();
  await page.getByRole('textbox', { name: 'Change in units' }).fill('25');
  await page.getByRole('textbox', { name: 'Reason' }).fill('First delivery');
  await getButton(page.getByRole('dialog'), 'Adjust stock').click();
  await expect(page.getByRole('group', { name: 'Stock' })).toContainText('25');

  await saveForm(page);
  expect(secondSource).toContain((await loadProduct(server)).images[0]);
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: '무선청소기', level: 2 })).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test("the console opens on the dashboard with today's sales", async ({ page, server }) => {
    const { id: productId } = await createProduct(server.context);
    await createOrder(server.context, await createUser(server.context), [{ productId }]);
    await openAsMerchandiser(page, server, '/staff');

    await expect(page.getByRole('group', { name: 'Sales today' })).toContainText('50,000 won');
    await expectAccessible(page);
  });

  test("each new inquiry raises the menu's badge", async ({ page, server }) => {
    const member = await createUser(server.context);
    await openAsMerchandiser(page, server, '/staff');
    const menuItem = page.getByRole('navigation').getByRole('button', { name: 'Inquiries' });

    for (const expectedCount of ['1', '2']) {
      const body = { title: '배송 문의', body: '언제 도착하는지 궁금해요.', photoIds: [] };
      await server.request('POST', '/api/inquiries', { as: member, body });
      await expect(menuItem).toContainText(expectedCount);
    }
  });

  test("the browser's Back steps through the sections and asks before it discards a draft", async ({
    page,
    server,
  }) => {
    await openAsMerchandiser(page, server, '/staff');
    await getButton(page, 'Coupons').click();
    await getButton(page, 'Sellers').click();
    await getButton(page, 'New seller').click();
    await page.getByRole('textbox', { name: 'Business name' }).fill('미르전자');

    await page.goBack();
    await getButton(page, 'Leave').click();
    await expect(page.getByRole('heading', { name: 'Coupons' })).toBeVisible();
    await expect(page).toHaveURL('/staff/coupons');

    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });
});
