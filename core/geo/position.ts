/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const EARTH_CIRCUMFERENCE_M = 2 * Math.PI * MEAN_EARTH_RADIUS_M;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. It is within 0.6% of the true one. */
export function distanceM(from: Position, to: Position): number {
  const northSouth = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  const haversine = northSouth + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastWest;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
