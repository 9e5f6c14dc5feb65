export const MAX_QUERY_LENGTH = 100;

export const PRODUCT_SORTS = [
  'relevance',
  'popularity',
  'discount',
  'priceAsc',
  'priceDesc',
  'newest',
] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];
