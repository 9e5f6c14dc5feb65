import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Address } from '@mall/core/contract/addresses';
import { api, useIdempotencyKey } from '../../platform/api';
import { showErrorToast } from '../../ui/toast';

export const addressBookKey = ['addresses'];

/** The address last added or shipped to comes first. */
export function useAddresses() {
  return useQuery({
    queryKey: addressBookKey,
    queryFn: ({ signal }) => api.get('/api/addresses', { signal }),
    select: (addressBook) => addressBook.addresses,
  });
}

/** Edits the address `id`, or adds one where `id` is undefined. */
export function useSaveAddress(id: string | undefined) {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  return useMutation({
    mutationFn: (body: Address) =>
      id
        ? api.put('/api/addresses/{id}', { params: { path: { id } }, body })
        : withIdempotencyKey(body, (header) => api.post('/api/addresses', { params: { header }, body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressBookKey }),
  });
}

export function useDeleteAddress() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/api/addresses/{id}', { params: { path: { id } } }),
    onSuccess: (addressBook) => queryClient.setQueryData(addressBookKey, addressBook),
    onError: showErrorToast,
  });
}
