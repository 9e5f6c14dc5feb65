import { getSkuId, MAX_CART_LINE_COUNT } from '@mall/core/cart/cart-lines';
import type { Cart, CartLineInput, StoredCartLine } from '@mall/core/contract/cart';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { planAddition } from './add-to-cart.ts';
import { buildCartLineValues, sourceColumnUpdates, loadCartLines } from './cart-lines.ts';
import { getCart, priceCart } from './price-cart.ts';
import { resolveLines } from './resolve-lines.ts';

export async function quoteGuestCart(
  context: Context,
  lines: StoredCartLine[],
  addedLine?: CartLineInput,
): Promise<Cart> {
  const resolvedLines = addedLine
    ? await planAddition(context, lines, addedLine)
    : await resolveLines(context, lines);
  return priceCart(context, resolvedLines);
}

/** Returns how many of `guestLines` did not fit. */
async function storeGuestLines(
  tx: TransactionContext,
  userId: string,
  guestLines: StoredCartLine[],
): Promise<number> {
  await lockMember(tx, userId);
  const existingSkuIds = new Set((await loadCartLines(tx, userId)).map(getSkuId));
  const [sharedLines, newLines] = partition(guestLines, (line) => existingSkuIds.has(getSkuId(line)));
  const fittingLines = newLines.slice(0, Math.max(0, MAX_CART_LINE_COUNT - existingSkuIds.size));

  const oldestFirst = [...fittingLines, ...sharedLines].toReversed();
  if (oldestFirst.length > 0) {
    await tx.db
      .insertInto('cartLines')
      .values(oldestFirst.map((line) => buildCartLineValues(tx, { ...line, userId })))
      .onConflict((conflict) =>
        conflict.columns(['userId', 'skuId']).doUpdateSet({
          qty: sql`greatest(cart_lines.qty, excluded.qty)`,
          isSelected: sql`excluded.is_selected`,
          ...sourceColumnUpdates,
        }),
      )
      .execute();
  }
  return newLines.length - fittingLines.length;
}

/** A line in both carts keeps the larger quantity rather than the sum, so a repeated merge changes nothing. */
export async function mergeGuestCart(context: Context, userId: string, lines: StoredCartLine[]) {
  const resolvedLines = await resolveLines(context, lines);
  const guestLines = resolvedLines.filter(({ sku }) => sku !== undefined).map(({ line }) => line);
  const overflowLineCount = await runTransaction(context, (tx) => storeGuestLines(tx, userId, guestLines));
  return { cart: await getCart(context, userId), overflowLineCount };
}
