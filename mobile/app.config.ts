import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gaugelark',
  slug: 'gaugelark',
  scheme: 'gaugelark',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'org.gaugelark.app', supportsTablet: true },
  android: { package: 'org.gaugelark.app' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  extra: {
    serverUrl: process.env.GAUGELARK_SERVER_URL,
    mapboxToken: process.env.GAUGELARK_MAPBOX_TOKEN,
  },
};

export default config;
