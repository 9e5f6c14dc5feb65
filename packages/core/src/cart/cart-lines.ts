export const MAX_LINE_QTY = 99;
export const MAX_CART_LINE_COUNT = 50;

export function getSkuId(line: { productId: string; optionId?: string | null }): string {
  return line.optionId ?? line.productId;
}
