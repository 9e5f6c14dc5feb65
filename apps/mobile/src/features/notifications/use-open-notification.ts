import { notificationSchema } from '@mall/core/contract/notifications';
import { navigationRef } from '../../platform/navigation';
import { useMarkRead } from './queries';
import { notificationTargets } from './targets';

const targetSchema = notificationSchema.pick({ type: true, id: true });

/** Returns the handler of a tap. Its payload is unchecked: another version of the app or server may have written it. */
export function useOpenNotification() {
  const markRead = useMarkRead();

  return (payload: Record<string, unknown>) => {
    const { sequence } = payload;
    if (typeof sequence === 'number') markRead.mutate({ firstSequence: sequence, lastSequence: sequence });

    const target = targetSchema.safeParse(payload).data;
    if (target) notificationTargets[target.type].open(target.id);
    else navigationRef.navigate('Inbox');
  };
}
