import type { CheckoutQuote, QuoteInput } from '@mall/core/contract/checkout';
import type { PaymentMethod } from '@mall/core/contract/fields';
import { getShipmentDeliveryDate } from '@mall/core/orders/shipment-date';
import { chooseCoupons } from '@mall/core/pricing/choose-coupons';
import { quoteOrder } from '@mall/core/pricing/quote';
import type { CouponChoice, PricingInput } from '@mall/core/pricing/types';
import { orderBy } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { loadUsableCoupons } from '../coupons/usable-coupons.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { getMaxQty } from '../offers/stock-display.ts';
import { cardBenefitsCache } from '../payments/card-benefits.ts';
import { listOfferedMethods } from '../payments/offered-methods.ts';
import { findLinesOverLimit, loadCheckoutLines, type CheckoutLine } from './checkout-lines.ts';
import { assertOrderSize } from './order-size.ts';
import { getPaymentHistory } from './payment-history.ts';

type BasePricingInput = Omit<PricingInput<CheckoutLine>, 'method'>;

async function separateShortLines(context: Context, userId: string, requestedLines: CheckoutLine[]) {
  const stockedLines = requestedLines.filter((line) => line.stock >= line.qty);
  const allowedQuantities = await findLinesOverLimit(context, userId, stockedLines);

  const lines: CheckoutLine[] = [];
  const shortLines: CheckoutQuote['shortLines'] = [];
  for (const line of requestedLines) {
    const allowedQty = allowedQuantities.get(line.skuId);
    if (line.stock < line.qty) shortLines.push({ ...line, shortage: 'soldOut', availableQty: line.stock });
    else if (allowedQty !== undefined)
      shortLines.push({ ...line, shortage: 'memberLimit', availableQty: allowedQty });
    else lines.push(line);
  }
  return { lines, shortLines };
}

function getCardDiscount(
  baseInput: BasePricingInput,
  method: PaymentMethod,
  choices: readonly CouponChoice[],
): number {
  return quoteOrder({ ...baseInput, method }, choices).cardDiscount;
}

/** The method with the largest benefit, so that a first purchase meets the maximum-benefit price. A card wins ties. */
function findBestMethod(baseInput: BasePricingInput, methods: PaymentMethod[]): PaymentMethod | null {
  const candidates = methods.map((method) => ({
    method,
    discount: getCardDiscount(baseInput, method, []),
    isCard: method === 'card',
  }));
  return orderBy(candidates, ['discount', 'isCard'], ['desc', 'desc'])[0]?.method ?? null;
}

/** Everything that the checkout screen shows except the address. It holds nothing and writes nothing. */
export async function quoteCheckout(
  context: Context,
  member: Pick<Viewer, 'id' | 'level'>,
  input: QuoteInput,
): Promise<CheckoutQuote> {
  const now = context.clock.now();
  const [requestedLines, history, benefits, holidays] = await Promise.all([
    loadCheckoutLines(context, input.lines),
    getPaymentHistory(context, member.id),
    cardBenefitsCache.get(context),
    getHolidays(context),
  ]);
  if (requestedLines.length < input.lines.length) {
    throw new ApiError('notFound', 'A line names an unknown product or option, or lacks its optionId');
  }
  const { lines, shortLines } = await separateShortLines(context, member.id, requestedLines);
  const productIds = lines.map((line) => line.productId);
  const coupons = lines.length > 0 ? await loadUsableCoupons(context, member, productIds) : [];
  const baseInput = { lines, coupons, benefits, now };

  const methods = listOfferedMethods(context).filter((method) => input.deviceMethods.includes(method));
  const preferredMethod = input.paymentMethod ?? history.lastMethod;
  const paymentMethod =
    methods.find((method) => method === preferredMethod) ?? findBestMethod(baseInput, methods);
  const pricingInput = { ...baseInput, method: paymentMethod };
  const quote = quoteOrder(pricingInput, input.coupons ?? chooseCoupons(pricingInput).choices);
  assertOrderSize(quote);

  return {
    ...quote,
    quotedAt: now,
    groups: quote.groups.map((group) => ({
      ...group,
      lines: group.lines.map((line) => ({
        ...line,
        maxQty: getMaxQty(line.stock, line.perMemberLimit),
      })),
      sellerName: group.lines[0].sellerName,
      deliveryDate: getShipmentDeliveryDate(group.lines, now, holidays),
    })),
    shortLines,
    usableCoupons: coupons.map((coupon) => ({
      ...coupon,
      productScope: coupon.productScope?.filter((productId) => productIds.includes(productId)) ?? null,
    })),
    paymentMethod,
    methods: methods.map((method) => ({
      method,
      cardDiscount: getCardDiscount(baseInput, method, quote.coupons),
      benefits: benefits.filter((benefit) => benefit.paymentMethod === method && now < benefit.validTo),
    })),
    unknownAttemptId: history.unknownAttemptId,
  };
}
