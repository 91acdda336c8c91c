import type { AppDriver } from '../browser/AppDriver';
import type { DeviceOptions } from '../browser/openDevice';

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Omit<DeviceOptions, 'pixelRatio'> {
  /** Unique within the file. The capture is named `<file>-<name>`. */
  name: string;
  /** A tab or a stack route. Defaults to the screen that the app opens on. */
  route?: string;
  params?: object;
  steps?(app: AppDriver): Promise<void>;
  /** Replays the scene for each capture, for a state that does not last, such as a toast. */
  isTransient?: boolean;
}
