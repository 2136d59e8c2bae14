import type { NetworkType } from '../records/fields';
import type { AndroidRadio } from './rawRadio';

type Generations<Code> = readonly (readonly [NetworkType, readonly Code[]])[];

/** TelephonyManager.NETWORK_TYPE_*. Wi-Fi calling (18) says nothing about the cell. */
const ANDROID_TYPES: Generations<number | null> = [
  ['2G', [1, 2, 4, 7, 11, 16]],
  ['3G', [3, 5, 6, 8, 9, 10, 12, 14, 15, 17]],
  ['LTE', [13, 19]],
  ['5G-SA', [20]],
];

/** TelephonyDisplayInfo's NR_NSA, NR_NSA_MMWAVE and NR_ADVANCED. "5Ge" (2) is only LTE. */
const NR_OVERRIDES: (number | null)[] = [3, 4, 5];

const IOS_PREFIX = 'CTRadioAccessTechnology';
const IOS_TYPES: Generations<string | undefined> = [
  ['2G', ['GPRS', 'Edge', 'CDMA1x']],
  ['3G', ['WCDMA', 'HSDPA', 'HSUPA', 'CDMAEVDORev0', 'CDMAEVDORevA', 'CDMAEVDORevB', 'eHRPD']],
  ['LTE', ['LTE']],
  ['5G-NSA', ['NRNSA']],
  ['5G-SA', ['NR']],
];

function generationOf<Code>(table: Generations<Code>, code: Code): NetworkType | undefined {
  return table.find(([, codes]) => codes.includes(code))?.[0];
}

export function iosNetworkType(technology: string | null): NetworkType {
  return generationOf(IOS_TYPES, technology?.replace(IOS_PREFIX, '')) ?? 'UNKNOWN';
}

/** The type that Android itself reports. It calls non-standalone 5G "LTE". */
export function reportedNetworkType(radio: AndroidRadio): NetworkType {
  return (
    generationOf(ANDROID_TYPES, radio.dataNetworkType) ??
    generationOf(ANDROID_TYPES, radio.displayNetworkType) ??
    'UNKNOWN'
  );
}

export function displaysNr(radio: AndroidRadio): boolean {
  return NR_OVERRIDES.includes(radio.displayOverride);
}
