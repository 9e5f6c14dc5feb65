import {
  filterApplicableBenefits,
  findBestBenefit,
  getCouponDiscount,
  getLineSubtotal,
  isInScope,
  isValidAt,
  sumAmounts,
} from './discounts.ts';
import type { CouponChoice, PricingCoupon, PricingInput, PricingLine } from './types.ts';

/** The whole search tree of 6 lines and 8 coupons has 116,375 nodes, so up to that size the result is exact. */
export const MAX_SEARCH_STEPS = 120_000;

interface Candidate {
  line: PricingLine;
  coupon: PricingCoupon;
  discount: number;
}

/** One depth of the search tree: the decision for one line. */
interface SearchLevel {
  /** Largest discount first. */
  candidates: Candidate[];
  /** An upper bound on the discounts of this line and of all later ones. */
  maxRemainingDiscount: number;
}

/** Lower is better, field by field. */
interface Cost {
  goodsTotal: number;
  couponCount: number;
  expiryTimeSum: number;
}

interface Search {
  levels: SearchLevel[];
  subtotal: number;
  /** Maps the goods after coupons to the goods after the card benefit. It never decreases. */
  applyBenefit: (amount: number) => number;
  bestCost: Cost;
  bestChoices: CouponChoice[];
  stepCount: number;
}

/**
 * Finds the choices with the lowest total for `input.method`; ties use fewer coupons, then those that expire first.
 * For each cart coupon, and for none, it runs a branch-and-bound search over the line coupons.
 */
export function chooseCoupons(input: PricingInput): { choices: CouponChoice[]; stepCount: number } {
  const { lines, method, now } = input;
  const coupons = input.coupons.filter((coupon) => isValidAt(coupon, now)).sort(compareByExpiry);
  const lineCoupons = coupons.filter((coupon) => coupon.appliesTo === 'line');
  const cartCoupons = coupons.filter(
    (coupon) => coupon.appliesTo === 'cart' && getCouponDiscount(coupon, getScopeSubtotal(coupon, lines)) > 0,
  );

  const subtotal = sumAmounts(lines, getLineSubtotal);
  const benefits = filterApplicableBenefits(input.benefits, method, subtotal, now);
  const applyBenefit = (amount: number) => amount - (findBestBenefit(benefits, amount)?.discount ?? 0);
  const search: Search = {
    levels: createLevels(lines, lineCoupons),
    subtotal,
    applyBenefit,
    bestCost: { goodsTotal: applyBenefit(subtotal), couponCount: 0, expiryTimeSum: 0 },
    bestChoices: [],
    stepCount: 0,
  };

  // However many cart coupons share the budget, each search reaches its first leaf: the greedy combination.
  const stepLimit = Math.max(Math.floor(MAX_SEARCH_STEPS / (cartCoupons.length + 1)), lines.length + 1);
  searchLineCoupons(search, null, 0, stepLimit);
  for (const coupon of cartCoupons)
    searchLineCoupons(search, coupon, getScopeSubtotal(coupon, lines), stepLimit);

  return { choices: search.bestChoices, stepCount: search.stepCount };
}

export function compareByExpiry(a: PricingCoupon, b: PricingCoupon): number {
  return a.validTo.getTime() - b.validTo.getTime() || (a.id < b.id ? -1 : 1);
}

function getScopeSubtotal(coupon: PricingCoupon, lines: readonly PricingLine[]): number {
  return sumAmounts(
    lines.filter((line) => isInScope(coupon, line.productId)),
    getLineSubtotal,
  );
}

/** Orders the lines as a greedy choice (largest discount first) serves them, so that the first leaf is that choice. */
function createLevels(lines: readonly PricingLine[], lineCoupons: readonly PricingCoupon[]): SearchLevel[] {
  const allCandidates = lines
    .flatMap((line) =>
      lineCoupons
        .filter((coupon) => isInScope(coupon, line.productId))
        .map((coupon) => ({ line, coupon, discount: getCouponDiscount(coupon, getLineSubtotal(line)) })),
    )
    .filter((candidate) => candidate.discount > 0)
    .sort((a, b) => b.discount - a.discount);

  const orderedLines = new Set<PricingLine>();
  const assignedCoupons = new Set<PricingCoupon>();
  for (const { line, coupon } of allCandidates) {
    if (orderedLines.has(line) || assignedCoupons.has(coupon)) continue;
    orderedLines.add(line);
    assignedCoupons.add(coupon);
  }
  for (const { line } of allCandidates) orderedLines.add(line);

  const candidatesByLine = Array.from(orderedLines, (line) =>
    allCandidates.filter((candidate) => candidate.line === line),
  );
  return candidatesByLine.map((candidates, depth) => ({
    candidates,
    maxRemainingDiscount: sumAmounts(candidatesByLine.slice(depth), ([largest]) => largest?.discount ?? 0),
  }));
}

/** Updates `search` with the best combination that includes `cartCoupon`, visiting at most `stepLimit` nodes. */
function searchLineCoupons(
  search: Search,
  cartCoupon: PricingCoupon | null,
  scopeSubtotal: number,
  stepLimit: number,
): void {
  const lastStep = search.stepCount + stepLimit;
  const skuIdsByCoupon = new Map<PricingCoupon, string | null>(cartCoupon ? [[cartCoupon, null]] : []);

  // `amount` is the goods after the line coupons chosen so far; `scopeAmount` is its part in `cartCoupon`'s scope.
  function visitNode(depth: number, amount: number, scopeAmount: number, expiryTimeSum: number): void {
    if (search.stepCount === lastStep) return;
    search.stepCount += 1;

    const cartDiscount = cartCoupon ? getCouponDiscount(cartCoupon, scopeAmount) : 0;
    if (cartCoupon && cartDiscount === 0) return;

    // No combination below this node costs less than `lowerBound`, and a leaf costs exactly that.
    const level = search.levels[depth];
    const lowerBound = {
      goodsTotal: search.applyBenefit(
        Math.max(0, amount - cartDiscount - (level?.maxRemainingDiscount ?? 0)),
      ),
      couponCount: skuIdsByCoupon.size,
      expiryTimeSum,
    };
    if (compareCosts(lowerBound, search.bestCost) >= 0) return;

    if (!level) {
      search.bestCost = lowerBound;
      search.bestChoices = Array.from(skuIdsByCoupon, ([coupon, skuId]) => ({ couponId: coupon.id, skuId }));
      return;
    }

    for (const { line, coupon, discount } of level.candidates) {
      if (skuIdsByCoupon.has(coupon)) continue;
      const scopeDiscount = cartCoupon && isInScope(cartCoupon, line.productId) ? discount : 0;
      skuIdsByCoupon.set(coupon, line.skuId);
      visitNode(
        depth + 1,
        amount - discount,
        scopeAmount - scopeDiscount,
        expiryTimeSum + coupon.validTo.getTime(),
      );
      skuIdsByCoupon.delete(coupon);
    }
    visitNode(depth + 1, amount, scopeAmount, expiryTimeSum);
  }

  visitNode(0, search.subtotal, scopeSubtotal, cartCoupon?.validTo.getTime() ?? 0);
}

function compareCosts(a: Cost, b: Cost): number {
  return a.goodsTotal - b.goodsTotal || a.couponCount - b.couponCount || a.expiryTimeSum - b.expiryTimeSum;
}
