import type { NetworkType } from '../records/fields';
import { bandOf } from './bands';
import { validOrNull, type CellField } from './limits';
import { displaysNr, reportedNetworkType } from './networkType';
import { mendedCells } from './quirks';
import type { AndroidRadio, RadioTechnology, RawCell } from './rawRadio';
import { isOldReading, MAX_NEIGHBOURS, type Neighbour, type RfReading } from './reading';

const PRIMARY_SERVING = 1;
const SECONDARY_SERVING = 2;

const GENERATIONS: Record<RadioTechnology, NetworkType> = {
  GSM: '2G',
  WCDMA: '3G',
  LTE: 'LTE',
  NR: '5G-SA',
};

function field(cell: RawCell | undefined, name: CellField): number | null {
  return cell ? validOrNull(cell.rat, name, cell[name]) : null;
}

function claimsToServe(cell: RawCell): boolean {
  return cell.registered || cell.connectionStatus === PRIMARY_SERVING;
}

/** An NR cell without an identity only rides on an LTE anchor, whatever it claims. */
function canServe(cell: RawCell): boolean {
  return claimsToServe(cell) && (cell.rat !== 'NR' || field(cell, 'cellId') !== null);
}

function servingCell(cells: RawCell[], reported: NetworkType): RawCell | undefined {
  const candidates = cells.filter(canServe);
  return (
    candidates.find((cell) => GENERATIONS[cell.rat] === reported) ??
    candidates.find((cell) => cell.rat === 'LTE') ??
    candidates[0]
  );
}

function isConnectedNr(cell: RawCell): boolean {
  const connected = claimsToServe(cell) || cell.connectionStatus === SECONDARY_SERVING;
  return cell.rat === 'NR' && connected && !isOldReading(cell);
}

function networkTypeOf(radio: AndroidRadio, cells: RawCell[], serving?: RawCell): NetworkType {
  const reported = reportedNetworkType(radio);
  const base = serving ? GENERATIONS[serving.rat] : reported;
  const nrInUse = reported === '5G-SA' || displaysNr(radio) || cells.some(isConnectedNr);
  return base === 'LTE' && nrInUse ? '5G-NSA' : base;
}

function neighbourFields(cell: RawCell | undefined): Neighbour {
  return {
    pci: field(cell, 'pci'),
    earfcn: field(cell, 'earfcn'),
    rsrp: field(cell, 'rsrp'),
    rsrq: field(cell, 'rsrq'),
  };
}

/** Modems pad the list with cells they have not measured, and some repeat the serving cell. */
function neighboursOf(cells: RawCell[], serving: Neighbour): Neighbour[] {
  return cells
    .map(neighbourFields)
    .filter(({ pci, rsrp, rsrq }) => pci !== null && (rsrp !== null || rsrq !== null))
    .filter(({ pci, earfcn }) => pci !== serving.pci || earfcn !== serving.earfcn)
    .sort((a, b) => (b.rsrp ?? -Number.MAX_VALUE) - (a.rsrp ?? -Number.MAX_VALUE))
    .slice(0, MAX_NEIGHBOURS);
}

/** A reading fit to show and store. Without a serving cell, that cell's fields are all null. */
export function cleanReading(radio: AndroidRadio): RfReading {
  const cells = mendedCells(radio);
  const serving = servingCell(cells, reportedNetworkType(radio));
  const signal = neighbourFields(serving);
  const ageMs = serving?.ageMs ?? null;
  return {
    rat: networkTypeOf(radio, cells, serving),
    band: serving ? bandOf(serving.rat, signal.earfcn, serving.bands) : null,
    ...signal,
    tac: field(serving, 'tac'),
    cellId: field(serving, 'cellId')?.toString() ?? null,
    sinr: field(serving, 'sinr'),
    rssi: field(serving, 'rssi'),
    neighbours: neighboursOf(cells, signal),
    ageMs: ageMs !== null && ageMs >= 0 ? ageMs : null,
  };
}
