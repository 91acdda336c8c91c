// What the shell and Chromium's driver know about the page that runs the app.
import type { PermissionStatus } from '~/adapters/permissions/types';
import type { AppRuntime } from '~/shell/createAppRuntime';
import type { Settings } from '~/stores/settingsStore';

import type { Credentials } from '../serverClient';

export const DEVICE_PAGE_PATH = '/?device';

/** The device page without an app, until a driver calls `window.installApp`. */
export const AUTOMATION_PAGE_PATH = `${DEVICE_PAGE_PATH}&automation`;

export const SCREEN_SIZES = {
  '390x844': { width: 390, height: 844 },
  '360x640': { width: 360, height: 640 },
};

export interface ApiFault {
  /** `failing` answers 500, `stalled` never answers, `unreachable` is a network error. */
  mode: 'failing' | 'stalled' | 'unreachable';
  /** Affects the requests whose path starts with this. Defaults to every request. */
  path?: string;
}

export type Permissions = Partial<
  Record<'camera' | 'location' | 'notifications', PermissionStatus>
>;

export interface AutomationSetup {
  apiUrl: string;
  settings: Partial<Settings>;
  credentials?: Credentials;
  /** A tab or a stack route. Defaults to the screen that the app opens on. */
  route?: string;
  params?: object;
  isOffline?: boolean;
  apiFault?: ApiFault;
  permissions?: Permissions;
}

export interface DeviceControls {
  setOnline(isOnline: boolean): void;
  switchToMobileData(): void;
  setApiFault(fault: ApiFault | undefined): void;
}

export interface DeviceAutomation {
  runtime: AppRuntime;
  /** Closes the app and keeps its storage. */
  stopApp(): void;
  /** Starts the stopped app again, and replaces `window.deviceAutomation`. */
  startApp(): Promise<void>;
  navigate(route: string, params?: object): void;
  translate(key: string, values: object): string;
  /** Resolves once requests, queries, maps, images and rendering are all idle. */
  waitUntilIdle(): Promise<void>;
}

declare global {
  interface Window {
    deviceControls?: DeviceControls;
    /** Replaces the running app, if any, with a fresh install. */
    installApp?(setup: AutomationSetup): Promise<void>;
    deviceAutomation?: DeviceAutomation;
  }
}
