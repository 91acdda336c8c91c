import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import type en from './src/i18n/locales/en.json';

const APP_ID = 'org.vanika.app';
const BRAND_COLOR = '#007A45';
const SPLASH_COLORS = { light: '#F5EBD9', dark: '#1F1814' };

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

/** iOS shows these texts in its permission prompts, in the phone's language. */
function readPermissionPrompts(language: string) {
  const localeFile = path.join(LOCALES_DIRECTORY, `${language}.json`);
  const { permissionPrompts }: typeof en = JSON.parse(readFileSync(localeFile, 'utf8'));
  return {
    NSCameraUsageDescription: permissionPrompts.camera,
    NSPhotoLibraryUsageDescription: permissionPrompts.photos,
    NSLocationWhenInUseUsageDescription: permissionPrompts.location,
  };
}

const languages = readdirSync(LOCALES_DIRECTORY).map((file) => path.basename(file, '.json'));

const config: ExpoConfig = {
  name: 'Vanika',
  slug: 'vanika',
  scheme: 'vanika',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: readPermissionPrompts(language) }]),
  ),
  ios: {
    infoPlist: readPermissionPrompts('en'),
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
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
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
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    'expo-font',
    'expo-image',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
