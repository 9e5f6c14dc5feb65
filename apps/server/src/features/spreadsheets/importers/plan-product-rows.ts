import type { RowOutcome } from '@mall/core/contract/spreadsheets';
import type { ProductRow } from '@mall/core/spreadsheets/product-layout';
import type { Findings } from '@mall/core/spreadsheets/report';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../../platform/context.ts';
import type { ProductValues } from '../../catalog/upsert-products.ts';
import type { BatchPlan } from './batch-plan.ts';
import { loadCatalog } from './load-catalog.ts';
import { resolveProduct } from './resolve-product.ts';
import { listOptionProblems, resolveSkus, type SkuChange } from './resolve-skus.ts';
import { writeProducts } from './write-products.ts';

function getUpdateOutcome(isEdited: boolean, skus: SkuChange[]): RowOutcome {
  if (isEdited || skus.some(({ stockEffect }) => stockEffect === 'changed')) return 'updated';
  return 'unchanged';
}

/** Gives one outcome per product, and `stockKept` for each SKU whose repeated figure is not applied again. */
export async function planProductRows(context: Context, rows: ProductRow[]): Promise<BatchPlan> {
  const catalog = await loadCatalog(context, rows);
  const findings: Findings = { outcomes: [], problems: [] };
  const editedProducts: ProductValues[] = [];
  const skuChanges: SkuChange[] = [];

  for (const [code, productRows] of Map.groupBy(rows, (row) => row.code)) {
    const product = resolveProduct(catalog, productRows);
    const problems = Array.isArray(product) ? product : listOptionProblems(catalog, product, productRows);
    if (Array.isArray(product) || problems.length > 0) {
      findings.problems = findings.problems.concat(problems);
      continue;
    }

    const stored = catalog.productsByCode.get(code);
    const skus = resolveSkus(catalog, product.id, productRows);
    // A changed option also raises the product's version, so that an open editor notices it.
    const isEdited = !isEqual(product, stored) || skus.some((sku) => sku.changedOption);
    if (isEdited) editedProducts.push(product);
    skuChanges.push(...skus);
    findings.outcomes.push(stored ? getUpdateOutcome(isEdited, skus) : 'created');
  }
  for (const { stockEffect } of skuChanges) {
    if (stockEffect === 'kept') findings.outcomes.push('stockKept');
  }
  return { ...findings, write: (tx, importId) => writeProducts(tx, importId, editedProducts, skuChanges) };
}
