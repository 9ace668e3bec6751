import * as Notifications from 'expo-notifications';
import type { ReminderPermission, ReminderScheduler } from '@/services/device/device';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const phoneReminders: ReminderScheduler = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, at, target } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: target },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId: CHANNEL_ID,
        },
      });
    }
  },
};
