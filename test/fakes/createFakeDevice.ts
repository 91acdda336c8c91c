import type { Device, HapticFeedback } from '~/adapters/device/types';

export interface FakeDevice extends Device {
  playedHaptics: HapticFeedback[];
  setPreferredLanguages(languages: string[]): void;
  isSplashScreenVisible(): boolean;
}

export function createFakeDevice(): FakeDevice {
  const playedHaptics: HapticFeedback[] = [];
  let preferredLanguages = ['en'];
  let isSplashScreenVisible = true;
  return {
    appVersion: '1.0.0',
    playedHaptics,
    getPreferredLanguages: () => preferredLanguages,
    playHaptic: (feedback) => void playedHaptics.push(feedback),
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setPreferredLanguages(languages) {
      preferredLanguages = languages;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
