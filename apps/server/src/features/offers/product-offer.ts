import type { ProductOffer } from '@mall/core/contract/offers';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { findPreviewSummary, productSummariesCache, type ProductSummary } from './product-summaries.ts';
import { toClaimableCoupon, type Shopper } from '../coupons/viewer-coupons.ts';
import { loadPreorderStarts } from './preorders.ts';
import { buildProductCard, loadOfferTerms } from './product-cards.ts';
import { getLowStock, getMaxQty } from './stock-display.ts';

function listOptions(product: ProductSummary): ProductOffer['options'] {
  return product.skus.flatMap((sku) => {
    const { id, label, extraPrice, stock } = sku;
    if (label === null) return [];
    return {
      id,
      label,
      extraPrice,
      isSoldOut: stock === 0,
      lowStock: getLowStock(stock),
      maxQty: getMaxQty(sku.stock, product.perMemberLimit),
    };
  });
}

async function buildProductOffer(
  context: Context,
  viewer: Shopper,
  product: ProductSummary,
  broadcastId: string | null,
): Promise<ProductOffer> {
  const productId = product.id;
  const terms = await loadOfferTerms(context, viewer, [product]);
  const findPreorderStart = await loadPreorderStarts(context, [{ productId, broadcastId }]);
  const preorderStart = findPreorderStart({ productId, broadcastId });

  return {
    ...buildProductCard(product, terms, preorderStart),
    isPreorder: preorderStart !== null,
    options: listOptions(product),
    maxQty: Math.max(...product.skus.map((sku) => getMaxQty(sku.stock, product.perMemberLimit))),
    perMemberLimit: product.perMemberLimit,
    coupons: terms
      .listViewerCoupons(productId)
      .filter(({ claimState }) => claimState !== 'outsideValidity')
      .map(toClaimableCoupon),
  };
}

/** The product's card with its options and coupons. An upcoming `broadcastId` makes it a pre-order. */
export async function getProductOffer(
  context: Context,
  viewer: Shopper,
  productId: string,
  broadcastId: string | null = null,
): Promise<ProductOffer> {
  const product = await productSummariesCache.get(context, productId);
  if (!product?.isListed) throw new ApiError('notFound', 'Product not found');
  return buildProductOffer(context, viewer, product, broadcastId);
}

/** For staff only: it also shows a draft or hidden product, as if it were on sale. */
export async function getPreviewOffer(
  context: Context,
  viewer: Shopper,
  productId: string,
): Promise<ProductOffer> {
  const product = requireFound(await findPreviewSummary(context, productId), 'Product');
  return buildProductOffer(context, viewer, product, null);
}
