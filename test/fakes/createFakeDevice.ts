import type { Device, HapticFeedback } from '~/adapters/device/types';

export interface FakeDevice extends Device {
  playedHaptics: HapticFeedback[];
  setPreferredLanguages(languages: string[]): void;
  isSplashScreenVisible(): boolean;
  /** Reaches only what intercepts the button, such as an open sheet, and not the navigator. */
  pressBackButton(): void;
}

export function createFakeDevice(): FakeDevice {
  const playedHaptics: HapticFeedback[] = [];
  let preferredLanguages = ['en'];
  let isSplashScreenVisible = true;
  let backButtonHandlers: (() => void)[] = [];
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
    pressBackButton: () => backButtonHandlers.at(-1)?.(),
    setPreferredLanguages(languages) {
      preferredLanguages = languages;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
