import { MAX_ALARMS } from '@mall/core/notifications/alarm-limit';
import { notificationMessages, type MessageKey } from '@mall/core/notifications/messages';
import { kindsByType } from '@mall/core/notifications/types';
import { useEffect } from 'react';
import { usePermission } from '../../platform/device';
import { reportError } from '../../platform/error-reports';
import { getLocalNotificationId, replaceDeviceAlarms } from './device-alarms';
import { useNotificationSettings } from './queries';
import { useExactAlarms } from './use-exact-alarms';
import { useMessageText } from './use-message-text';

interface Alarm {
  id: string;
  title: string;
  startsAt: string;
}

/**
 * Keeps `alarms`, soonest first, scheduled on the device, so that they ring while the app is closed.
 * The server's own `message` for the same id then makes no second alert. For members only.
 */
export function useDeviceAlarms(message: MessageKey, alarms: Alarm[] | undefined): void {
  const getMessageText = useMessageText();
  const isPermitted = usePermission('notifications').state === 'granted';
  const { type } = notificationMessages[message];
  const isMuted = useNotificationSettings().data?.mutedKinds.includes(kindsByType[type]);
  // An alarm stays inexact until it is scheduled again.
  const isInexact = useExactAlarms().isDenied;

  useEffect(() => {
    if (!isPermitted || alarms === undefined || isMuted === undefined) return;
    const deviceAlarms = alarms.slice(0, MAX_ALARMS).map(({ id, title, startsAt }) => ({
      dueAt: new Date(startsAt),
      notification: {
        ...getMessageText({ message, params: { title } }),
        id: getLocalNotificationId({ message, id }),
        data: { type, id },
      },
    }));
    replaceDeviceAlarms(`${message}:`, isMuted ? [] : deviceAlarms).catch((error: unknown) =>
      reportError({ error, source: 'Alarms' }),
    );
  }, [message, type, alarms, isPermitted, isMuted, isInexact, getMessageText]);
}
