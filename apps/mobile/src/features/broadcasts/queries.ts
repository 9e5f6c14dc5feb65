import type { Channel, TimeSlot } from '@mall/core/broadcasts/schedule';
import { useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';
import { useAlarmMutation } from '../notifications/use-alarm-mutation';

export type Schedule = ApiResponse<'/api/broadcasts'>;
export type Broadcast = Schedule['broadcasts'][number];
export type Airing = Omit<Broadcast, 'products'>;

const ALARMS_KEY = ['broadcast-alarms'];

export function useSchedule(period: TimeSlot<Date>, channel?: Channel) {
  const query = { startsAt: period.startsAt.toISOString(), endsAt: period.endsAt.toISOString(), channel };
  return useQuery({
    queryKey: ['broadcasts', 'schedule', query],
    queryFn: ({ signal }) => api.get('/api/broadcasts', { params: { query }, signal }),
    // Only a channel's day is asked for again, so only that is worth the storage.
    ...(channel && persistedQuery),
  });
}

export function useBroadcast(id: string) {
  return useQuery({
    queryKey: ['broadcasts', 'detail', id],
    queryFn: ({ signal }) => api.get('/api/broadcasts/{id}', { params: { path: { id } }, signal }),
  });
}

export function useAlarms() {
  const { user } = useSession();
  return useQuery({
    queryKey: ALARMS_KEY,
    queryFn: async ({ signal }) => (await api.get('/api/broadcast-alarms', { signal })).items,
    enabled: user !== null,
    // Every row of a timeline reads this as it scrolls in, and the alarm scheduler keeps it current.
    refetchOnMount: false,
  });
}

export function useSetAlarm(id: string) {
  return useAlarmMutation('/api/broadcasts/{id}/alarm', id, ALARMS_KEY);
}
