import { inRange, validOrNull, type Range } from './limits';
import type { AndroidRadio, RawCell } from './rawRadio';

/** Mends one known fault of some modems, and returns any other cell as it came. */
type Fixer = (cell: RawCell, radio: AndroidRadio) => RawCell;

const ANDROID_11 = 30;
const LARGEST_INT = 2 ** 31 - 1;
const LARGEST_LTE_CELL_ID = 2 ** 28 - 1;
const SIXTEEN_BITS = 2 ** 16;

/** By country code, the channels unused there that are really bands 66 and 71 cut to 16 bits. */
const NORTH_AMERICAN_BAND_66: Range = [1200, 1799];
const UNITED_STATES: Range[] = [NORTH_AMERICAN_BAND_66, [3050, 3399]];
const OVERFLOWED_CHANNELS: Record<string, Range[]> = {
  302: [NORTH_AMERICAN_BAND_66],
  310: UNITED_STATES,
  311: UNITED_STATES,
};

function isSamsung(radio: AndroidRadio): boolean {
  return radio.manufacturer.toLowerCase() === 'samsung';
}

function fromTenths(cell: RawCell, field: 'rsrq' | 'sinr'): number | null {
  const value = cell[field];
  return value === null ? null : (validOrNull(cell.rat, field, value) ?? value / 10);
}

/** Only a tenfold RSRP proves the habit: a lone RSRQ of 99 is a marker, not −9.9 dB. */
const tenfoldSignal: Fixer = (cell) =>
  cell.rsrp !== null && inRange(Math.abs(cell.rsrp), [440, 1400])
    ? { ...cell, rsrp: cell.rsrp / 10, rsrq: fromTenths(cell, 'rsrq') }
    : cell;

const tenfoldSinrBeforeAndroid11: Fixer = (cell, radio) =>
  cell.rat === 'LTE' && radio.apiLevel < ANDROID_11
    ? { ...cell, sinr: fromTenths(cell, 'sinr') }
    : cell;

/** Smaller positive values may be signal bars or ASU, so they are left to become null. */
const flippedSigns: Fixer = (cell) =>
  cell.rsrp !== null && inRange(cell.rsrp, [44, 156])
    ? { ...cell, rsrp: -cell.rsrp, rsrq: cell.rsrq && -Math.abs(cell.rsrq) }
    : cell;

const overflowedEarfcn: Fixer = (cell, radio) => {
  const { earfcn } = cell;
  if (cell.rat !== 'LTE' || earfcn === null) return cell;
  const ranges = OVERFLOWED_CHANNELS[Number(radio.networkCode?.slice(0, 3))];
  return ranges?.some((range) => inRange(earfcn, range))
    ? { ...cell, earfcn: earfcn + SIXTEEN_BITS }
    : cell;
};

const samsungZeroSinr: Fixer = (cell, radio) =>
  isSamsung(radio) && cell.rat === 'LTE' && cell.sinr === 0 ? { ...cell, sinr: null } : cell;

const samsungSwappedTac: Fixer = (cell, radio) => {
  const { tac } = cell;
  if (!isSamsung(radio) || tac === null || tac >= SIXTEEN_BITS) return cell;
  const swapped = ((tac & 0xff) << 8) | (tac >> 8);
  const confirmed = cell.cellId === radio.legacyCellId && swapped === radio.legacyAreaCode;
  return confirmed ? { ...cell, tac: swapped } : cell;
};

/** MediaTek modems mark a missing NR identity with the markers of narrower fields. */
const placeholderNrIdentity: Fixer = (cell) =>
  cell.rat === 'NR' && (cell.cellId === LARGEST_LTE_CELL_ID || cell.cellId === LARGEST_INT)
    ? { ...cell, cellId: null }
    : cell;

const FIXERS = [
  tenfoldSignal,
  tenfoldSinrBeforeAndroid11,
  flippedSigns,
  overflowedEarfcn,
  samsungZeroSinr,
  samsungSwappedTac,
  placeholderNrIdentity,
];

/** MediaTek modems list a nameless NR cell with a perfect signal while they look for one. */
function isPhantomNrCell(cell: RawCell): boolean {
  const nameless = validOrNull('NR', 'cellId', cell.cellId) === null;
  return cell.rat === 'NR' && nameless && cell.rsrp === -44 && cell.rsrq === -3;
}

/** The radio's cells with every known vendor fault mended. */
export function mendedCells(radio: AndroidRadio): RawCell[] {
  return radio.cells
    .map((cell) => FIXERS.reduce((mended, fix) => fix(mended, radio), cell))
    .filter((cell) => !isPhantomNrCell(cell));
}
