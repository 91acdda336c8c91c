import type { Device, HapticFeedback } from '~/adapters/device/types';

export interface FakeDevice extends Device {
  playedHaptics: HapticFeedback[];
  setPreferredLanguages(languages: string[]): void;
  isSplashScreenVisible(): boolean;
  /** Returns whether something, such as an open sheet, took the press. The navigator gets none. */
  pressBackButton(): boolean;
}

export function createFakeDevice(): FakeDevice {
  const playedHaptics: HapticFeedback[] = [];
  let preferredLanguages = ['en'];
  let isSplashScreenVisible = true;
  let backButtonHandlers: (() => boolean)[] = [];
  return {
    appVersion: '1.0.0',
    playedHaptics,
    getPreferredLanguages: () => preferredLanguages,
    playHaptic: (feedback) => void playedHaptics.push(feedback),
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setColorScheme: () => {},
    interceptBackButton(onPress) {
      backButtonHandlers.push(onPress);
      return () => {
        backButtonHandlers = backButtonHandlers.filter((handler) => handler !== onPress);
      };
    },
    pressBackButton: () => [...backButtonHandlers].reverse().some((handler) => handler()),
    setPreferredLanguages(languages) {
      preferredLanguages = languages;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
