import { readFile } from 'node:fs/promises';
import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createCategory, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import { createFirstMerchandiser } from '@mall/server/features/accounts/create-first-merchandiser';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, getButton, saveForm, signIn, test } from './support/index.ts';
import { selectTab } from './support/select-tab.ts';

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

async function chooseOption(page: Page, label: string, option: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${label},`) })
    .last()
    .click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

async function uploadCsv(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: '자료.csv', mimeType: 'text/csv', buffer });
  await getButton(page, 'Check the file').click();
}

async function applyImport(page: Page, server: TestServer) {
  await getButton(page, 'Apply').click();
  await expect(page.getByRole('progressbar', { name: 'Applying' })).toBeVisible();
  await server.runQueuedJobs();
  await expect(page.getByText('The whole file was applied.')).toBeVisible();
}

async function importCsv(page: Page, server: TestServer, kind: string, text: string) {
  await page.goto('/staff/imports/new');
  await selectTab(page, kind);
  await uploadCsv(page, Buffer.from(text));
  await applyImport(page, server);
}

test('empty mall: staff open it, and a bank transfer order is paid, shipped and delivered', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  test.slow();
  const staffPage = await openSecondBrowser({ viewport: { width: 1280, height: 800 } });

  await test.step('the first merchandiser signs in', async () => {
    const email = 'owner@example.com';
    const password = await createFirstMerchandiser(server.context, { email, name: '박대표' });
    await staffPage.goto('/staff/sellers/new');
    await fillFields(staffPage, { Email: email, Password: password });
    await getButton(staffPage, 'Sign in').click();
  });

  await test.step('staff create a seller and a category', async () => {
    await fillFields(staffPage, {
      'Business name': '예시상회',
      Representative: '김예시',
      'Business number': '1234567890',
      'Mail-order registration': '2027-서울중구-0001',
      Address: '서울 중구 예시로 1',
      Phone: '02-123-4567',
      Email: 'seller@example.com',
    });
    await saveForm(staffPage);
    await staffPage.goto('/staff/categories/new');
    await fillFields(staffPage, { 'Korean name': '식품', 'English name': 'Food' });
    await saveForm(staffPage);
  });

  await test.step('staff create a product', async () => {
    await staffPage.goto('/staff/products/new');
    await fillFields(staffPage, {
      Title: '햅쌀 10kg',
      'Product code': 'RICE',
      'List price': '70,000',
      'Sale price': '60,000',
      'Opening stock': '10',
    });
    await chooseOption(staffPage, 'Status', 'On sale');
    await chooseOption(staffPage, 'Category', '식품');
    await chooseOption(staffPage, 'Seller', '예시상회');
    await saveForm(staffPage);
  });

  await test.step('staff create a coupon and a broadcast', async () => {
    await staffPage.goto('/staff/coupons/new');
    await fillFields(staffPage, { Name: '오픈 기념', Discount: '5,000' });
    await saveForm(staffPage);
    await staffPage.goto('/staff/schedule');
    await getButton(staffPage, 'Add broadcast').click();
    await getButton(staffPage, /^Start,/).click();
    await fillFields(staffPage, { 'Hour (0–23)': '14', Minute: '0' });
    await getButton(staffPage, 'OK').click();
    await fillFields(staffPage, { Title: '첫 방송' });
    await chooseOption(staffPage, 'Products', '햅쌀 10kg');
    await staffPage.keyboard.press('Escape');
    await saveForm(staffPage);
  });

  const accountNumber = await test.step('a shopper buys with the coupon, by bank transfer', async () => {
    const shopper = await createUser(server.context);
    await createAddress(server.context, shopper);
    await signIn(page, shopper);
    await page.goto('/');
    await page.getByText('햅쌀 10kg').last().click();
    await expect(page).toHaveURL(/\/products\//);
    await page.getByRole('button', { name: 'Buy now' }).click();
    await page.getByRole('radio', { name: /Bank transfer/ }).click();
    await getButton(page, 'Pay 55,000 won').click();
    return page.getByText(/^\d{14}$/).innerText();
  });

  await test.step('staff import the deposit', async () => {
    const statement = `입금 내역 조회\n\n거래일시,가상계좌,입금액\n2027.01.11 오후 2:00,${accountNumber},"55,000원"`;
    await importCsv(staffPage, server, 'Deposits', statement);
    await expect(page.getByText('Thank you for your order')).toBeVisible();
  });

  const exportedCsv = await test.step('staff export the order', async () => {
    await staffPage.goto('/staff/exports/new');
    await staffPage.getByRole('radio', { name: /예시상회/ }).click();
    await getButton(staffPage, 'Export').click();
    const download = staffPage.waitForEvent('download');
    await getButton(staffPage, 'Download CSV').click();
    return readFile(await (await download).path(), 'utf8');
  });

  await test.step('staff import the same file with its tracking number', async () => {
    await importCsv(staffPage, server, 'Tracking', exportedCsv.replace(',1,,,', ',1,한진택배,612345678901,'));
  });

  await test.step('staff deliver it, and the shopper sees so', async () => {
    const order = await server.db.selectFrom('orders').select('id').executeTakeFirstOrThrow();
    await staffPage.goto(`/staff/orders/${order.id}`);
    await getButton(staffPage, 'Mark delivered').click();
    await getButton(staffPage, 'OK').click();
    await expect(staffPage.getByRole('heading', { name: 'Delivered', exact: true })).toBeVisible();
    await page.goto(`/orders/${order.id}`);
    await expect(page.getByRole('heading', { name: 'Delivered', exact: true })).toBeVisible();
    await expect(page.getByText('612345678901')).toBeVisible();
  });
});

test('on a phone, a mismatched encoding is named and the corrected choice is remembered', async ({
  page,
  server,
}) => {
  await createSeller(server.context, { name: '예시상회' });
  for (const name of ['식품', '패션', '가전']) await createCategory(server.context, { name });
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));
  const sample = await readFile(new URL('../docs/samples/products-cp949.csv', import.meta.url));

  await page.goto('/staff/imports/new');
  await uploadCsv(page, sample);
  await expect(page.getByText("The file isn't in the chosen encoding.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /CP949/ }).click();
  await getButton(page, 'Check the file').click();
  await expect(page.getByText('예시 똠얌꿍 밀키트')).toBeVisible();
  await applyImport(page, server);

  await page.goto('/staff/imports/new');
  await uploadCsv(page, sample);
  await expect(page.getByText('Unchanged')).toBeVisible();
});

test('a tracking number that Excel shortened is named by row and column', async ({ page, server }) => {
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));
  await page.goto('/staff/imports/new');
  await selectTab(page, 'Tracking');
  await uploadCsv(page, Buffer.from('출고 목록\n주문번호,택배사,송장번호\n20270111-61803399,CJ,6.12E+11'));

  await expect(page.getByText('Row 3 · 송장번호 (column C)')).toBeVisible();
  await expect(page.getByText('Excel turned this number into “6.12E+11”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeHidden();
  await expectAccessible(page);
});
