import { randomUUID } from 'node:crypto';
import type { ProductInput } from '@mall/core/contract/catalog-staff';
import { createFieldError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';

type OptionInput = ProductInput['options'][number];

/** An option without an id takes that of a stored option with its label, which restores a removed one. */
async function assignOptionIds({ db }: TransactionContext, productId: string, options: OptionInput[]) {
  const storedOptions = await db
    .selectFrom('productOptions')
    .select(['id', 'label'])
    .where('productId', '=', productId)
    .execute();
  const givenIds = new Set(options.flatMap(({ id }) => id ?? []));
  if (!givenIds.isSubsetOf(new Set(storedOptions.map(({ id }) => id)))) {
    throw createFieldError('options', `options has an id that is not an option of product ${productId}`);
  }

  const unusedOptions = storedOptions.filter(({ id }) => !givenIds.has(id));
  return options.map((option) => ({
    ...option,
    id: option.id ?? unusedOptions.find(({ label }) => label === option.label)?.id ?? randomUUID(),
  }));
}

async function replaceOptions(
  { db }: TransactionContext,
  productId: string,
  options: (OptionInput & { id: string })[],
) {
  await db
    .updateTable('productOptions')
    .set({ isRemoved: true })
    .where('productId', '=', productId)
    .execute();
  if (options.length === 0) return;
  await db
    .insertInto('productOptions')
    .values(
      options.map(({ id, label, extraPrice }, position) => ({ id, productId, label, extraPrice, position })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        label: eb.ref('excluded.label'),
        extraPrice: eb.ref('excluded.extraPrice'),
        position: eb.ref('excluded.position'),
        isRemoved: false,
      })),
    )
    .execute();
}

async function createMissingStockLevels(
  { db, clock }: TransactionContext,
  productId: string,
  skus: { id: string; openingStock: number }[],
) {
  const createdLevels = await db
    .insertInto('stockLevels')
    .values(skus.map(({ id, openingStock }) => ({ skuId: id, productId, stock: openingStock })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['skuId', 'stock as delta'])
    .execute();
  if (createdLevels.length === 0) return;
  await db
    .insertInto('stockMovements')
    .values(createdLevels.map((level) => ({ ...level, causeKey: 'initial', createdAt: clock.now() })))
    .execute();
}

/** Saves a product's options. The stock of an existing SKU is never written: only an adjustment changes it. */
export async function saveSkus(
  tx: TransactionContext,
  productId: string,
  input: Pick<ProductInput, 'options' | 'openingStock'>,
): Promise<void> {
  const options = await assignOptionIds(tx, productId, input.options);
  await replaceOptions(tx, productId, options);
  const skus = options.length > 0 ? options : [{ id: productId, openingStock: input.openingStock }];
  await createMissingStockLevels(tx, productId, skus);
}

export async function deleteSkus({ db }: TransactionContext, productId: string): Promise<void> {
  // Checkout locks the product before its stock, so the same order here avoids a deadlock.
  await db.selectFrom('products').select('id').where('id', '=', productId).forUpdate().execute();
  const skuIds = db.selectFrom('stockLevels').select('skuId').where('productId', '=', productId);
  await db.deleteFrom('stockMovements').where('skuId', '=', anyRowOf(skuIds)).execute();
  for (const table of ['stockAdjustments', 'stockLevels', 'productOptions'] as const) {
    await db.deleteFrom(table).where('productId', '=', productId).execute();
  }
}
