import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'org.vanika.app';
const BRAND_COLOR = '#007A45';
const SPLASH_COLORS = { light: '#F5EBD9', dark: '#1F1814' };

const config: ExpoConfig = {
  name: 'Vanika',
  slug: 'vanika',
  scheme: 'vanika',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundColor: SPLASH_COLORS.light,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: SPLASH_COLORS.light,
        dark: {
          image: './assets/images/splash-icon-dark.png',
          backgroundColor: SPLASH_COLORS.dark,
        },
      },
    ],
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
