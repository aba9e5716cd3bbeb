import type { ExpoConfig } from 'expo/config';
import { type Language, LANGUAGES } from '../domain/src/languages.ts';
import { addCatalogue, wordsIn } from '../domain/src/words.ts';
import { palettes } from '../domain/src/tokens.ts';

const APP_ID = process.env.APP_ID ?? 'se.fishingpermits.app';

for (const language of LANGUAGES)
  addCatalogue(language, require(`../domain/locales/${language}.json`));

/** What a phone says when it asks for a permission, and the name under the icon. */
function systemText(language: Language): object {
  const t = wordsIn(language, 'system');
  return {
    ios: {
      CFBundleDisplayName: t('appName'),
      NSCameraUsageDescription: t('camera'),
      NSPhotoLibraryUsageDescription: t('photos'),
      NSLocationWhenInUseUsageDescription: t('location'),
    },
    android: { app_name: t('appName') },
  };
}

const english = wordsIn('en', 'system');

export default {
  name: english('appName'),
  slug: 'fishing-permits',
  scheme: 'fishingpermits',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, systemText(language)])),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // An inspector's cache holds other people's names.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palettes.light.accent },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { output: 'single' },
  // Without this, whatever two screens share goes in one chunk that the first page must load.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: 'production' } }],
    [
      'expo-camera',
      {
        cameraPermission: english('camera'),
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english('location'),
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    // The system's picker asks for nothing, but Apple refuses an app with this module and no text.
    [
      'expo-image-picker',
      {
        photosPermission: english('photos'),
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palettes.light.accent },
    ],
    // Stripe's SDK comes through Swift Package Manager, and `pod install` fails without this.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      '@stripe/stripe-react-native',
      {
        merchantIdentifier: process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID ?? [],
        enableGooglePay: process.env.EXPO_PUBLIC_GOOGLE_PAY === 'true',
      },
    ],
    '@maplibre/maplibre-react-native',
    'expo-image',
    'expo-sqlite',
  ],
} satisfies ExpoConfig;
