/** x runs right and y down, on screens and in the flat worlds that maps draw. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  min: Point;
  max: Point;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function including(bounds: Bounds | null, point: Point): Bounds {
  const { min = point, max = point } = bounds ?? {};
  return {
    min: { x: Math.min(min.x, point.x), y: Math.min(min.y, point.y) },
    max: { x: Math.max(max.x, point.x), y: Math.max(max.y, point.y) },
  };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.min.x <= b.max.x && b.min.x <= a.max.x && a.min.y <= b.max.y && b.min.y <= a.max.y;
}
