import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'org.gaugelark.app';
/** The theme's wine. Expo compiles only this one file, so it cannot import the tokens. */
const WINE = '#7A1F2B';

const serverUrl = process.env.GAUGELARK_SERVER_URL?.trim() || undefined;
const caFile = process.env.GAUGELARK_CA_FILE?.trim() || undefined;
const mapboxToken = process.env.GAUGELARK_MAPBOX_TOKEN?.trim() || undefined;

if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error('GAUGELARK_MAPBOX_TOKEN must be a public token (pk.…): anyone can read it.');
}

const CAMERA_REASON = 'Gaugelark uses the camera to photograph a floor plan.';
const BACKGROUND_LOCATION_REASON =
  'Gaugelark keeps recording your route during a drive test while the screen is off.';

const PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'READ_PHONE_STATE',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  // The rest serve drive tests in the background.
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
  'VIBRATE',
  // expo-task-manager schedules persisted jobs, and crashes without it.
  'RECEIVE_BOOT_COMPLETED',
];

/** Expo's template and libraries ask for these, and the app uses none. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const qualified = (name: string): string => `android.permission.${name}`;

const plugins: Plugins = [
  'expo-router',
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: WINE }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Gaugelark saves where each measurement was taken.',
      locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
      locationAlwaysPermission: BACKGROUND_LOCATION_REASON,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/notification.png',
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_REASON,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Gaugelark opens the floor plan that you choose.',
      cameraPermission: CAMERA_REASON,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  './plugins/withNoBackup',
  ['./plugins/withStorageSize', { megabytes: 512 }],
  ['./plugins/withNetworkTrust', { caFile }],
  ...(mapboxToken ? ['@rnmapbox/maps'] : []),
];

const config: ExpoConfig = {
  name: 'Gaugelark',
  slug: 'gaugelark',
  scheme: 'gaugelark',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Gaugelark connects to your server when it is on this network.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: WINE,
    },
    permissions: PERMISSIONS.map(qualified),
    blockedPermissions: BLOCKED_PERMISSIONS.map(qualified),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins,
  extra: { serverUrl, mapboxToken },
};

export default config;
