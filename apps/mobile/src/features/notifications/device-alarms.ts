import { DAY_MS } from '@mall/core/time/durations';
import { getServerNow } from '../../platform/api';
import { getDeviceServices, type LocalNotification } from '../../platform/device';
import { createAccountStore } from '../../platform/session';

export interface DeviceAlarm {
  notification: LocalNotification;
  dueAt: Date;
}

/** The system forgets an alarm once it has rung, so one that is listed here but not pending there has rung. */
const useAlarmHistory = createAccountStore<{ alarms: { id: string; dueAtMs: number }[] }>('alarm-history', {
  alarms: [],
});

/** An alarm and the server's notice of the same event share this id. */
export function getLocalNotificationId({ message, id }: { message: string; id: string }): string {
  return `${message}:${id}`;
}

/** Makes `alarms` the pending alarms whose ids start with `idPrefix`. */
export async function replaceDeviceAlarms(idPrefix: string, alarms: DeviceAlarm[]): Promise<void> {
  const { notifications } = getDeviceServices();
  const nowMs = getServerNow().getTime();
  const futureAlarms = alarms.filter(({ dueAt }) => dueAt.getTime() > nowMs);
  const obsoleteIds = (await notifications.getScheduledIds()).filter(
    (id) => id.startsWith(idPrefix) && !alarms.some(({ notification }) => notification.id === id),
  );

  const added = futureAlarms.map(({ notification, dueAt }) => ({
    id: notification.id,
    dueAtMs: dueAt.getTime(),
  }));
  const changedIds = new Set([...obsoleteIds, ...added.map(({ id }) => id)]);
  await Promise.all([
    ...obsoleteIds.map((id) => notifications.cancel(id)),
    ...futureAlarms.map(({ notification, dueAt }) => notifications.schedule(notification, dueAt)),
  ]);
  useAlarmHistory.setState((history) => ({
    alarms: [
      ...history.alarms.filter(({ id, dueAtMs }) => !changedIds.has(id) && dueAtMs > nowMs - DAY_MS),
      ...added,
    ],
  }));
}

/** Shows a notice from the server, unless the alarm for it has already rung. An alarm that is still pending is cancelled. */
export async function showOnce(notification: LocalNotification): Promise<void> {
  const { notifications } = getDeviceServices();
  if (useAlarmHistory.getState().alarms.some(({ id }) => id === notification.id)) {
    const pendingIds = await notifications.getScheduledIds();
    if (!pendingIds.includes(notification.id)) return;
    await notifications.cancel(notification.id);
  }
  await notifications.show(notification);
}
