import { targetSchema } from '@bekal/core/api/targets';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n/i18n';
import type { Reminder, ReminderPermission, ReminderScheduler } from '@/services/device/device';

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

let lastReplacement = Promise.resolve();

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` decides rather than `status`. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs the channel before it prompts for permission or shows a reminder. iOS ignores it. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('inbox:reminders.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) await Notifications.dismissAllNotificationsAsync();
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
}

export const phoneReminders: ReminderScheduler = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  replaceReminders(reminders) {
    // Interleaved replacements would leave reminders of both lists scheduled.
    lastReplacement = lastReplacement
      .catch(() => undefined)
      .then(() => scheduleReminders(reminders));
    return lastReplacement;
  },

  watchOpenedReminders(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const target = targetSchema.safeParse(response?.notification.request.content.data).data;
      Notifications.clearLastNotificationResponse();
      if (target) listener(target);
    }

    // The tap that launched the app precedes this subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
