import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import type { Notifier } from './types';

const CHANNEL_ID = 'alerts';

// Without a handler nothing shows while the app is in front, and without sound Android drops the banner.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Setting it again only renames it, so its name follows the language. */
const setChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance: Notifications.AndroidImportance.HIGH });

export const notifier: Notifier = {
  async isAllowed() {
    const [permission, channel] = await Promise.all([
      Notifications.getPermissionsAsync(),
      Notifications.getNotificationChannelAsync(CHANNEL_ID),
    ]);
    // `granted` can be true while notifications are switched off; `status` cannot.
    return (
      permission.status === Notifications.PermissionStatus.GRANTED &&
      channel?.importance !== Notifications.AndroidImportance.NONE
    );
  },

  async ask(channelName) {
    // Android 13 prompts only once a channel exists.
    await setChannel(channelName);
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    if (canAskAgain) await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  onPermissionChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },

  async show({ id, title, body, data, channelName }) {
    await setChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(listener) {
    const take = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
