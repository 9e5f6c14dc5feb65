import { navigationRef } from '../../platform/navigation';
import { useMarkRead } from './queries';
import { findNotificationTarget } from './targets';

/** Returns the handler of a tap. Its payload is unchecked: another version of the app or server may have written it. */
export function useOpenNotification() {
  const markRead = useMarkRead();

  return (payload: Record<string, unknown>) => {
    const { id, sequence } = payload;
    if (typeof sequence === 'number') markRead.mutate({ firstSequence: sequence, lastSequence: sequence });

    const target = findNotificationTarget(payload.type);
    if (target && typeof id === 'string') target.open(id);
    else navigationRef.navigate('Inbox');
  };
}
