import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

import { ios as purposeStrings } from './locales/native/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.jaras.merchant';
const NAVY = '#0D1B2A';
const AMBER = '#F5A623';
const GOOGLE_MAPS_API_KEY = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

const LINKED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];
const UNLINKED_DATA_TYPES = ['CrashData'];
// Apple's reason codes for the APIs that React Native, AsyncStorage and the Expo modules call.
const REASON_CODES_BY_API = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const privacyManifests: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...LINKED_DATA_TYPES, ...UNLINKED_DATA_TYPES].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: LINKED_DATA_TYPES.includes(dataType),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API).map(([api, reasonCode]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  })),
};

// Declared by Expo's template and by libraries. WRITE_EXTERNAL_STORAGE stays, because
// expo-image-picker requires it for the camera before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Fails the Android prebuild without the key, since that app would crash on its first map. */
function withRequiredMapsKey(appConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(appConfig, (manifestConfig) => {
    if (!GOOGLE_MAPS_API_KEY) {
      throw new Error('ANDROID_GOOGLE_MAPS_API_KEY must be set to build for Android');
    }
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Jaras',
  slug: 'jaras',
  scheme: 'jaras',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { en: './locales/native/en.json', ar: './locales/native/ar.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Lets a new order through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: process.env.ANDROID_GOOGLE_SERVICES_FILE,
    // A backup would copy the cached orders, with customers' addresses, off the phone.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/logo.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: AMBER,
        defaultChannel: 'updates',
        sounds: ['./assets/sounds/new_order.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        photosPermission: purposeStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true },
};

export default withRequiredMapsKey(config);
