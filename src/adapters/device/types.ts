export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Device {
  appVersion: string;
  /** ISO 639 codes (`hi`, `en`), most preferred first. */
  getPreferredLanguages(): string[];
  playHaptic(feedback: HapticFeedback): void;
  /** The splash screen stays visible until this is called. */
  hideSplashScreen(): void;
  /** Makes the system's dialogs and pickers match the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /**
   * Offers presses of Android's back button to `onPress` until the returned function is called. The
   * newest handler is first; one that returns false passes the press on.
   */
  interceptBackButton(onPress: () => boolean): () => void;
}
