import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, BackHandler } from 'react-native';

import type { Device, HapticFeedback } from './types';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Call before the first render, which would otherwise hide the splash screen. */
export function createNativeDevice(): Device {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getPreferredLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    playHaptic(feedback) {
      // A device without a vibrator can reject, and the user's action must not fail with it.
      HAPTIC_PLAYERS[feedback]().catch(() => {});
    },
    hideSplashScreen: () => SplashScreen.hide(),
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', onPress);
      return () => subscription.remove();
    },
  };
}
