import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { expect, expectAccessible, test } from './support/index.ts';

test.beforeEach(async ({ page, server }) => {
  await createProduct(server.context, { title: '전라도 포기김치', salePrice: 39_900 });
  await createProduct(server.context, {
    title: '아삭 김치냉장고',
    salePrice: 990_000,
    shippingType: 'standard',
  });
  await page.goto('/search');
});

test('suggestions follow Hangul while it is composed', async ({ page, context }) => {
  const inputMethod = await context.newCDPSession(page);
  const composeText = (text: string) =>
    inputMethod.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await page.getByRole('searchbox').fill('냉');

  await composeText('ㅈ');
  await expect(page.getByRole('button', { name: '김치냉장고', exact: true })).toBeVisible();
  await composeText('자');
  await composeText('장');

  await expect(page.getByRole('searchbox')).toHaveValue('냉장');
  await page.getByRole('button', { name: '김치냉장고', exact: true }).click();
  await expect(page.getByRole('link', { name: '아삭 김치냉장고' })).toBeVisible();
});

test('results can be sorted and filtered', async ({ page }) => {
  const results = page.getByRole('main').getByRole('link');
  await page.getByRole('searchbox').fill('김치');
  await page.keyboard.press('Enter');
  await expect(results).toHaveText([/포기김치/, /김치냉장고/]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(results).toHaveText([/김치냉장고/, /포기김치/]);

  await page.getByRole('checkbox', { name: 'Fast ship' }).click();
  await expect(results).toHaveText([/포기김치/]);
});

test('a query typed on the English keyboard finds nothing and offers the Korean one', async ({ page }) => {
  await page.getByRole('searchbox').fill('rlacl');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No products found')).toBeVisible();

  await page.getByRole('button', { name: 'Search for “김치”' }).click();
  await expect(page.getByRole('link', { name: '전라도 포기김치' })).toBeVisible();
});

test('a recent search can be repeated after a restart', async ({ page }) => {
  await page.getByRole('searchbox').fill('냉장고');
  await page.keyboard.press('Enter');
  await page.goto('/search');

  await page.getByRole('button', { name: '냉장고', exact: true }).click();
  await expect(page.getByRole('link', { name: '아삭 김치냉장고' })).toBeVisible();
});
