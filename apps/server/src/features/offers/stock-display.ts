import { MAX_LINE_QTY } from '@mall/core/cart/cart-lines';
import { LOW_STOCK_THRESHOLD } from '@mall/core/contract/offers';
import type { ProductSummary, Sku } from './product-summaries.ts';

export function getLowStock(stock: number): number | null {
  return stock > 0 && stock <= LOW_STOCK_THRESHOLD ? stock : null;
}

export function getMaxQty(product: ProductSummary, sku: Sku): number {
  return Math.min(sku.stock, product.perMemberLimit ?? MAX_LINE_QTY, MAX_LINE_QTY);
}
