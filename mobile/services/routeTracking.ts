import type { TimedFix } from '@gaugelark/core/sessions/sampling';
import {
  Accuracy,
  ActivityType,
  getBackgroundPermissionsAsync,
  requestBackgroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { colors } from '@/theme/tokens';
import type { ScreenOnlyReason, Tracking, TrackingNotice } from './tracking';

const TASK = 'drive-route';

/** Android's defaults report only after 50 m of movement. */
const EVERY_SECOND = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let deliver: ((location: LocationObject) => void) | null = null;

defineTask<{ locations: LocationObject[] } | null>(TASK, async ({ data }) => {
  // The task outlives a killed app. With no recording to feed, it would only drain the battery.
  if (!deliver) return stopLocationUpdatesAsync(TASK);
  data?.locations.forEach(deliver);
});

async function startInBackground(notice: TrackingNotice): Promise<ScreenOnlyReason | null> {
  if (!(await getBackgroundPermissionsAsync()).granted) return 'permission';
  await startLocationUpdatesAsync(TASK, {
    ...EVERY_SECOND,
    activityType: ActivityType.AutomotiveNavigation,
    // iOS would otherwise stop at a long red light, and suspend the app.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      notificationColor: colors.wine,
    },
  });
  return null;
}

/** Follows the phone's position, in the background if permitted. Call it in the foreground. */
export async function startTracking(
  onFix: (fix: TimedFix) => void,
  notice: TrackingNotice,
): Promise<Tracking> {
  const report = ({ coords, timestamp }: LocationObject): void =>
    onFix({
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      atMs: timestamp,
    });
  // It runs beside the task, whose deliveries Android may delay.
  const watch = await watchPositionAsync(EVERY_SECOND, report);
  deliver = report;
  const screenOnly = await startInBackground(notice).catch(() => 'failed' as const);
  return {
    screenOnly,
    async stop() {
      deliver = null;
      watch.remove();
      if (screenOnly === null) await stopLocationUpdatesAsync(TASK);
    },
  };
}

/** Asks for location at all times, or opens the settings where the system no longer asks. */
export async function askForBackground(): Promise<void> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  if ((await getBackgroundPermissionsAsync()).canAskAgain)
    await requestBackgroundPermissionsAsync();
  else await Linking.openSettings();
}
