import { RadioRow } from '../../ui/choice';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { useCouponText } from '../coupons/use-coupon-text';
import type { CouponOption } from './coupon-options';
import { DiscountAmount } from './discount-amount';
import { useCheckoutStrings } from './strings';

interface CouponSheetProps {
  title: string;
  options: CouponOption[];
  selectedId: string | null;
  onSelect: (couponId: string | null) => void;
  onClose: () => void;
}

export function CouponSheet({ title, options, selectedId, onSelect, onClose }: CouponSheetProps) {
  const t = useCheckoutStrings();
  const format = useFormat();
  const { describeDiscount, describeValidity } = useCouponText();

  function describeOption({ coupon, discount, isUsedElsewhere }: CouponOption): string {
    if (discount === 0) return t('coupons.belowMinimum', { amount: format.won(coupon.minOrder) });
    if (isUsedElsewhere) return t('coupons.usedElsewhere');
    return [describeDiscount(coupon), describeValidity({ ...coupon, validDays: null })].join(' · ');
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Stack role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.coupon.id}
            label={option.coupon.name}
            description={describeOption(option)}
            selected={option.coupon.id === selectedId}
            disabled={option.discount === 0}
            onPress={() => onSelect(option.coupon.id)}
            trailing={<DiscountAmount amountWon={option.discount} />}
          />
        ))}
        <RadioRow label={t('coupons.unused')} selected={selectedId === null} onPress={() => onSelect(null)} />
      </Stack>
    </Sheet>
  );
}
