import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';

export type Account = ApiResponse<'/api/account'>;

const ACCOUNT_QUERY_KEY = ['account'];

export function useAccountQuery() {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/api/account', { signal }),
  });
}

/** Stays pending until the account has been read again. */
export function useAccountMutation<Body>(mutationFn: (body: Body) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}
