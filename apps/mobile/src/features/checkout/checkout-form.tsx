import { useState, type ComponentProps } from 'react';
import { getSkuId } from '@mall/core/cart/cart-lines';
import type { PlaceOrderInput } from '@mall/core/contract/checkout';
import type { PaymentMethod } from '@mall/core/contract/fields';
import { decodeCheckoutLines } from '@mall/core/orders/checkout-params';
import type { CouponChoice } from '@mall/core/pricing/types';
import { useIsOnline } from '../../platform/api';
import type { RouteParams } from '../../platform/navigation/routes';
import { FormError } from '../../ui/form/form-error';
import { Divider } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RecipientSection, useRecipientForm } from '../gifts/recipient-section';
import { AmountBreakdown } from '../orders/amount-breakdown';
import { UnfinishedPaymentNotice } from '../orders/unfinished-payment-notice';
import { AddressSection, useAddressChoice } from './address-section';
import { CouponSection } from './coupon-section';
import { ItemsSection } from './items-section';
import { MethodSection } from './method-section';
import { PayBar } from './pay-bar';
import { refreshCheckout, useQuote, type Quote } from './queries';
import { ShortLinesSection } from './short-lines-section';
import { useCheckoutStrings } from './strings';
import { usePayment } from './use-payment';

interface CheckoutFormProps extends Pick<ComponentProps<typeof Screen>, 'actions' | 'hideBack'> {
  params: RouteParams['Checkout'];
}

export function CheckoutForm({ params, ...screenProps }: CheckoutFormProps) {
  const t = useCheckoutStrings();
  const isOnline = useIsOnline();
  const [lines, setLines] = useState(() => decodeCheckoutLines(params.lines));
  // While these are undefined, the server chooses.
  const [coupons, setCoupons] = useState<CouponChoice[]>();
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>();
  const addressChoice = useAddressChoice();
  const payment = usePayment(params.orderId);
  const quoteQuery = useQuote({ lines, coupons, paymentMethod }, payment.mayBeHeld);
  const isQuoteOutdated = quoteQuery.isFetching && quoteQuery.isStale;
  const isLocked = payment.isPaying || !isOnline;

  function changeQuantity(skuId: string, qty: number) {
    setLines(lines.map((line) => (getSkuId(line) === skuId ? { ...line, qty } : line)));
  }

  function payQuote(quote: Quote, destination: Pick<PlaceOrderInput, 'addressId' | 'gift'>) {
    payment.payOrder({
      lines: lines.filter((line) => !quote.shortLines.some(({ skuId }) => skuId === getSkuId(line))),
      coupons: quote.coupons,
      paymentMethod: quote.paymentMethod,
      expectedTotal: quote.total,
      isFromCart: params.fromCart ?? false,
      ...destination,
    });
  }

  const recipientForm = useRecipientForm(params.isGift ? params.orderId : undefined, (gift) => {
    if (quoteQuery.data) payQuote(quoteQuery.data, { gift });
  });

  function handlePay(quote: Quote) {
    if (params.isGift) recipientForm.submit();
    else if (addressChoice.address) payQuote(quote, { addressId: addressChoice.address.id });
    else addressChoice.openSheet();
  }

  return (
    <Screen
      {...screenProps}
      title={t('title')}
      bottomBar={
        <>
          <FormError form={recipientForm} />
          <PayBar
            quote={quoteQuery.data}
            isQuoteOutdated={isQuoteOutdated}
            payment={payment}
            onPay={handlePay}
          />
        </>
      }
    >
      <QueryView query={quoteQuery}>
        {(quote) => (
          <>
            {quote.unknownAttemptId !== null && !payment.isPaying && (
              <Section>
                <UnfinishedPaymentNotice attemptId={quote.unknownAttemptId} onResolved={refreshCheckout} />
              </Section>
            )}
            {quote.shortLines.length > 0 && (
              <ShortLinesSection
                lines={quote.shortLines}
                disabled={isLocked}
                onChangeQuantity={changeQuantity}
              />
            )}
            {quote.groups.length > 0 && (
              <>
                {params.isGift ? (
                  <RecipientSection form={recipientForm} disabled={isLocked} />
                ) : (
                  <AddressSection choice={addressChoice} disabled={isLocked} />
                )}
                <Divider band />
                <ItemsSection
                  groups={quote.groups}
                  disabled={isLocked}
                  onChangeQuantity={params.fromCart ? undefined : changeQuantity}
                />
                <Divider band />
                <CouponSection
                  quote={quote}
                  isBest={coupons === undefined}
                  disabled={isLocked}
                  onChange={setCoupons}
                />
                <Divider band />
                <MethodSection
                  methods={quote.methods}
                  value={isQuoteOutdated ? (paymentMethod ?? quote.paymentMethod) : quote.paymentMethod}
                  disabled={isLocked}
                  onChange={setPaymentMethod}
                />
                <Section title={t('amounts')} gap={20}>
                  <AmountBreakdown amounts={quote} />
                  <Text variant="small" color="textMuted">
                    {t('terms')}
                  </Text>
                </Section>
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
