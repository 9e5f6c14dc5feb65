import { MAX_SPREADSHEET_BYTES, type ImportOptions } from '@mall/core/contract/spreadsheets';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, ApiError, sendLongRequest, type ApiResponse } from '../../../platform/api';
import type { LocalFile } from '../../../platform/device';
import { showErrorToast } from '../../../ui/toast';

const PROGRESS_INTERVAL_MS = 700;

export const IMPORTS_QUERY_KEY = ['staff', 'imports'];
export const EXPORTS_QUERY_KEY = ['staff', 'shipment-exports'];

export type SpreadsheetImport = ApiResponse<'/api/staff/imports/{id}'>;

export async function uploadSpreadsheet({ name: fileName, blob }: LocalFile, options: ImportOptions) {
  if (blob.size > MAX_SPREADSHEET_BYTES) {
    throw new ApiError({
      code: 'spreadsheetTooLarge',
      message: `The file exceeds ${MAX_SPREADSHEET_BYTES} bytes`,
    });
  }
  const body = new FormData();
  body.append('file', blob);
  return api.post('/api/staff/imports', {
    params: { query: { ...options, fileName } },
    body,
    fetch: sendLongRequest,
  });
}

/** Polls while the import is being applied, and refreshes the app's other data when that ends. */
export function useImport(id: string) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...IMPORTS_QUERY_KEY, id],
    queryFn: () => api.get('/api/staff/imports/{id}', { params: { path: { id } } }),
    refetchInterval: ({ state }) => state.data?.status === 'applying' && PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });
  const isApplying = query.data?.status === 'applying';
  useEffect(
    () => (isApplying ? () => void queryClient.invalidateQueries() : undefined),
    [isApplying, queryClient],
  );
  return query;
}

export function useApplyImport(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/api/staff/imports/{id}/apply', { params: { path: { id } } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY }),
    onError: showErrorToast,
  });
}
