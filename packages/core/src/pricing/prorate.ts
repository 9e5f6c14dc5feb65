import { sumAmounts } from './discounts.ts';

/**
 * Splits `amount` over `items` in proportion to their weights, by largest remainder; earlier items win ties.
 * The shares sum to `amount`, which must not exceed the sum of the weights.
 */
export function prorateAmount<Item>(
  amount: number,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): { item: Item; share: number }[] {
  if (amount === 0) return items.map((item) => ({ item, share: 0 }));

  // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
  const totalWeight = BigInt(sumAmounts(items, getWeight));
  const parts = items.map((item) => {
    const product = BigInt(amount) * BigInt(getWeight(item));
    return { item, share: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });

  const unallocatedAmount = amount - sumAmounts(parts, (part) => part.share);
  const partsByRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of partsByRemainder.slice(0, unallocatedAmount)) part.share += 1;

  return parts.map(({ item, share }) => ({ item, share }));
}
