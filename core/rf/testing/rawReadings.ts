import type { AndroidRadio, RawCell } from '../rawRadio';

/** Android's marker for a value that the modem does not have. */
export const UNAVAILABLE = 2_147_483_647;

/** A serving LTE cell on band 3. */
export function lteCell(changes: Partial<RawCell> = {}): RawCell {
  return {
    rat: 'LTE',
    registered: true,
    connectionStatus: 1,
    ageMs: 400,
    bands: [],
    earfcn: 1850,
    pci: 212,
    tac: 5220,
    cellId: 26_543_873,
    rsrp: -98,
    rsrq: -11,
    sinr: 12,
    rssi: -67,
    ...changes,
  };
}

/** A serving standalone NR cell on band 78. */
export function nrCell(changes: Partial<RawCell> = {}): RawCell {
  const identity = { bands: [78], earfcn: 640_000, pci: 801, cellId: 45_097_156_609 };
  return lteCell({ rat: 'NR', ...identity, rssi: null, ...changes });
}

export function neighbourCell(changes: Partial<RawCell> = {}): RawCell {
  const unnamed = { tac: UNAVAILABLE, cellId: UNAVAILABLE, sinr: UNAVAILABLE };
  return lteCell({ registered: false, connectionStatus: 0, pci: 77, ...unnamed, ...changes });
}

/** An Android phone on LTE with every permission granted. */
export function androidRadio(changes: Partial<AndroidRadio> = {}): AndroidRadio {
  return {
    platform: 'android',
    apiLevel: 35,
    manufacturer: 'Google',
    hasTelephony: true,
    phoneStateGranted: true,
    fineLocationGranted: true,
    locationOn: true,
    simCarrier: 'Test Mobile',
    networkCarrier: 'Test Network',
    networkCode: '00101',
    dataNetworkType: 13,
    displayNetworkType: 13,
    displayOverride: 0,
    legacyCellId: null,
    legacyAreaCode: null,
    cells: [lteCell()],
    ...changes,
  };
}
