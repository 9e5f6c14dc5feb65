import type { PaymentMethod, ShippingType } from '../contract/fields.ts';

// Every amount in the pricing rules is a whole number of won.

export interface PricingLine {
  /** The option's id, or the product's where it has no options. Unique among the lines of a quote. */
  skuId: string;
  productId: string;
  sellerId: string;
  shippingType: ShippingType;
  /** The sale price plus the option's extra price. */
  unitPrice: number;
  qty: number;
}

export interface CouponTerms {
  appliesTo: 'line' | 'cart';
  kind: 'amount' | 'percent';
  value: number;
  maxDiscount: number | null;
  minOrder: number;
  /** Product ids, or null for all products. */
  productScope: readonly string[] | null;
}

export interface PricingCoupon extends CouponTerms {
  /** The Coupon's id, not a UserCoupon's: an order uses a coupon once, however many copies the member holds. */
  id: string;
  validFrom: Date;
  /** Exclusive. */
  validTo: Date;
}

export interface CardBenefit {
  id: string;
  paymentMethod: PaymentMethod;
  discountPercent: number;
  maxDiscount: number;
  minOrder: number;
  /** Exclusive. */
  validTo: Date;
}

export interface CouponChoice {
  couponId: string;
  /** The line that a line coupon is put on; null for a cart coupon. */
  skuId: string | null;
}

export interface PricingInput<Line extends PricingLine = PricingLine> {
  lines: readonly Line[];
  /** The coupons that the buyer may use. */
  coupons: readonly PricingCoupon[];
  benefits: readonly CardBenefit[];
  /** Null before a method is chosen, as in the cart: no card benefit applies. */
  method: PaymentMethod | null;
  now: Date;
}
