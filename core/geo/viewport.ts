import { clamp, type Bounds, type Point, type Size } from './plane';

/** Which part of a flat world a screen area shows. `scale` is screen points per world unit. */
export interface Viewport extends Size {
  center: Point;
  scale: number;
}

export function toScreen(view: Viewport, point: Point): Point {
  return {
    x: (point.x - view.center.x) * view.scale + view.width / 2,
    y: (point.y - view.center.y) * view.scale + view.height / 2,
  };
}

export function toWorld(view: Viewport, point: Point): Point {
  return {
    x: (point.x - view.width / 2) / view.scale + view.center.x,
    y: (point.y - view.height / 2) / view.scale + view.center.y,
  };
}

/** The view that shows all of the bounds. A lone point is shown at `maxScale`. */
export function fitted(bounds: Bounds, size: Size, margin: number, maxScale: number): Viewport {
  const { min, max } = bounds;
  const room = (side: number): number => Math.max(1, side - 2 * margin);
  return {
    ...size,
    center: { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    scale: Math.min(
      maxScale,
      room(size.width) / (max.x - min.x),
      room(size.height) / (max.y - min.y),
    ),
  };
}

export function panned(view: Viewport, by: Point): Viewport {
  const { center, scale } = view;
  return { ...view, center: { x: center.x - by.x / scale, y: center.y - by.y / scale } };
}

/** Changes the scale and keeps what is under the focus in place. */
export function zoomed(view: Viewport, scale: number, focus: Point): Viewport {
  const rescaled = { ...view, scale };
  const moved = toScreen(rescaled, toWorld(view, focus));
  return panned(rescaled, { x: focus.x - moved.x, y: focus.y - moved.y });
}

/** Keeps the centre over the content, so that it cannot be dragged out of sight. */
export function keptOver(view: Viewport, { min, max }: Bounds): Viewport {
  const { x, y } = view.center;
  return { ...view, center: { x: clamp(x, min.x, max.x), y: clamp(y, min.y, max.y) } };
}
