import type { DeliverySignal, NotificationPayload, UserEvent } from '@mall/core/contract/notifications';
import type { Topic } from '@mall/core/contract/socket';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../platform/api';
import { usePermission } from '../../platform/device';
import { reportError } from '../../platform/error-reports';
import { sendSignal, useTopic } from '../../platform/socket';
import { getLocalNotificationId, showOnce } from './device-alarms';
import { findNotificationTarget } from './targets';
import { useMessageText } from './use-message-text';

/** Shows and acknowledges the notifications of `topic`, and keeps this device registered while it permits them. */
export function useAlerts(topic: Topic): void {
  const getMessageText = useMessageText();
  const permissionState = usePermission('notifications').state;
  const tokenRef = useRef<string>(null);
  // A notification can arrive both over the socket and among the missed ones.
  const alertedSequencesRef = useRef(new Set<number>());

  function showAlert(notification: NotificationPayload) {
    const { type, id, sequence, isRead, isMuted } = notification;
    if (isRead || isMuted || alertedSequencesRef.current.has(sequence)) return;
    alertedSequencesRef.current.add(sequence);
    if (focusManager.isFocused() && findNotificationTarget(type)?.isOnScreen?.(id)) return;
    showOnce({
      ...getMessageText(notification),
      id: getLocalNotificationId(notification),
      data: { type, id, sequence },
    }).catch((error: unknown) => reportError({ error, source: 'Notifications' }));
  }

  function deliverAlerts(notifications: NotificationPayload[]) {
    notifications.forEach(showAlert);
    const token = tokenRef.current;
    const sequence = notifications.at(-1)?.sequence;
    if (token && sequence) sendSignal(topic, { type: 'delivered', token, sequence } satisfies DeliverySignal);
  }

  const { isSubscribed } = useTopic<UserEvent>(topic, {
    onEvents: (events) => deliverAlerts(events.filter((event) => 'sequence' in event)),
  });

  const { mutate: updateRegistration } = useMutation({
    scope: { id: 'device-token' },
    mutationFn: async (isPermitted: boolean) => {
      if (isPermitted) {
        const { token, missed } = await api.put('/api/device-token');
        tokenRef.current = token;
        deliverAlerts(missed);
      } else {
        tokenRef.current = null;
        await api.delete('/api/device-token');
      }
    },
  });

  useEffect(() => {
    const isDecided = permissionState === 'granted' || permissionState === 'denied';
    if (isSubscribed && isDecided) updateRegistration(permissionState === 'granted');
  }, [isSubscribed, permissionState, updateRegistration]);
}
