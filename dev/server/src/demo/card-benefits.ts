import { getKstMonthStart } from '@mall/core/time/kst';
import type { Context } from '@mall/server/platform/context';
import { createCardBenefit } from '../fixtures/card-benefits.ts';

/** Made-up offers. */
const BENEFITS = [
  { paymentMethod: 'card', discountPercent: 5, maxDiscount: 30_000, minOrder: 50_000 },
  { paymentMethod: 'applePay', discountPercent: 7, maxDiscount: 5000, minOrder: 30_000 },
] as const;

export async function seedCardBenefits(context: Context): Promise<void> {
  const validTo = getKstMonthStart(context.clock.now(), 12);
  for (const benefit of BENEFITS) await createCardBenefit(context, { ...benefit, validTo });
}
