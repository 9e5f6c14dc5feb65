import type { PolicyKind } from '@mall/core/contract/policies';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { persistedQuery } from '../../platform/query';

export function fetchPolicy(kind: PolicyKind, version?: number) {
  return api.get('/api/policies/{kind}', { params: { path: { kind }, query: { version } } });
}

export function useMallDetails() {
  return useQuery({
    queryKey: ['mall'],
    queryFn: ({ signal }) => api.get('/api/mall', { signal }),
    ...persistedQuery,
  });
}
