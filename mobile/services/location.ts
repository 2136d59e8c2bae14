import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import { Platform } from 'react-native';

/** `blocked` can be undone only in the system's or the browser's settings. */
export type LocationPermission = 'granted' | 'undecided' | 'denied' | 'blocked';

export interface Fix {
  lat: number;
  lon: number;
}

/** A fix taken longer than this before it was asked for may be from somewhere else. */
const MAX_FIX_AGE_MS = 15_000;

const FIX_OPTIONS: LocationOptions & PositionOptions = {
  accuracy: Accuracy.High,
  // Android would otherwise open a dialog over the running test.
  mayShowUserSettingsDialog: false,
  // Passed on to browsers, where expo-location's default accepts a cached fix of any age.
  maximumAge: MAX_FIX_AGE_MS,
};

function toPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undecided';
  // Browsers never ask twice, although expo-location says that they can.
  return canAskAgain && Platform.OS !== 'web' ? 'denied' : 'blocked';
}

export async function readLocationPermission(): Promise<LocationPermission> {
  return toPermission(await getForegroundPermissionsAsync());
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return toPermission(await requestForegroundPermissionsAsync());
}

async function findFreshFix(): Promise<Fix | null> {
  const askedAt = Date.now();
  if ((await readLocationPermission()) !== 'granted') return null;
  const { coords, timestamp } = await getCurrentPositionAsync(FIX_OPTIONS);
  if (askedAt - timestamp > MAX_FIX_AGE_MS) return null;
  return { lat: coords.latitude, lon: coords.longitude };
}

/**
 * Starts looking for a fix, if that is permitted, and never prompts. The returned function answers
 * at once: the fix if a fresh one has arrived, or else null.
 */
export function beginLocating(): () => Fix | null {
  let fix: Fix | null = null;
  findFreshFix().then(
    (found) => (fix = found),
    () => undefined,
  );
  return () => fix;
}
