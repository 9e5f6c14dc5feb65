import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';

export type Membership = ApiResponse<'/api/membership'>;
export type LevelBenefits = ApiResponse<'/api/membership/levels'>[number];

export function useMembership() {
  const { user } = useSession();
  return useQuery({
    queryKey: ['membership', 'own'],
    queryFn: ({ signal }) => api.get('/api/membership', { signal }),
    enabled: user !== null,
    // Every payment and refund changes it, so it is read again whenever its screen regains focus.
    subscribed: useIsFocused(),
    staleTime: 0,
    ...persistedQuery,
  });
}

export function useLevelBenefits() {
  return useQuery({
    queryKey: ['membership', 'levels'],
    queryFn: ({ signal }) => api.get('/api/membership/levels', { signal }),
    ...persistedQuery,
  });
}
