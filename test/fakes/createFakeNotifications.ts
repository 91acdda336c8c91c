import { randomUUID } from 'node:crypto';

import type { Connectivity } from '~/adapters/connectivity/types';
import type { Notifications, PushData } from '~/adapters/notifications/types';

import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './createFakePermission';

export interface FakeNotifications extends Notifications, FakePermission {
  pushToken: string;
  openNotification(data: PushData): void;
  /** Call before mounting the app, to simulate a cold start from a tap. */
  setLaunchNotification(data: PushData): void;
  removeListeners(): void;
}

export function createFakeNotifications(connectivity: Connectivity): FakeNotifications {
  const opened = createEmitter<PushData>();
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  let launchData: PushData | null = null;
  return {
    ...createFakePermission('undetermined'),
    pushToken,
    registerChannel: async () => {},
    async getPushToken() {
      if (!connectivity.getState().isOnline) throw new TypeError('Network request failed');
      return pushToken;
    },
    consumeLaunchNotification() {
      const data = launchData;
      launchData = null;
      return data;
    },
    subscribeToReceived: () => () => {},
    subscribeToOpened: opened.subscribe,
    openNotification: opened.emit,
    setLaunchNotification(data) {
      launchData = data;
    },
    removeListeners: opened.removeListeners,
  };
}
