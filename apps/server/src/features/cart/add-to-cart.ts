import { getSkuId, MAX_CART_LINE_COUNT, MAX_LINE_QTY } from '@mall/core/cart/cart-lines';
import type { Cart, CartLineInput, StoredCartLine } from '@mall/core/contract/cart';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import {
  buildCartLineValues,
  sourceColumnUpdates,
  loadCartLines,
  type MemberCartLine,
} from './cart-lines.ts';
import { priceCart } from './price-cart.ts';
import { resolveLines, type ResolvedLine } from './resolve-lines.ts';

function combineLines(lines: readonly StoredCartLine[], input: CartLineInput): StoredCartLine[] {
  const existing = lines.find((line) => getSkuId(line) === getSkuId(input));
  if (!existing) return [{ ...input, isSelected: true }, ...lines];

  return lines.with(lines.indexOf(existing), {
    ...input,
    qty: existing.qty + input.qty,
    isSelected: true,
    broadcastId: input.broadcastId ?? existing.broadcastId,
    liveStreamId: input.liveStreamId ?? existing.liveStreamId,
  });
}

function assertOrderable({ line, product, sku, problem }: ResolvedLine): void {
  if (product.isListed && product.hasOptions && line.optionId === null) {
    throw new ApiError('cartOptionRequired', `Product ${product.id} requires an optionId`);
  }
  if (problem === 'unavailable' || !sku) {
    throw new ApiError(
      'cartProductUnavailable',
      `SKU ${getSkuId(line)} of product ${product.id} is not on sale`,
    );
  }
  if (problem === 'soldOut') throw new ApiError('cartProductSoldOut', `SKU ${sku.id} is sold out`);
  if (problem === 'memberLimitExceeded') {
    const details = { limit: product.perMemberLimit ?? 0 };
    throw new ApiError('cartMemberLimitExceeded', `The cart would exceed perMemberLimit ${details.limit}`, {
      details,
    });
  }
  if (line.qty > MAX_LINE_QTY) {
    const details = { limit: MAX_LINE_QTY };
    throw new ApiError('cartQuantityExceeded', `qty ${line.qty} would exceed ${MAX_LINE_QTY}`, { details });
  }
  if (problem === 'stockExceeded') {
    const details = { stock: sku.stock };
    throw new ApiError('cartStockExceeded', `qty ${line.qty} would exceed stock ${sku.stock}`, { details });
  }
}

function createCartFullError(): ApiError {
  const details = { limit: MAX_CART_LINE_COUNT };
  return new ApiError('cartFull', `A cart holds at most ${MAX_CART_LINE_COUNT} lines`, { details });
}

/** Returns a member's or a guest's lines with `input` added, or refuses it. It writes nothing. */
export async function planAddition(
  context: Context,
  lines: readonly StoredCartLine[],
  input: CartLineInput,
): Promise<ResolvedLine[]> {
  const combinedLines = combineLines(lines, input);
  const resolvedLines = await resolveLines(context, combinedLines);
  const addedLine = resolvedLines.find(({ line }) => getSkuId(line) === getSkuId(input));
  assertOrderable(requireFound(addedLine, 'Product'));

  const isNewLine = combinedLines.length > lines.length;
  if (isNewLine && resolvedLines.length > MAX_CART_LINE_COUNT) throw createCartFullError();
  return resolvedLines;
}

const upsertLineQuery = defineQuery(({ db }, line: Placeholders<MemberCartLine>) =>
  db
    .insertInto('cartLines')
    .values(buildCartLineValues({ db }, line))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'skuId']).doUpdateSet({
        qty: sql`least(cart_lines.qty + excluded.qty, ${MAX_LINE_QTY})`,
        isSelected: true,
        ...sourceColumnUpdates,
      }),
    ),
);

/** Under concurrent additions, a trigger enforces the line limit and checkout enforces the limits on units. */
export async function addToCart(context: Context, userId: string, input: CartLineInput): Promise<Cart> {
  const lines = await planAddition(context, await loadCartLines(context, userId), input);
  await upsertLineQuery.execute(context, { ...input, userId, isSelected: true }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'cart_lines_line_limit') ? createCartFullError() : error;
  });
  return priceCart(context, lines);
}
