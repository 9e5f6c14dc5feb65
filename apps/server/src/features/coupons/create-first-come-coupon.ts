import type { Context } from '../../platform/context.ts';

interface FirstComeCoupon {
  id: string;
  name: string;
  value: number;
  minOrder: number;
  productScope: string[];
  totalLimit: number;
  validTo: Date;
}

/** An amount off one line, valid from now. Its source is `event`, so only the calling feature hands it out. */
export async function createFirstComeCoupon({ db, clock }: Context, coupon: FirstComeCoupon): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('coupons')
    .values({ ...coupon, source: 'event', appliesTo: 'line', kind: 'amount', validFrom: now, createdAt: now })
    .execute();
}
