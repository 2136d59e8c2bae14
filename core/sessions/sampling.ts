import type { Position } from '../geo/position';
import type { NetworkType } from '../records/fields';
import type { RfReading } from '../rf/reading';
import type { NewSample } from './sessionRecords';

export interface TimedFix extends Position {
  accuracyM: number | null;
  /** When the receiver took it, in milliseconds since 1970. */
  atMs: number;
}

/** At motorway speed, an older fix is over 100 m behind. */
const MAX_FIX_AGE_MS = 3000;
/** Vaguer fixes come from cell towers, or from the system's approximate location. */
const MAX_FIX_ACCURACY_M = 100;

export type Place = Pick<NewSample, 'lat' | 'lon' | 'accuracyM'>;

/** To a tenth of a metre. All null unless the fix is fresh and sharp enough to draw. */
export function placeOf(fix: TimedFix | null, nowMs: number): Place {
  const fresh = fix && Math.abs(nowMs - fix.atMs) <= MAX_FIX_AGE_MS;
  if (!fresh || (fix.accuracyM ?? 0) > MAX_FIX_ACCURACY_M) {
    return { lat: null, lon: null, accuracyM: null };
  }
  return {
    lat: Number(fix.lat.toFixed(6)),
    lon: Number(fix.lon.toFixed(6)),
    // iOS gives a negative accuracy where it has none.
    accuracyM: fix.accuracyM === null || fix.accuracyM < 0 ? null : Math.ceil(fix.accuracyM),
  };
}

const NO_CELL = {
  band: null,
  earfcn: null,
  pci: null,
  tac: null,
  cellId: null,
  rsrp: null,
  rsrq: null,
  sinr: null,
  rssi: null,
  ageMs: null,
  neighbours: [],
};

/** A sample's radio fields. Without a link its type is NONE, whatever cell the modem last saw. */
export function radioFieldsOf(networkType: NetworkType, cell: RfReading | null): RfReading {
  if (cell === null) return { ...NO_CELL, rat: networkType };
  return networkType === 'NONE' ? { ...cell, rat: 'NONE' } : cell;
}
