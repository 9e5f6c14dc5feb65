import { useFormat } from '../../ui/format';
import { usePaymentStrings } from '../payments/strings';
import type { ProductCardData } from './queries';
import { useOfferStrings } from './strings';

/** Puts a product's prices and delivery into words, for labels and for screen readers. */
export function useOfferText() {
  const t = useOfferStrings();
  const translatePayment = usePaymentStrings();
  const format = useFormat();

  function describeConditions({ maxBenefit }: ProductCardData): string {
    if (maxBenefit.paymentMethod === null)
      return t(maxBenefit.couponDiscount > 0 ? 'conditions.coupon' : 'conditions.none');
    const method = translatePayment(`method.${maxBenefit.paymentMethod}`);
    return t(maxBenefit.couponDiscount > 0 ? 'conditions.both' : 'conditions.method', { method });
  }

  function describeSalePrice({ listPrice, salePrice, discountPercent }: ProductCardData): string {
    if (discountPercent === 0) return format.won(salePrice);
    return t('spokenDiscount', {
      listPrice: format.won(listPrice),
      salePrice: format.won(salePrice),
      percent: discountPercent,
    });
  }

  function describeMaxBenefit(product: ProductCardData): string {
    return `${t('maxBenefitPrice')} ${format.won(product.maxBenefit.price)}, ${describeConditions(product)}`;
  }

  function describeArrival(deliveryDate: string): string {
    return t('arrives', { day: format.relativeDay(deliveryDate) });
  }

  function describeShippingFee(shippingFee: number): string {
    return shippingFee === 0 ? t('freeShipping') : t('shippingFee', { amount: format.won(shippingFee) });
  }

  return {
    describeConditions,
    describeSalePrice,
    describeMaxBenefit,
    describeArrival,
    describeShippingFee,
  };
}
