import { rfStatusOf, type RfStatus } from '@gaugelark/core/rf/availability';
import { identifyNetwork, type NetworkIdentity } from '@gaugelark/core/rf/network';
import type { RfReading } from '@gaugelark/core/rf/reading';
import { PermissionsAndroid, Platform } from 'react-native';
import { readRawRadio } from '@/modules/device-probe/deviceProbe';
import { readConnectivity } from './connectivity';

/** The network that carries traffic now. Never rejects: what cannot be read is unknown. */
export async function readNetwork(): Promise<NetworkIdentity> {
  const link = await readConnectivity().catch(() => null);
  const transport = link?.transport ?? 'other';
  const radio = transport === 'cellular' ? await readRawRadio().catch(() => null) : null;
  return identifyNetwork(transport, radio);
}

/** The data SIM's cells, also while Wi-Fi carries the traffic. Rejects if the module fails. */
export async function readRf(): Promise<RfStatus> {
  return rfStatusOf(await readRawRadio());
}

/** The cells as a recording notes them. Never rejects: null stands for every obstacle. */
export async function readCell(): Promise<RfReading | null> {
  const rf = await readRf().catch(() => null);
  return rf?.available ? rf.reading : null;
}

/** Both of what a sample holds. */
export async function readRadio(): Promise<NetworkIdentity & { cell: RfReading | null }> {
  const [network, cell] = await Promise.all([readNetwork(), readCell()]);
  return { ...network, cell };
}

/**
 * Asks for phone state and precise location; `readRf` then tells what is still missing.
 * `blocked` means that Android no longer asks, so only the app's system settings can grant them.
 */
export async function requestRfPermissions(): Promise<{ blocked: boolean }> {
  if (Platform.OS !== 'android') return { blocked: false };
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Android ignores a request for fine location that does not also name coarse.
  const answers = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.READ_PHONE_STATE,
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return { blocked: Object.values(answers).includes(RESULTS.NEVER_ASK_AGAIN) };
}
