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

interface Combination {
  goodsTotal: number;
  /** In ascending order. */
  expiryTimes: number[];
  choices: CouponChoice[];
}

interface Search {
  levels: SearchLevel[];
  subtotal: number;
  /** Maps the goods after coupons to the goods after the card benefit. It never decreases. */
  applyBenefit: (amount: number) => number;
  best: Combination;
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
    best: createCombination(applyBenefit(subtotal), [], null),
    stepCount: 0,
  };

  // However many cart coupons share the budget, each search reaches its first leaf: the greedy combination.
  const stepLimit = Math.max(Math.floor(MAX_SEARCH_STEPS / (cartCoupons.length + 1)), lines.length + 1);
  searchLineCoupons(search, null, 0, stepLimit);
  for (const coupon of cartCoupons)
    searchLineCoupons(search, coupon, getScopeSubtotal(coupon, lines), stepLimit);

  return { choices: search.best.choices, stepCount: search.stepCount };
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

/** Updates `search.best` with the combinations that include `cartCoupon`, visiting at most `stepLimit` nodes. */
function searchLineCoupons(
  search: Search,
  cartCoupon: PricingCoupon | null,
  scopeSubtotal: number,
  stepLimit: number,
): void {
  const lastStep = search.stepCount + stepLimit;
  const path = new Map<PricingCoupon, Candidate>();

  // `amount` is the goods after the line coupons in `path`; `scopeAmount` is its part in `cartCoupon`'s scope.
  function visitNode(depth: number, amount: number, scopeAmount: number): void {
    if (search.stepCount === lastStep) return;
    search.stepCount += 1;

    const cartDiscount = cartCoupon ? getCouponDiscount(cartCoupon, scopeAmount) : 0;
    if (cartCoupon && cartDiscount === 0) return;

    const level = search.levels[depth];
    const lowerBound = search.applyBenefit(
      Math.max(0, amount - cartDiscount - (level?.maxRemainingDiscount ?? 0)),
    );
    if (lowerBound > search.best.goodsTotal) return;

    if (!level) {
      const combination = createCombination(lowerBound, [...path.values()], cartCoupon);
      if (compareCombinations(combination, search.best) < 0) search.best = combination;
      return;
    }

    for (const candidate of level.candidates) {
      const { line, coupon, discount } = candidate;
      if (path.has(coupon)) continue;
      const scopeDiscount = cartCoupon && isInScope(cartCoupon, line.productId) ? discount : 0;
      path.set(coupon, candidate);
      visitNode(depth + 1, amount - discount, scopeAmount - scopeDiscount);
      path.delete(coupon);
    }
    visitNode(depth + 1, amount, scopeAmount);
  }

  visitNode(0, search.subtotal, scopeSubtotal);
}

function createCombination(
  goodsTotal: number,
  candidates: Candidate[],
  cartCoupon: PricingCoupon | null,
): Combination {
  const choices: CouponChoice[] = candidates.map(({ line, coupon }) => ({
    couponId: coupon.id,
    skuId: line.skuId,
  }));
  const expiryTimes = candidates.map(({ coupon }) => coupon.validTo.getTime());
  if (cartCoupon) {
    choices.push({ couponId: cartCoupon.id, skuId: null });
    expiryTimes.push(cartCoupon.validTo.getTime());
  }
  return { goodsTotal, choices, expiryTimes: expiryTimes.sort((a, b) => a - b) };
}

function compareCombinations(a: Combination, b: Combination): number {
  const expiryDifferences = a.expiryTimes.map((time, index) => time - (b.expiryTimes[index] ?? time));
  return (
    a.goodsTotal - b.goodsTotal ||
    a.choices.length - b.choices.length ||
    (expiryDifferences.find((difference) => difference !== 0) ?? 0)
  );
}
