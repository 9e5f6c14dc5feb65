import type { PaymentMethod } from '@mall/core/contract/fields';
import { RadioRow } from '../../ui/choice';
import { useFormat } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { useOrderStrings } from '../orders/strings';
import { usePaymentStrings } from '../payments/strings';
import { DiscountAmount } from './discount-amount';
import type { Quote } from './queries';
import { useCheckoutStrings } from './strings';

type Benefit = Quote['methods'][number]['benefits'][number];

interface MethodSectionProps {
  methods: Quote['methods'];
  value: PaymentMethod | null;
  disabled: boolean;
  onChange: (method: PaymentMethod) => void;
}

export function MethodSection({ methods, value, disabled, onChange }: MethodSectionProps) {
  const t = useCheckoutStrings();
  const tOrder = useOrderStrings();
  const tPayment = usePaymentStrings();
  const format = useFormat();
  if (methods.length === 0) return null;

  function describeBenefit({ discountPercent, maxDiscount, minOrder }: Benefit): string {
    return t(minOrder > 0 ? 'benefitWithMinimum' : 'benefit', {
      percent: discountPercent,
      maxDiscount: format.won(maxDiscount),
      minOrder: format.won(minOrder),
    });
  }

  return (
    <>
      <Section title={tOrder('paymentMethod')}>
        <Stack role="radiogroup" aria-label={tOrder('paymentMethod')}>
          {methods.map(({ method, cardDiscount, benefits }) => (
            <RadioRow
              key={method}
              label={tPayment(`method.${method}`)}
              description={benefits.length > 0 ? benefits.map(describeBenefit).join('\n') : undefined}
              selected={method === value}
              disabled={disabled}
              onPress={() => onChange(method)}
              trailing={<DiscountAmount amountWon={cardDiscount} />}
            />
          ))}
        </Stack>
      </Section>
      <Divider band />
    </>
  );
}
