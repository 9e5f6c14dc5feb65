import { useEffect } from 'react';
import { useIsOnline } from '../../platform/api';
import { useSession } from '../../platform/session';
import { outbox, useOutboxStore } from './outbox';
import { POLL_INTERVAL_MS } from './queries';

/** Sends queued messages on any screen: at start-up, when the server answers again, and then at intervals. */
export default function OutboxSender() {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const hasEntries = useOutboxStore(({ entries }) => entries.length > 0);
  const shouldSend = user !== null && isOnline && hasEntries;

  useEffect(() => {
    if (!shouldSend) return;
    void outbox.flushEntries();
    const timer = setInterval(() => void outbox.flushEntries(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldSend]);
  return null;
}
