import type { AppDriver } from '../browser/AppDriver';
import type { InstallOptions } from '../browser/openDevice';

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends InstallOptions {
  /** Unique within the file. The capture is named `<file>-<name>`. */
  name: string;
  steps?(app: AppDriver): Promise<void>;
  /** Replays the scene for each capture, for a state that does not last, such as a toast. */
  isTransient?: boolean;
  /** Skips the overflow check, for text that is meant to leave the screen, such as a swiped row. */
  allowsOverflow?: boolean;
}
