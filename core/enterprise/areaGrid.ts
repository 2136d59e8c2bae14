import { EARTH_CIRCUMFERENCE_M, radians, type Position } from '../geo/position';

const SIDE_M = 1000;
const ROWS = Math.round(EARTH_CIRCUMFERENCE_M / 2 / SIDE_M);
/** More than the longest row has, and small enough for an area's number to fit 31 bits. */
const ROW_STRIDE = 2 ** 16;

const latitudeOf = (row: number): number => ((row + 0.5) / ROWS) * 180 - 90;

/** Rows hold fewer areas toward the poles, so that each stays about as wide as it is high. */
function columnsIn(row: number): number {
  return Math.round((EARTH_CIRCUMFERENCE_M * Math.cos(radians(latitudeOf(row)))) / SIDE_M);
}

const slot = (fraction: number, slots: number): number =>
  Math.min(Math.floor(fraction * slots), slots - 1);

/** The number of the square of about 1 km that holds a position. Servers store these numbers. */
export function areaOf({ lat, lon }: Position): number {
  const row = slot((lat + 90) / 180, ROWS);
  return row * ROW_STRIDE + slot((lon + 180) / 360, columnsIn(row));
}

export function centreOf(area: number): Position {
  const row = Math.floor(area / ROW_STRIDE);
  return { lat: latitudeOf(row), lon: (((area % ROW_STRIDE) + 0.5) / columnsIn(row)) * 360 - 180 };
}
