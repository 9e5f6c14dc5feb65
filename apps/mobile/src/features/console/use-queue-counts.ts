import { QUEUES_TOPIC } from '@mall/core/contract/console';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { useTopic } from '../../platform/socket';

// Covers work that becomes due with time, and a socket that is down.
const POLL_INTERVAL_MS = 60_000;

export function useQueueCounts(): Record<string, number> {
  const { data, refetch } = useQuery({
    queryKey: ['staff', 'queue-counts'],
    queryFn: ({ signal }) => api.get('/api/staff/queue-counts', { signal }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const refreshCounts = () => void refetch();
  useTopic(QUEUES_TOPIC, { onEvents: refreshCounts, onSubscribed: refreshCounts });
  return data?.counts ?? {};
}
