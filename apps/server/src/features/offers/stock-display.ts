import { MAX_LINE_QTY } from '@mall/core/cart/cart-lines';
import { LOW_STOCK_THRESHOLD } from '@mall/core/contract/offers';

export function getLowStock(stock: number): number | null {
  return stock > 0 && stock <= LOW_STOCK_THRESHOLD ? stock : null;
}

export function getMaxQty(stock: number, perMemberLimit: number | null): number {
  return Math.min(stock, perMemberLimit ?? MAX_LINE_QTY, MAX_LINE_QTY);
}
