import type { ClaimKind } from '../contract/claim-states.ts';
import type { ClaimCause, Refund, RefundAdjustment } from '../contract/order-claims.ts';
import { FREE_SHIPPING_MINIMUM_WON, SHIPPING_FEE_WON } from '../pricing/delivery-groups.ts';
import { sumAmounts } from '../pricing/discounts.ts';
import type { UnitShare } from '../pricing/unit-shares.ts';
import { RETURN_SHIPPING_FEE_WON } from '../returns/return-terms.ts';

const SHARE_FIELDS = {
  lineCoupon: 'lineCouponDiscount',
  cartCoupon: 'cartCouponDiscount',
  cardBenefit: 'cardDiscount',
} as const;

export interface RefundUnit extends UnitShare {
  shipmentId: string;
}

interface Discount {
  kind: keyof typeof SHARE_FIELDS;
  sourceId: string;
  minOrder: number;
  scopeSkuIds: readonly string[];
}

export interface RefundableOrder {
  /** The units that no earlier cancellation or return has taken. */
  units: readonly RefundUnit[];
  shipments: readonly { id: string; shippingFee: number }[];
  discounts: readonly Discount[];
  /** Those of the earlier claims. */
  adjustments: readonly RefundAdjustment[];
}

export interface RefundRequest {
  kind: ClaimKind;
  cause: ClaimCause;
  /** Elements of the order's `units`. */
  units: readonly RefundUnit[];
}

/** Something that the order got for reaching a minimum. */
interface Benefit extends Pick<RefundAdjustment, 'kind' | 'sourceId'> {
  isInScope: (unit: RefundUnit) => boolean;
  meetsMinimum: (units: readonly RefundUnit[]) => boolean;
  getValueWon: (units: readonly RefundUnit[]) => number;
}

function describeDiscount({ kind, sourceId, minOrder, scopeSkuIds }: Discount): Benefit {
  const getTestedWon = (unit: RefundUnit) =>
    kind === 'cartCoupon' ? unit.unitPrice - unit.lineCouponDiscount : unit.unitPrice;
  return {
    kind,
    sourceId,
    isInScope: (unit) => scopeSkuIds.includes(unit.skuId),
    meetsMinimum: (units) => sumAmounts(units, getTestedWon) >= minOrder,
    getValueWon: (units) => sumAmounts(units, (unit) => unit[SHARE_FIELDS[kind]]),
  };
}

function describeFreeShipping(shipmentId: string): Benefit {
  return {
    kind: 'freeShipping',
    sourceId: shipmentId,
    isInScope: (unit) => unit.shipmentId === shipmentId,
    meetsMinimum: (units) => sumAmounts(units, (unit) => unit.unitPrice) >= FREE_SHIPPING_MINIMUM_WON,
    getValueWon: (units) => (units.length > 0 ? SHIPPING_FEE_WON : 0),
  };
}

export function excludeUnits(
  units: readonly RefundUnit[],
  excludedUnits: readonly RefundUnit[],
): RefundUnit[] {
  const excluded = new Set(excludedUnits);
  return units.filter((unit) => !excluded.has(unit));
}

function sumAdjustments(order: RefundableOrder, kind: RefundAdjustment['kind'], sourceId: string): number {
  return sumAmounts(
    order.adjustments.filter((adjustment) => adjustment.kind === kind && adjustment.sourceId === sourceId),
    (adjustment) => adjustment.amountWon,
  );
}

/**
 * The mall withholds what a lost benefit is worth to the units that stay. So it is deducted once, and comes back as
 * those units go too.
 */
function adjustBenefits(
  order: RefundableOrder,
  cause: ClaimCause,
  keptUnits: readonly RefundUnit[],
  unsettledUnits: readonly RefundUnit[],
) {
  const benefits = [
    ...order.discounts.map(describeDiscount),
    ...order.shipments
      .filter(({ shippingFee }) => shippingFee === 0)
      .map(({ id }) => describeFreeShipping(id)),
  ];
  return benefits.map(({ kind, sourceId, isInScope, meetsMinimum, getValueWon }): RefundAdjustment => {
    const unitsBefore = order.units.filter(isInScope);
    const unitsAfter = keptUnits.filter(isInScope);
    const withheldWon = -sumAdjustments(order, kind, sourceId);
    // A deduction that was capped at its refund withholds less than the value.
    if (withheldWon > 0)
      return { kind, sourceId, amountWon: Math.max(0, withheldWon - getValueWon(unitsAfter)) };

    const isLost =
      cause === 'changeOfMind' &&
      unitsAfter.length < unitsBefore.length &&
      meetsMinimum(unitsBefore) &&
      !meetsMinimum(excludeUnits(unitsAfter, unsettledUnits));
    return { kind, sourceId, amountWon: isLost ? -getValueWon(unitsAfter) : 0 };
  });
}

/** A fee returns with its shipment's last unit, unless the parcel was delivered and the member changed their mind. */
function refundShippingFees(order: RefundableOrder, keptUnits: readonly RefundUnit[]) {
  return order.shipments
    .filter(({ id }) => !keptUnits.some((unit) => unit.shipmentId === id))
    .filter(({ id }) => order.units.some((unit) => unit.shipmentId === id))
    .map(({ id, shippingFee }): RefundAdjustment => {
      const amountWon = shippingFee - sumAdjustments(order, 'shippingFee', id);
      return { kind: 'shippingFee', sourceId: id, amountWon };
    });
}

/** One fee for each parcel that goes back. Together they never exceed `availableWon`. */
function chargeReturnShipping(units: readonly RefundUnit[], availableWon: number) {
  const shipmentIds = new Set(units.map((unit) => unit.shipmentId));
  return Array.from(shipmentIds, (sourceId, index): RefundAdjustment => {
    const remainingWon = Math.max(0, availableWon - index * RETURN_SHIPPING_FEE_WON);
    return { kind: 'returnShipping', sourceId, amountWon: -Math.min(RETURN_SHIPPING_FEE_WON, remainingWon) };
  });
}

/**
 * Every refund that the mall shows or pays comes from here. `unsettledUnits` are those of the order's `units` that
 * an earlier claim may still take: they count towards no minimum, and nothing is given back for them.
 */
export function computeRefund(
  order: RefundableOrder,
  { kind, cause, units }: RefundRequest,
  unsettledUnits: readonly RefundUnit[] = [],
): Refund {
  if (kind === 'exchange') return { goodsWon: 0, adjustments: [], refundWon: 0, isProvisional: false };

  const keptUnits = excludeUnits(order.units, units);
  const goodsWon = sumAmounts(units, (unit) => unit.total);
  const getRefundWon = (adjustments: RefundAdjustment[]) =>
    goodsWon + sumAmounts(adjustments, (adjustment) => adjustment.amountWon);

  const benefitAdjustments = adjustBenefits(order, cause, keptUnits, unsettledUnits);
  const shippingAdjustments =
    kind === 'return' && cause === 'changeOfMind'
      ? chargeReturnShipping(units, getRefundWon(benefitAdjustments))
      : refundShippingFees(order, keptUnits);
  const adjustments = [...benefitAdjustments, ...shippingAdjustments].filter(
    ({ amountWon }) => amountWon !== 0,
  );
  return {
    goodsWon,
    adjustments,
    refundWon: getRefundWon(adjustments),
    isProvisional: unsettledUnits.length > 0,
  };
}
