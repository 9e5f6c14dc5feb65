import type { LiveEvent } from '@mall/core/contract/live';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../platform/api';
import { useTopic } from '../../platform/socket';
import type { ProductCardData } from '../offers/queries';
import type { LiveDetail, LiveState } from './queries';

interface Updates {
  state?: LiveState;
  productsById?: Record<string, ProductCardData>;
}

function applyUpdates(detail: LiveDetail, { state = detail.state, productsById }: Updates): LiveDetail {
  const products = state.productIds.flatMap(
    (id) => productsById?.[id] ?? detail.products.find((product) => product.id === id) ?? [],
  );
  return { state, products };
}

/** A stream and its products, kept current by its room. Events lie over the fetched data, so a slow response cannot undo one. */
export function useLiveDetail(id: string) {
  const queryClient = useQueryClient();
  const [updates, setUpdates] = useState<Updates>({});
  const queryKey = ['live-streams', 'detail', id];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get('/api/live-streams/{id}', { params: { path: { id } }, signal }),
    select: (detail) => applyUpdates(detail, updates),
    gcTime: 0,
  });

  async function catchUp() {
    queryClient.setQueryData(queryKey, query.data);
    setUpdates({});
    // A request from before the subscription could miss a change.
    await queryClient.cancelQueries({ queryKey });
    await query.refetch();
  }

  function applyEvent(event: LiveEvent) {
    if (event.type === 'state') setUpdates((current) => ({ ...current, state: event.state }));
    if (event.type === 'product') {
      const { product } = event;
      setUpdates((current) => ({
        ...current,
        productsById: { ...current.productsById, [product.id]: product },
      }));
    }
  }

  useTopic<LiveEvent>(`live:${id}`, {
    onSubscribed: () => void catchUp(),
    onEvents: (events) => events.forEach(applyEvent),
  });
  return query;
}
