import type { Notifications } from '~/adapters/notifications/types';
import type { PermissionStatus } from '~/adapters/permissions/types';

const PERMISSION_KEY = 'preview:notification-permission';

async function getPermission(): Promise<PermissionStatus> {
  return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined';
}

/** Behaves as a build without an EAS project id: the permission can be granted, no push arrives. */
export function createPreviewNotifications(): Notifications {
  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    registerChannel: async () => {},
    getPushToken: async () => null,
    consumeLaunchNotification: () => null,
    subscribeToReceived: () => () => {},
    subscribeToOpened: () => () => {},
  };
}
