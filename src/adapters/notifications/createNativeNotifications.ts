import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionStatus } from '../permissions/toPermissionStatus';
import { ALERTS_CHANNEL_ID, type Notifications, type PushData } from './types';

function getPushData(notification: ExpoNotifications.Notification): PushData {
  return notification.request.content.data ?? {};
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(toPermissionStatus),
    async registerChannel(displayName) {
      if (Platform.OS !== 'android') return;
      await ExpoNotifications.setNotificationChannelAsync(ALERTS_CHANNEL_ID, {
        name: displayName,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
    },
    async getPushToken() {
      const projectId: unknown =
        Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;
      if (typeof projectId !== 'string' || projectId === '') return null;
      return (await ExpoNotifications.getExpoPushTokenAsync({ projectId })).data;
    },
    consumeLaunchNotification() {
      const response = ExpoNotifications.getLastNotificationResponse();
      if (!response) return null;
      ExpoNotifications.clearLastNotificationResponse();
      return getPushData(response.notification);
    },
    subscribeToReceived(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener((notification) =>
        listener(getPushData(notification)),
      );
      return () => subscription.remove();
    },
    subscribeToOpened(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
        // Otherwise `consumeLaunchNotification` would report this tap a second time.
        ExpoNotifications.clearLastNotificationResponse();
        listener(getPushData(response.notification));
      });
      return () => subscription.remove();
    },
  };
}
