export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Device {
  appVersion: string;
  /** ISO 639 codes (`hi`, `en`), most preferred first. */
  getPreferredLanguages(): string[];
  playHaptic(feedback: HapticFeedback): void;
  /** The splash screen stays visible until this is called. */
  hideSplashScreen(): void;
}
