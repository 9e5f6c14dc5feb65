import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';

export type Dashboard = ApiResponse<'/api/staff/dashboard'>;
export type BroadcastSales = ApiResponse<'/api/staff/dashboard/broadcasts'>[number];

const REFRESH_INTERVAL_MS = 30_000;

export function useDashboard(dayCount: number) {
  return useQuery({
    queryKey: ['staff', 'dashboard', dayCount],
    queryFn: ({ signal }) => api.get('/api/staff/dashboard', { params: { query: { dayCount } }, signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useBroadcastSales(day: string) {
  return useQuery({
    queryKey: ['staff', 'broadcast-sales', day],
    queryFn: ({ signal }) =>
      api.get('/api/staff/dashboard/broadcasts', { params: { query: { day } }, signal }),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
