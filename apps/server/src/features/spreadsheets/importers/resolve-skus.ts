import { randomUUID } from 'node:crypto';
import { MAX_PRODUCT_OPTIONS } from '@mall/core/contract/catalog-staff';
import type { ImportProblem } from '@mall/core/contract/spreadsheets';
import type { ProductRow } from '@mall/core/spreadsheets/product-layout';
import type { CatalogChanges, ProductValues } from '../../catalog/upsert-products.ts';
import type { Catalog } from './load-catalog.ts';

export interface SkuChange {
  skuId: string;
  productId: string;
  isNew: boolean;
  /** Set where the row adds, restores or reprices an option. */
  changedOption?: CatalogChanges['options'][number];
  /** Set where the row's stock figure differs from the one last imported. */
  newStockCount?: number;
  stockEffect: 'changed' | 'kept' | 'none';
}

export function listOptionProblems(
  catalog: Catalog,
  product: ProductValues,
  rows: ProductRow[],
): ImportProblem[] {
  const storedOptions = catalog.optionsByProductId.get(product.id) ?? [];
  const labels = new Set(storedOptions.filter(({ isRemoved }) => !isRemoved).map(({ label }) => label));
  const isStored = catalog.productsByCode.has(product.code.toUpperCase());
  const hasOptions = isStored ? labels.size > 0 : rows.some((row) => row.option !== undefined);
  const rowNumbersByOption = new Map<string | undefined, number>();

  return rows.flatMap(({ rowNumber, option, stock, extraPrice = 0 }): ImportProblem[] => {
    const otherRowNumber = rowNumbersByOption.get(option);
    if (otherRowNumber)
      return [{ rowNumber, column: option ? 'option' : 'code', code: 'duplicateRow', otherRowNumber }];
    rowNumbersByOption.set(option, rowNumber);

    const location = { rowNumber, column: 'option', value: option } as const;
    if (option === undefined) {
      const needsOption = extraPrice > 0 || (hasOptions && stock !== undefined);
      return needsOption ? [{ ...location, code: 'required' }] : [];
    }
    if (!hasOptions) return [{ ...location, code: 'productHasNoOptions' }];
    labels.add(option);
    return labels.size > MAX_PRODUCT_OPTIONS
      ? [{ ...location, code: 'tooManyOptions', limit: MAX_PRODUCT_OPTIONS }]
      : [];
  });
}

function resolveStock(
  catalog: Catalog,
  productId: string,
  skuId: string,
  stock: number | undefined,
): SkuChange {
  const stored = catalog.skusById.get(skuId);
  const sku = { skuId, productId, isNew: !stored };
  if (stock === undefined) return { ...sku, stockEffect: 'none' };
  const isCurrent = stock === stored?.stock;
  if (stock === stored?.importedStock) return { ...sku, stockEffect: isCurrent ? 'none' : 'kept' };
  return { ...sku, newStockCount: stock, stockEffect: isCurrent ? 'none' : 'changed' };
}

/** Works out each row's effect on its option, or on the product's own SKU. Options that no row names are left alone. */
export function resolveSkus(catalog: Catalog, productId: string, rows: ProductRow[]): SkuChange[] {
  const storedOptions = catalog.optionsByProductId.get(productId) ?? [];
  const hasOptions = storedOptions.some(({ isRemoved }) => !isRemoved) || rows.some(({ option }) => option);
  const nextPosition = Math.max(-1, ...storedOptions.map(({ position }) => position)) + 1;

  return rows.flatMap(({ option: label, stock, ...row }, index) => {
    if (label === undefined) return hasOptions ? [] : resolveStock(catalog, productId, productId, stock);
    const stored = storedOptions.find((option) => option.label === label);
    const id = stored?.id ?? randomUUID();
    const extraPrice = row.extraPrice ?? stored?.extraPrice ?? 0;
    const sku = resolveStock(catalog, productId, id, stock);
    if (stored?.extraPrice === extraPrice && !stored.isRemoved) return sku;
    const position = stored?.position ?? nextPosition + index;
    return { ...sku, changedOption: { id, productId, label, extraPrice, position } };
  });
}
