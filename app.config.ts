import type { ConfigContext, ExpoConfig } from 'expo/config';

import permissionPrompts from './locales/permission-prompts.json';
import { brandColors } from './theme.config';

const APPLICATION_ID = 'app.landfall.mobile';

/** `API_URL` is the address of the server, which also serves the referral and claim links. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be the server's https:// address, but is ${apiUrl}.`);
  }
  const linkHost = new URL(apiUrl).hostname;
  return {
    ...(config as ExpoConfig),
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    extra: { apiUrl },
    locales: permissionPrompts,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: [`applinks:${linkHost}`],
      infoPlist: {
        NSPhotoLibraryAddUsageDescription:
          'Landfall saves your eSIM QR code to your photos when you ask it to.',
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: brandColors.navy,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.WRITE_SETTINGS',
      ],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: ['/r/', '/claim/'].map((pathPrefix) => ({
            scheme: 'https',
            host: linkHost,
            pathPrefix,
          })),
        },
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Landfall attaches the screenshot you choose to your support message.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de', 'fr', 'es', 'ar'] }],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', color: brandColors.navy },
      ],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 120,
          backgroundColor: brandColors.deepNavy,
        },
      ],
      'expo-web-browser',
    ],
  };
}
