import { getSkuId } from '@mall/core/cart/cart-lines';
import type { CartLine, StoredCartLine } from '@mall/core/contract/cart';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { productSummariesCache, type ProductSummary, type Sku } from '../offers/product-summaries.ts';

export interface ResolvedLine {
  line: StoredCartLine;
  product: ProductSummary;
  /** Undefined where the line's option was removed, or its product has gained options since. */
  sku: Sku | undefined;
  problem: CartLine['problem'];
}

/** The cart only advises. Checkout decides on current stock, and also counts the member's earlier orders. */
function findProblem(
  product: ProductSummary,
  sku: Sku | undefined,
  qty: number,
  productQty: number,
): CartLine['problem'] {
  if (!product.isListed || !sku) return 'unavailable';
  if (sku.stock === 0) return 'soldOut';
  if (product.perMemberLimit !== null && productQty > product.perMemberLimit) return 'memberLimitExceeded';
  return qty > sku.stock ? 'stockExceeded' : null;
}

/** Pairs lines with their products, leaving out those that are unknown or drafts, which nobody may see. */
export async function resolveLines(
  context: Context,
  lines: readonly StoredCartLine[],
): Promise<ResolvedLine[]> {
  const linesByProduct = Map.groupBy(lines, (line) => line.productId);
  const products = await productSummariesCache.getMany(context, [...linesByProduct.keys()]);
  const productsById = new Map(products.map((product) => [product.id, product]));

  return lines.flatMap((line) => {
    const product = productsById.get(line.productId);
    if (!product || product.status === 'draft') return [];

    const namesOption = line.optionId !== null;
    const sku =
      namesOption === product.hasOptions ? product.skus.find(({ id }) => id === getSkuId(line)) : undefined;
    const productQty = sumBy(linesByProduct.get(product.id) ?? [], ({ qty }) => qty);
    return { line, product, sku, problem: findProblem(product, sku, line.qty, productQty) };
  });
}
