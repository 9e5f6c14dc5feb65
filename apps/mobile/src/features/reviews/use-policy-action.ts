import { useAppNavigation } from '../../platform/navigation';
import type { Action } from '../../ui/button';
import { useReviewStrings } from './strings';

export function usePolicyAction(): Action {
  const t = useReviewStrings();
  const navigation = useAppNavigation();
  return { label: t('policy'), onPress: () => navigation.navigate('Policy', { kind: 'reviews' }) };
}
