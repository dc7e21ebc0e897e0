import * as Notifications from 'expo-notifications';
import { i18n } from '../libs/i18n.js';

const channelId = 'default';

/** The app's half of the PushService without a vendor: the running app raises each alert itself. */
export function createDeviceAlerts() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Asks for permission if it still can, and resolves to whether alerts are allowed. */
    async register() {
      // Android asks only once a channel exists.
      await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t('appName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    show: ({ id, text, link }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body: text, data: { id, link } },
        trigger: { channelId },
      }),

    /** Calls `open({ id, link })` for each tapped alert, also the one that started the app. */
    onOpen(open) {
      function answer(response) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        open(response.notification.request.content.data);
      }
      answer(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(answer);
      return () => subscription.remove();
    },
  };
}
