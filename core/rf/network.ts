import { labelSchema, type NetworkType } from '../records/fields';
import { cleanReading } from './cleanUp';
import { iosNetworkType } from './networkType';
import type { AndroidRadio, RawRadio } from './rawRadio';
import { isOldReading } from './reading';

/** What carries the device's traffic. `other` is Ethernet, a VPN, or a browser that cannot tell. */
export type Transport = 'cellular' | 'wifi' | 'other' | 'none';

export interface NetworkIdentity {
  networkType: NetworkType;
  carrier: string | null;
  cellId: string | null;
}

const TYPES_WITHOUT_RADIO: Record<Transport, NetworkType> = {
  cellular: 'UNKNOWN',
  wifi: 'WIFI',
  other: 'UNKNOWN',
  none: 'NONE',
};

function carrierOf(radio: AndroidRadio): string | null {
  const name = radio.simCarrier?.trim() || radio.networkCarrier?.trim();
  return name && labelSchema.safeParse(name).success ? name : null;
}

function androidIdentity(radio: AndroidRadio): NetworkIdentity {
  const latest = cleanReading(radio);
  // A phone that has moved on since the cell list was measured may be on any cell.
  const reading = isOldReading(latest) ? cleanReading({ ...radio, cells: [] }) : latest;
  return { networkType: reading.rat, carrier: carrierOf(radio), cellId: reading.cellId };
}

/** Whom a measurement is credited to. The SIM gets credit only for traffic that it carried. */
export function identifyNetwork(transport: Transport, radio: RawRadio | null): NetworkIdentity {
  if (transport !== 'cellular' || radio === null) {
    return { networkType: TYPES_WITHOUT_RADIO[transport], carrier: null, cellId: null };
  }
  if (radio.platform === 'android') return androidIdentity(radio);
  return { networkType: iosNetworkType(radio.technology), carrier: null, cellId: null };
}
