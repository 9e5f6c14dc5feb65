import type { ScreenProps } from '../../platform/navigation';
import { CheckoutForm } from './checkout-form';

export default function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  return <CheckoutForm params={route.params} />;
}
