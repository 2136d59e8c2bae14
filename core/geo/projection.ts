import { clamp, including, type Bounds, type Point } from './plane';
import { EARTH_CIRCUMFERENCE_M, radians, type Position } from './position';

/** Where Web Mercator's world becomes square. The poles themselves lie at infinity. */
const MAX_LATITUDE = 85.051129;

/** The longitude that lies nearest the anchor's, so that nothing tears at the date line. */
export function lonNear(lon: number, anchor: Position): number {
  return lon - 360 * Math.round((lon - anchor.lon) / 360);
}

/** Web Mercator, with the whole world one unit wide. */
export function project(position: Position, anchor: Position = position): Point {
  const lat = radians(clamp(position.lat, -MAX_LATITUDE, MAX_LATITUDE));
  return {
    x: 0.5 + lonNear(position.lon, anchor) / 360,
    y: 0.5 - Math.asinh(Math.tan(lat)) / (2 * Math.PI),
  };
}

export function unproject({ x, y }: Point): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (lat * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

/** The ground that one unit of the projection covers at this point. */
export function metresPerUnit(point: Point): number {
  return EARTH_CIRCUMFERENCE_M * Math.cos(radians(unproject(point).lat));
}

/** The projected bounds, with the first position as the anchor. Null when there is none. */
export function boundsOf(positions: readonly Position[]): Bounds | null {
  return positions.reduce<Bounds | null>(
    (bounds, position) => including(bounds, project(position, positions[0])),
    null,
  );
}
