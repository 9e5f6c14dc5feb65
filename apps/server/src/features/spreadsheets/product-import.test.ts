import { createCategory, createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createImportClient } from '@mall/dev-server/fixtures/spreadsheets';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const staff = await createUser(context, { role: 'merchandiser' });
const { uploadFile, previewFile, startImport, applyImport, importFile } = createImportClient(server, staff);
await createCategory(context, { name: '식품', englishName: 'Food' });
await createSeller(context, { name: '예시상회' });
await createProduct(context, { code: 'PLAIN', salePrice: 5000 });
await createProduct(context, { code: '00123', options: [{ label: 'S' }] });

const HEADER = '상품코드,상품명,카테고리,판매자,판매가,판매상태,옵션,재고';

function buildRow(code: string, stock = 10, option = ''): string {
  return `${code},햅쌀,식품,예시상회,"29,900원",판매중,${option},${stock}`;
}

function buildFile(...rows: string[]): string {
  return [HEADER, ...rows].join('\n');
}

function listSkus(code: string) {
  return db
    .selectFrom('products')
    .innerJoin('stockLevels', 'stockLevels.productId', 'products.id')
    .leftJoin('productOptions', 'productOptions.id', 'stockLevels.skuId')
    .select(['products.id', 'title', 'salePrice', 'version', 'label', 'stock'])
    .where('code', '=', code)
    .orderBy('position')
    .execute();
}

async function buyProduct(code: string, qty: number): Promise<void> {
  const { id } = await db
    .selectFrom('products')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  await createOrder(context, await createUser(context), [{ productId: id, qty }]);
}

test('a preview changes nothing', async () => {
  const preview = await previewFile('products', buildFile(buildRow('PREVIEW')));
  expect(preview).toMatchObject({ status: 'ready', report: { outcomeCounts: { created: 1 } } });
  expect(await listSkus('PREVIEW')).toEqual([]);
});

test('rows with one code become one product with options and stock', async () => {
  await importFile('products', buildFile(buildRow('RICE', 7, '10kg'), buildRow('OTHER'), 'rice,,,,,,20kg,3'));
  expect(await listSkus('RICE')).toMatchObject([
    { title: '햅쌀', salePrice: 29_900, label: '10kg', stock: 7 },
    { label: '20kg', stock: 3 },
  ]);
});

test('shoppers see an imported change at once', async () => {
  const { id, code } = await createProduct(context);
  await server.request('GET', `/api/products/${id}`);
  await importFile('products', `Code,Title\n${code},새 이름`);
  expect((await server.request('GET', `/api/products/${id}`)).body).toContain('새 이름');
});

test('a repeated file neither restores sold stock nor edits the product', async () => {
  const file = buildFile(buildRow('REPEAT', 10));
  await importFile('products', file);
  await buyProduct('REPEAT', 3);
  const { report } = await importFile('products', file);
  expect(report.outcomeCounts).toEqual({ unchanged: 1, stockKept: 1 });
  expect(await listSkus('REPEAT')).toMatchObject([{ stock: 7, version: 1 }]);
});

test('a new figure replaces the stock and leaves the other values', async () => {
  await importFile('products', buildFile(buildRow('RECOUNT', 10)));
  await buyProduct('RECOUNT', 3);
  await importFile('products', '상품코드,재고\nRECOUNT,50');
  expect(await listSkus('RECOUNT')).toMatchObject([{ stock: 50, title: '햅쌀', salePrice: 29_900 }]);
});

test("a new figure appears in the product's stock history", async () => {
  const { id, code } = await createProduct(context, { stock: 10 });
  const { fileName } = await importFile('products', `상품코드,재고\n${code},50`);
  const response = await server.request('GET', `/api/staff/products/${id}/stock-adjustments`, { as: staff });
  expect(response.json().items).toMatchObject([
    { delta: 40, stockAfter: 50, reason: fileName, staffName: staff.name },
  ]);
});

test('applying an import a second time changes nothing', async () => {
  const first = await importFile('products', buildFile(buildRow('TWICE', 10)));
  await importFile('products', buildFile(buildRow('TWICE', 4)));
  await applyImport(first.id);
  expect(await listSkus('TWICE')).toMatchObject([{ stock: 4 }]);
});

