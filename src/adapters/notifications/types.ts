import type { PermissionControl } from '../permissions/types';

/** The `data` object of a push message. It comes from the network, so the caller validates it. */
export type PushData = Record<string, unknown>;

/** The `channelId` that the server must send. Android displays nothing for an unknown one. */
export const ALERTS_CHANNEL_ID = 'alerts';

export interface Notifications extends PermissionControl {
  /** Creates or renames the Android channel. Android 13 shows no permission prompt without one. */
  registerChannel(displayName: string): Promise<void>;
  /** Needs the permission and a network. Null when the build has no EAS project id. */
  getPushToken(): Promise<string | null>;
  /** Returns, once, the data of the notification whose tap launched the app. */
  consumeLaunchNotification(): PushData | null;
  /** Reports notifications that arrive in the foreground. Returns a function that unsubscribes. */
  subscribeToReceived(listener: (data: PushData) => void): () => void;
  /** Reports taps while the app is running. Returns a function that unsubscribes. */
  subscribeToOpened(listener: (data: PushData) => void): () => void;
}
