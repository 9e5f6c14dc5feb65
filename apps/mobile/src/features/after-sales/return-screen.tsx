import type { ScreenProps } from '../../platform/navigation';
import { ClaimScreen } from './claim-screen';

export default function ReturnScreen({ route }: ScreenProps<'ReturnOrder'>) {
  return <ClaimScreen orderId={route.params.orderId} kind="return" />;
}
