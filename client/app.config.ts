import type { ExpoConfig } from 'expo/config';
import { LANGUAGES } from '../domain/src/languages.ts';
import { palettes } from './src/ui/tokens.ts';

const APP_ID = process.env.APP_ID ?? 'se.fishingpermits.app';

/** What a phone says when it asks for a permission, and the name under the icon. */
const systemText = {
  sv: {
    CFBundleDisplayName: 'Fiskekort',
    NSCameraUsageDescription: 'Kameran läser QR-koden på ett fiskekort, eller ditt betalkort.',
    NSPhotoLibraryUsageDescription: 'Du väljer vilka foton av ett vatten som laddas upp.',
    NSLocationWhenInUseUsageDescription:
      'Din plats visar vatten nära dig och var en kontroll gjordes.',
  },
  en: {
    CFBundleDisplayName: 'Fishing Permits',
    NSCameraUsageDescription:
      'The camera reads the QR code on a fishing license, or your payment card.',
    NSPhotoLibraryUsageDescription: 'You choose which photos of a water to upload.',
    NSLocationWhenInUseUsageDescription:
      'Your location shows waters near you, and where a check was made.',
  },
  de: {
    CFBundleDisplayName: 'Angelkarten',
    NSCameraUsageDescription:
      'Die Kamera liest den QR-Code einer Angelkarte oder deine Zahlungskarte.',
    NSPhotoLibraryUsageDescription: 'Du wählst, welche Fotos eines Gewässers du hochlädst.',
    NSLocationWhenInUseUsageDescription:
      'Dein Standort zeigt Gewässer in der Nähe und den Ort einer Kontrolle.',
  },
};

export default {
  name: systemText.en.CFBundleDisplayName,
  slug: 'fishing-permits',
  scheme: 'fishingpermits',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(systemText).map(([language, ios]) => [
      language,
      { ios, android: { app_name: ios.CFBundleDisplayName } },
    ]),
  ),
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
        cameraPermission: systemText.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: systemText.en.NSLocationWhenInUseUsageDescription,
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
        photosPermission: systemText.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palettes.light.accent },
    ],
    // Stripe's SDK comes through Swift Package Manager, and `pod install` fails without this.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['@stripe/stripe-react-native', { merchantIdentifier: [] }],
    '@maplibre/maplibre-react-native',
    'expo-image',
    'expo-sqlite',
  ],
} satisfies ExpoConfig;
