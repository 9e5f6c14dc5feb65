import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { PaymentFailureNotice } from '../payments/payment-failure-notice';
import { usePaymentStrings } from '../payments/strings';
import type { Quote } from './queries';
import { useCheckoutStrings } from './strings';
import type { Payment } from './use-payment';

interface PayBarProps {
  quote: Quote | undefined;
  isQuoteOutdated: boolean;
  payment: Payment;
  onPay: (quote: Quote) => void;
}

function PayButton({ quote, isQuoteOutdated, payment, onPay }: PayBarProps) {
  const t = useCheckoutStrings();
  const format = useFormat();
  if (!quote || quote.groups.length === 0)
    return <Button label={t('pay')} disabled requiresNetwork onPress={() => undefined} />;

  const totalLabel = t(quote.shortLines.length > 0 ? 'payRest' : 'payTotal', {
    total: format.won(quote.total),
  });
  return (
    <Button
      label={payment.isPaying ? t('paying') : totalLabel}
      loading={payment.isPaying || isQuoteOutdated}
      disabled={lacksMethod(quote)}
      requiresNetwork
      onPress={() => onPay(quote)}
    />
  );
}

function lacksMethod(quote: Quote): boolean {
  return quote.paymentMethod === null && quote.total > 0;
}

/** Errors show here rather than in the form, so that they are in view wherever it is scrolled to. */
export function PayBar(props: PayBarProps) {
  const t = useCheckoutStrings();
  const tPayment = usePaymentStrings();
  const { quote, payment } = props;
  return (
    <>
      <ErrorNotice error={payment.error} />
      {payment.attempt && <PaymentFailureNotice status={payment.attempt.status} />}
      {payment.isPaying && payment.isOutcomeOverdue && <Notice message={t('checking')} />}
      {quote && lacksMethod(quote) && <Notice tone="warning" message={t('noMethods')} />}
      {quote?.paymentMethod && quote.total > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('payingBy', { method: tPayment(`method.${quote.paymentMethod}`) })}
        </Text>
      )}
      <PayButton {...props} />
    </>
  );
}
