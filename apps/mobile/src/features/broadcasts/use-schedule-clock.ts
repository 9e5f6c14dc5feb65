import { getBroadcastStatus, type TimeSlot } from '@mall/core/broadcasts/schedule';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServerNow } from '../../platform/api';

/**
 * The server's time, updated on the minute. `refetch` runs when one of `broadcasts` starts or ends, because
 * staff may have extended it and its coupons begin and expire with it.
 */
export function useScheduleClock(broadcasts: TimeSlot[] | undefined, refetch: () => unknown): Date {
  const now = useServerNow();
  const previousNowRef = useRef(now);

  const handleTick = useEffectEvent((currentNow: Date) => {
    const previousNow = previousNowRef.current;
    previousNowRef.current = currentNow;
    if (
      broadcasts?.some(
        (slot) => getBroadcastStatus(slot, previousNow) !== getBroadcastStatus(slot, currentNow),
      )
    )
      void refetch();
  });
  useEffect(() => handleTick(now), [now]);

  return now;
}
