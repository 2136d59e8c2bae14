import { Vibration } from 'react-native';

/** Three long pulses, in milliseconds off and on, unlike a message's short one. */
const PATTERN = [0, 800, 300, 800, 300, 800];

/**
 * A warning that needs no screen. The recording's notification cannot carry one: expo-location
 * refuses to change it while the app is in the background.
 */
export function buzz(): void {
  Vibration.vibrate(PATTERN);
}
