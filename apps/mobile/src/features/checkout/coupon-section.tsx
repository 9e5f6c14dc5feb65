import { useMemo, useState } from 'react';
import type { CouponChoice } from '@mall/core/pricing/types';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { listCouponOptions, replaceChoice, type CouponOption } from './coupon-options';
import { CouponSheet } from './coupon-sheet';
import { DiscountAmount } from './discount-amount';
import type { Quote } from './queries';
import { useCheckoutStrings } from './strings';

/** A line, or the cart, with the coupons that could go on it. */
interface CouponSlot {
  skuId: string | null;
  lineName: string | null;
  options: CouponOption[];
}

interface CouponSectionProps {
  quote: Quote;
  /** Whether the quote has the server's choice rather than the shopper's. */
  isBest: boolean;
  disabled: boolean;
  /** Undefined returns to the server's choice. */
  onChange: (choices: CouponChoice[] | undefined) => void;
}

function listCouponSlots(quote: Quote): CouponSlot[] {
  const lineSlots = quote.groups
    .flatMap((group) => group.lines)
    .map(({ skuId, title, optionLabel }) => ({
      skuId,
      lineName: optionLabel ? `${title} (${optionLabel})` : title,
    }));
  return [...lineSlots, { skuId: null, lineName: null }]
    .map((slot) => ({ ...slot, options: listCouponOptions(quote, slot.skuId) }))
    .filter((slot) => slot.options.length > 0);
}

function CouponRow({ slot, quote, disabled, onChange }: CouponSectionProps & { slot: CouponSlot }) {
  const t = useCheckoutStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const applied = quote.coupons.find((coupon) => coupon.skuId === slot.skuId);
  const coupon = quote.usableCoupons.find(({ id }) => id === applied?.couponId);

  function selectCoupon(couponId: string | null) {
    setIsSheetOpen(false);
    onChange(replaceChoice(quote.coupons, slot.skuId, couponId));
  }

  return (
    <>
      <ListRow
        title={coupon?.name ?? t('coupons.unused')}
        description={slot.lineName ?? t('coupons.cart')}
        trailing={<DiscountAmount amountWon={applied?.discount ?? 0} />}
        onPress={disabled ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CouponSheet
          title={t(slot.skuId ? 'coupons.line' : 'coupons.cart')}
          options={slot.options}
          selectedId={coupon?.id ?? null}
          onSelect={selectCoupon}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CouponSection(props: CouponSectionProps) {
  const t = useCheckoutStrings();
  const { quote, isBest, disabled, onChange } = props;
  const slots = useMemo(() => listCouponSlots(quote), [quote]);
  const restoreAction = { label: t('coupons.restoreBest'), onPress: () => onChange(undefined) };

  return (
    <Section
      gap={0}
      title={t('coupons.title')}
      description={isBest ? t(quote.coupons.length > 0 ? 'coupons.best' : 'coupons.none') : undefined}
      action={isBest || disabled ? undefined : restoreAction}
    >
      {slots.length > 0
        ? slots.map((slot) => <CouponRow key={slot.skuId ?? 'cart'} {...props} slot={slot} />)
        : undefined}
    </Section>
  );
}
