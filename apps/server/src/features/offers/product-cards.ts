import type { ProductCard } from '@mall/core/contract/offers';
import { getShipmentDeliveryDate, type ScheduledLine } from '@mall/core/orders/shipment-date';
import { getDiscountPercent } from '@mall/core/pricing/discounts';
import { getMaxBenefit } from '@mall/core/pricing/max-benefit';
import { memoize, minBy, sumBy, uniq } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { productCouponsCache } from '../coupons/product-coupons.ts';
import { loadViewerCoupons, type Shopper } from '../coupons/viewer-coupons.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { cardBenefitsCache } from '../payments/card-benefits.ts';
import { getListedProducts, type ProductSummary } from './product-summaries.ts';
import { getLowStock } from './stock-display.ts';

/** Gathers what pricing `products` for `viewer` needs. All of it is cached, except a member's own coupons. */
export async function loadOfferTerms(context: Context, viewer: Shopper, products: ProductSummary[]) {
  const now = context.clock.now();
  const { listCoupons } = await productCouponsCache.get(context);
  const benefits = await cardBenefitsCache.get(context);
  const holidays = await getHolidays(context);
  const viewerCoupons = await loadViewerCoupons(
    context,
    viewer,
    uniq(products.flatMap(({ id }) => listCoupons(id))),
  );

  return {
    now,
    benefits,
    listViewerCoupons(productId: string) {
      const coupons = listCoupons(productId);
      return viewerCoupons.filter(({ coupon }) => coupons.includes(coupon));
    },
    getDeliveryDate: memoize((line: ScheduledLine) => getShipmentDeliveryDate([line], now, holidays), {
      getCacheKey: (line) =>
        `${line.shippingType}:${line.leadDays}:${line.preorderStartsAt?.getTime() ?? ''}`,
    }),
  };
}

type OfferTerms = Awaited<ReturnType<typeof loadOfferTerms>>;

/** That of the cheapest option in stock, or of the cheapest of all when the product is sold out. */
function getLowestExtraPrice({ skus }: ProductSummary): number {
  const skusInStock = skus.filter((sku) => sku.stock > 0);
  return minBy(skusInStock.length > 0 ? skusInStock : skus, (sku) => sku.extraPrice)?.extraPrice ?? 0;
}

/** `preorderStartsAt` is the start of the broadcast that the card is shown for. Delivery counts from it while it is ahead. */
export function buildProductCard(
  product: ProductSummary,
  terms: OfferTerms,
  preorderStartsAt: Date | null = null,
): ProductCard {
  const { id, listPrice, salePrice, sellerId, shippingType, leadDays } = product;
  const stock = sumBy(product.skus, (sku) => sku.stock);
  const extraPrice = getLowestExtraPrice(product);
  const coupons = terms
    .listViewerCoupons(id)
    .map(({ usableCoupon }) => usableCoupon)
    .filter((coupon) => coupon !== null);
  const unit = { skuId: id, productId: id, sellerId, shippingType, unitPrice: salePrice + extraPrice };
  const { price, couponId, couponDiscount, paymentMethod, cardDiscount, shippingFee } = getMaxBenefit(
    unit,
    coupons,
    terms.benefits,
    terms.now,
  );

  return {
    id,
    title: product.title,
    image: product.image,
    listPrice,
    salePrice,
    discountPercent: getDiscountPercent(listPrice, salePrice),
    maxBenefit: { price, extraPrice, couponId, couponDiscount, paymentMethod, cardDiscount },
    shippingType,
    deliveryDate: terms.getDeliveryDate({ shippingType, leadDays, preorderStartsAt }),
    shippingFee,
    isSoldOut: stock === 0,
    lowStock: getLowStock(stock),
    hasOptions: product.hasOptions,
    rating: product.rating,
    reviewCount: product.reviewCount,
  };
}

/** The cards of the listed products, in the order of `productIds`. */
export async function getProductCards(
  context: Context,
  viewer: Shopper,
  productIds: string[],
): Promise<ProductCard[]> {
  const products = await getListedProducts(context, productIds);
  const terms = await loadOfferTerms(context, viewer, products);
  return products.map((product) => buildProductCard(product, terms));
}
