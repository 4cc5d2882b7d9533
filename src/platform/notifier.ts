import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission } from './notifier-types';

const CHANNEL = 'reminders';

// Without a handler, one that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Reminders`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets a channel be turned off while the app stays allowed. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<Permission> {
  if (status === 'granted') return (await isChannelOff()) ? 'denied' : 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Only Android lists a trigger with its moment. */
const alarmTimeOf = (trigger: Notifications.NotificationTrigger): unknown =>
  trigger && 'value' in trigger ? trigger.value : null;

export const notifier: Notifier = {
  worksWhileClosed: true,

  permission: () => Notifications.getPermissionsAsync().then(permissionOf),

  async ask() {
    // Android shows its question only once a channel exists.
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(notices, passed) {
    const wanted = new Set(notices.map((notice) => notice.id));
    for (const { identifier, trigger } of await Notifications.getAllScheduledNotificationsAsync()) {
      const isLate = passed.some(({ id, at }) => id === identifier && at.getTime() === alarmTimeOf(trigger));
      if (!wanted.has(identifier) && !isLate)
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    await createChannel();
    // Those on the list are scheduled again too, since on Android the list can outlive its alarms.
    for (const { id, itemId, title, body, at } of notices) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { itemId } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      }).catch((error: unknown) => {
        // iOS refuses a time that has passed, in whole seconds. The later ones must still be scheduled.
        if (at.getTime() > Date.now() + 1000) throw error;
      });
    }
  },

  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null) => {
      const itemId = response?.notification.request.content.data?.itemId;
      if (typeof itemId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(itemId);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
