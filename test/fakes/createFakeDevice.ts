import type { Device } from '~/adapters/device/types';

export interface FakeDevice extends Device {
  /** Returns whether a handler, such as an open sheet, consumed the press. The navigator gets none. */
  pressBackButton(): boolean;
}

export function createFakeDevice(): FakeDevice {
  let backButtonHandlers: (() => boolean)[] = [];

  return {
    appVersion: '1.0.0',
    getPreferredLanguages: () => ['en'],
    playHaptic: () => {},
    hideSplashScreen: () => {},
    setColorScheme: () => {},
    interceptBackButton(onPress) {
      backButtonHandlers.push(onPress);
      return () => {
        backButtonHandlers = backButtonHandlers.filter((handler) => handler !== onPress);
      };
    },
    pressBackButton: () => [...backButtonHandlers].reverse().some((handler) => handler()),
  };
}
