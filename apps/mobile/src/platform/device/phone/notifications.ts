import * as Notifications from 'expo-notifications';
import { defineStrings } from '../../i18n';
import { toPermissionState, toPromptResult } from '../permission-state';
import type { LocalNotification, NotificationsService } from '../services';

const CHANNEL_ID = 'default';

const { translate } = defineStrings('notification-channel', {
  ko: { name: '방송·주문 알림' },
  en: { name: 'Broadcasts and orders' },
});

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android needs a channel before it prompts for permission. The call does nothing on iOS. */
async function createChannel() {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('name'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleIfPermitted(
  { id, ...content }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger,
  });
}

function subscribeToTaps(listener: (data: LocalNotification['data']) => void) {
  let lastTapKey: string | undefined;

  function handleTap({ notification }: Notifications.NotificationResponse) {
    // The tap that launched the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data ?? {});
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) handleTap(launchTap);
  return () => subscription.remove();
}

export const notifications: NotificationsService = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createChannel();
    return toPromptResult(await Notifications.requestPermissionsAsync());
  },
  show: (notification) => scheduleIfPermitted(notification, { channelId: CHANNEL_ID }),
  schedule: (notification, date) =>
    scheduleIfPermitted(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    }),
  canScheduleExactly: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestExactScheduling: async () => {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
  getScheduledIds: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  clearAll: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap: subscribeToTaps,
};
