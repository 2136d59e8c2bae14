import { systemClock } from '@gaugelark/core/clock';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

/** Past these, OkHttp and URLSession queue further requests to the same host. */
const ANDROID_CONNECTIONS = 5;
const IOS_CONNECTIONS = 4;

/** `expo/fetch` streams responses, where React Native's own `fetch` holds each one whole. */
export const enginePlatform: EnginePlatform = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  connectionLimit: Platform.OS === 'ios' ? IOS_CONNECTIONS : ANDROID_CONNECTIONS,
};
