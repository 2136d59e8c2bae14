import { LENGTH_UNITS, METRES_IN, type DistanceUnit, type SpeedUnit } from './units';

/** A figure and its unit, apart for large displays and joined in `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

const UNKNOWN = '–';
const MAX_DECIMALS = 4;

/** Decimal, as carriers count data and as the speed formula counts bits. */
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

function quantity(
  amount: number | null,
  unit: string,
  write: (amount: number) => string,
  gap = ' ',
): Quantity {
  if (amount === null || !Number.isFinite(amount)) return { value: UNKNOWN, unit, text: UNKNOWN };
  const value = write(amount);
  return { value, unit, text: `${value}${gap}${unit}` };
}

function grouped(whole: number): string {
  return whole.toFixed(0).replace(/\B(?=(\d{3})+$)/g, ',');
}

function threeFigures(amount: number): string {
  if (amount === 0) return '0';
  const rounded = Number(amount.toPrecision(3));
  const decimals = 2 - Math.floor(Math.log10(Math.abs(rounded)));
  return decimals > 0 ? rounded.toFixed(Math.min(decimals, MAX_DECIMALS)) : grouped(rounded);
}

/** One decimal below ten, where it still matters, and none from there on. */
function tenthsWhenSmall(amount: number): string {
  if (amount > 0 && amount < 0.05) return '<0.1';
  return amount < 10 ? String(Number(amount.toFixed(1))) : grouped(amount);
}

export function speedIn(mbps: number, unit: SpeedUnit): number {
  return unit === 'MB/s' ? mbps / 8 : mbps;
}

export function formatSpeed(mbps: number | null, unit: SpeedUnit): Quantity {
  return quantity(mbps, unit, (known) => threeFigures(speedIn(known, unit)));
}

export function formatMilliseconds(ms: number | null): Quantity {
  return quantity(ms, 'ms', tenthsWhenSmall);
}

export function formatPercent(percent: number | null): Quantity {
  return quantity(percent, '%', tenthsWhenSmall, '');
}

export function formatBytes(bytes: number | null): Quantity {
  let step = 0;
  while (step < BYTE_UNITS.length - 1 && (bytes ?? 0) / 1000 ** step >= 999.5) step++;
  const unit = BYTE_UNITS[step] ?? 'B';
  return quantity(bytes, unit, (known) => String(Number((known / 1000 ** step).toPrecision(3))));
}

export function formatDistance(metres: number | null, unit: DistanceUnit): Quantity {
  const [small, large] = LENGTH_UNITS[unit];
  return metres !== null && metres / METRES_IN[small] < 999.5
    ? quantity(metres / METRES_IN[small], small, grouped)
    : quantity(metres, large, (known) => threeFigures(known / METRES_IN[large]));
}

/** "9.6 s", "2 min 05 s" or "1 h 05 min". */
export function formatDuration(ms: number | null): string {
  if (ms === null || !Number.isFinite(ms) || ms < 59_500) {
    return quantity(ms, 's', (known) => tenthsWhenSmall(known / 1000)).text;
  }
  const seconds = Math.round(ms / 1000);
  const [count, large, small] =
    seconds < 3600 ? [seconds, 'min', 's'] : [Math.floor(seconds / 60), 'h', 'min'];
  return `${Math.floor(count / 60)} ${large} ${String(count % 60).padStart(2, '0')} ${small}`;
}
