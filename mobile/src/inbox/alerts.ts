import type { InboxItem } from '@microdrama/contract';
import * as Notifications from 'expo-notifications';

import { t } from '@/i18n';

import type { Target } from './targets';

const CHANNEL = 'inbox';

// Alerts are raised while the app is open, and the system hides those unless told otherwise.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android drops the banner of an alert that has no sound.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The phone's notification centre. */
export const alerts = {
  /** Asks, unless the user has already answered for good. */
  async obtainPermission(): Promise<boolean> {
    // Android shows its prompt only once a channel exists. iOS ignores this.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('inbox.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
  },

  async show({ id, title, body, targetType, targetId, seriesId }: InboxItem): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id, targetType, targetId, seriesId } satisfies Target },
      trigger: { channelId: CHANNEL },
    });
  },

  async dismissAll(): Promise<void> {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Reports each tap on an alert once, also the one that launched the app. */
  onOpened(handler: (target: Target) => void): () => void {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as Target);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
