import type { ScreenProps } from '../../platform/navigation';
import { ClaimScreen } from './claim-screen';

export default function CancelScreen({ route }: ScreenProps<'CancelOrder'>) {
  return <ClaimScreen orderId={route.params.orderId} kind="cancellation" />;
}
