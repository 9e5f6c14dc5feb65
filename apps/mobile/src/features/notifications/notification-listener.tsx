import type { UserEvent } from '@mall/core/contract/notifications';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getDeviceServices } from '../../platform/device';
import { useSession } from '../../platform/session';
import { useTopic } from '../../platform/socket';
import { INBOX_KEY } from './queries';
import { findNotificationTarget, notificationTargets } from './targets';
import { useAlerts } from './use-alerts';
import { useOpenNotification } from './use-open-notification';

function MemberListener({ userId }: { userId: string }) {
  const queryClient = useQueryClient();
  const topic = `user:${userId}` as const;
  const hasSubscribedRef = useRef(false);

  function refreshQueries(targets: { queryKeys: QueryKey[] }[]) {
    for (const queryKey of new Set([INBOX_KEY, ...targets.flatMap((target) => target.queryKeys)]))
      void queryClient.invalidateQueries({ queryKey });
  }

  useTopic<UserEvent>(topic, {
    // After a reconnection, a notification of any type may have been missed.
    onSubscribed: () => {
      refreshQueries(hasSubscribedRef.current ? Object.values(notificationTargets) : []);
      hasSubscribedRef.current = true;
    },
    onEvents: (events) => refreshQueries(events.flatMap(({ type }) => findNotificationTarget(type) ?? [])),
  });
  useAlerts(topic);
  return null;
}

/** Mounted once navigation is ready, so the tap that launched the app opens its screen too. */
export default function NotificationListener() {
  const { user } = useSession();
  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(() => getDeviceServices().notifications.onTap((payload) => openNotification(payload)), []);
  return user && <MemberListener key={user.id} userId={user.id} />;
}