test.each([
  ['required', 'title', ['NEW,,식품,예시상회,100']],
  ['notFound', 'seller', ['NEW,쌀,food,없는상회,100']],
  ['unknownChoice', 'status', ['PLAIN,,,,,팔아요']],
  ['tooSmall', 'stock', ['PLAIN,,,,,,,-1']],
  ['aboveListPrice', 'salePrice', ['PLAIN,,,,5001']],
  ['productHasNoOptions', 'option', ['PLAIN,,,,,,S,1']],
  ['required', 'option', ['00123,,,,,,,1']],
  ['lostLeadingZeros', 'code', [buildRow('123')]],
  ['duplicateRow', 'code', [buildRow('NEW'), buildRow('NEW')]],
  ['conflictingRows', 'title', [buildRow('NEW', 1, 'S'), 'NEW,보리,,,,,M,1']],
])('the preview reports %s in the %s column', async (code, column, rows) => {
  const { report } = await previewFile('products', buildFile(...rows));
  expect(report.problems).toMatchObject([{ rowNumber: rows.length + 1, column, code }]);
});

test('an import with a problem cannot be applied', async () => {
  const { id } = await previewFile('products', buildFile(buildRow('VALID'), 'INVALID,,,,,,,1'));
  expect((await startImport(id)).json()).toMatchObject({ code: 'importHasProblems' });
});

test('a row that became invalid after the preview rolls back the earlier batches', async () => {
  const seller = await createSeller(context);
  const rows = range(300).map((index) => buildRow(`ATOMIC-${index}`));
  const { id } = await previewFile('products', buildFile(...rows, `LAST,쌀,식품,${seller.name},100`));
  await db.deleteFrom('sellers').where('id', '=', seller.id).execute();
  expect(await applyImport(id)).toMatchObject({
    status: 'invalid',
    report: { problems: [{ rowNumber: 302 }] },
  });
  expect(await listSkus('ATOMIC-0')).toEqual([]);
});

/** Runs `check` while an import whose first row is `firstRow` waits for a lock in its second batch. */
async function checkDuringImport(
  firstRow: string,
  check: (importId: string) => Promise<void>,
): Promise<void> {
  const lastProduct = await createProduct(context);
  const rows = range(249).map((index) => buildRow(`${lastProduct.code}-${index}`));
  const { id } = await previewFile('products', buildFile(firstRow, ...rows, `${lastProduct.code},새 이름`));
  const lock = await db.startTransaction().execute();
  await lock.selectFrom('products').select('id').where('id', '=', lastProduct.id).forUpdate().execute();
  const applied = applyImport(id);
  try {
    await expect
      .poll(
        () => db.selectFrom('spreadsheetImports').select('processedRowCount').where('id', '=', id).execute(),
        { timeout: 20_000 },
      )
      .not.toEqual([{ processedRowCount: 0 }]);
    await check(id);
  } finally {
    await lock.rollback().execute();
    await applied;
  }
}

test('another server reports the progress of an import', async () => {
  const replica = await server.startReplica();
  await checkDuringImport(buildRow('PROGRESS'), async (importId) => {
    const response = await replica.request('GET', `/api/staff/imports/${importId}`, { as: staff });
    expect(response.json()).toMatchObject({ status: 'applying', processedRowCount: 250, rowCount: 251 });
  });
});

test('a shopper can buy a product that a running import has already edited', async () => {
  await createProduct(context, { code: 'BUSY', stock: 5 });
  await checkDuringImport(buildRow('BUSY', 20), async () => {
    await buyProduct('BUSY', 1);
    expect(await listSkus('BUSY')).toMatchObject([{ stock: 4 }]);
  });
});

test("a worker's refusal reaches the caller with its details", async () => {
  const response = await uploadFile('products', '상품코드,재고\nA1,1\n"A2,2');
  expect(response.json()).toMatchObject({ code: 'spreadsheetQuoteNotClosed', details: { rowNumber: 3 } });
});

test.each([
  ['products', 'xlsx', 'ko'],
  ['trackingNumbers', 'csv', 'en'],
  ['deposits', 'csv', 'ko'],
] as const)('the %s template in %s has a header that the import finds', async (kind, format, language) => {
  const template = await server.request('GET', `/api/staff/import-templates/${kind}`, {
    as: staff,
    query: { format, language },
  });
  expect((await uploadFile(kind, template.rawPayload)).json()).toMatchObject({
    code: 'spreadsheetHasNoRows',
  });
});

test('a consultant cannot import', async () => {
  const client = createImportClient(server, await createUser(context, { role: 'consultant' }));
  expect((await client.uploadFile('products', buildFile(buildRow('DENIED')))).statusCode).toBe(403);
});
