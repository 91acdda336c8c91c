import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';

import { createNativeDevice } from './createNativeDevice';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ta' }, { languageCode: null }, { languageCode: 'en' }],
}));

test('the splash screen stays until the app hides it', () => {
  const device = createNativeDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  device.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('preferred languages keep their order and skip a locale without a language', () => {
  expect(createNativeDevice().getPreferredLanguages()).toEqual(['ta', 'en']);
});

test('success plays the system success haptic', () => {
  createNativeDevice().playHaptic('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
