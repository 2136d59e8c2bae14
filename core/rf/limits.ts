import type { RadioTechnology } from './rawRadio';

export type Range = readonly [min: number, max: number];
export type CellField = 'earfcn' | 'pci' | 'tac' | 'cellId' | 'rsrp' | 'rsrq' | 'sinr' | 'rssi';

/**
 * What each technology can report: rsrp and rssi in dBm, rsrq and sinr in dB, the rest plain
 * numbers. For GSM and WCDMA, earfcn is the (U)ARFCN and tac the location area code. Android's
 * "unavailable" markers, the largest Int and Long, lie outside every range. NR cell identities are
 * the one range that holds the largest Int; the quirks deal with that.
 */
const LIMITS: Record<RadioTechnology, Partial<Record<CellField, Range>>> = {
  GSM: { earfcn: [0, 1023], tac: [1, 65_534], cellId: [1, 65_534], rssi: [-113, -51] },
  WCDMA: { earfcn: [0, 16_383], tac: [1, 65_534], cellId: [1, 268_435_454] },
  LTE: {
    earfcn: [0, 262_143],
    pci: [0, 503],
    tac: [1, 65_534],
    cellId: [1, 268_435_454],
    rsrp: [-140, -40],
    rsrq: [-34, 3],
    sinr: [-20, 30],
    rssi: [-113, -51],
  },
  NR: {
    earfcn: [0, 3_279_165],
    pci: [0, 1007],
    tac: [1, 16_777_214],
    cellId: [1, 68_719_476_735],
    rsrp: [-156, -31],
    rsrq: [-43, 20],
    sinr: [-23, 40],
  },
};

export function inRange(value: number, [min, max]: Range): boolean {
  return value >= min && value <= max;
}

/** The value, or null if this technology cannot report it. */
export function validOrNull(
  rat: RadioTechnology,
  field: CellField,
  value: number | null,
): number | null {
  const range = LIMITS[rat][field];
  return value !== null && range && inRange(value, range) ? value : null;
}
