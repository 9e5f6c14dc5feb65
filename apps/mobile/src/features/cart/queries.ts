import type { Cart } from '@mall/core/contract/cart';
import { MINUTE_MS } from '@mall/core/time/durations';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';
import { showErrorToast } from '../../ui/toast';
import type { CartEdit } from './cart-edits';
import { guestCart } from './guest-cart';
import { memberCart } from './member-cart';

function useViewerCart() {
  const userId = useSession((session) => session.user?.id);
  const store = userId ? memberCart : guestCart;
  const options = queryOptions({
    queryKey: ['cart', userId ?? 'guest'],
    queryFn: store.load,
    ...persistedQuery,
  });
  return { store, options };
}

export function useCart() {
  return useQuery(useViewerCart().options);
}

export function useCartLineCount(): number {
  const { data: cart } = useQuery({ ...useViewerCart().options, staleTime: MINUTE_MS });
  return cart?.lineCount ?? 0;
}

function useCartMutationOptions() {
  const queryClient = useQueryClient();
  const { queryKey } = useViewerCart().options;
  return {
    // Mutations of one scope run in turn, so quick taps reach the server in order.
    scope: { id: 'cart' },
    onSuccess: async (cart: Cart) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, cart);
    },
    onError: (error: unknown) => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey });
    },
  };
}

export function useAddToCart() {
  const { store } = useViewerCart();
  return useMutation({ ...useCartMutationOptions(), mutationFn: store.addLine });
}

export function useCartEdits() {
  const { store } = useViewerCart();
  const [pendingEdits, setPendingEdits] = useState<CartEdit[]>([]);
  const { mutate: editCart } = useMutation({
    ...useCartMutationOptions(),
    mutationFn: store.saveEdit,
    onMutate: (edit) => setPendingEdits((edits) => [...edits, edit]),
    onSettled: (_cart, _error, edit) =>
      setPendingEdits((edits) => edits.filter((pending) => pending !== edit)),
  });
  return { editCart, pendingEdits };
}
