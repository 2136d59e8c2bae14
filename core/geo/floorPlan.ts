import type { Bounds, Point, Size } from './plane';
import { toScreen, toWorld, type Viewport } from './viewport';

/** A plan's world is its image, in pixels. */
export function planBounds(image: Size): Bounds {
  return { min: { x: 0, y: 0 }, max: { x: image.width, y: image.height } };
}

export function fractionToScreen(view: Viewport, image: Size, fraction: Point): Point {
  return toScreen(view, { x: fraction.x * image.width, y: fraction.y * image.height });
}

/** Where a tap landed, from 0 to 1 across and down the image. Null beside the image. */
export function tapToFraction(view: Viewport, image: Size, tap: Point): Point | null {
  const pixel = toWorld(view, tap);
  const fraction = { x: pixel.x / image.width, y: pixel.y / image.height };
  return [fraction.x, fraction.y].every((part) => part >= 0 && part <= 1) ? fraction : null;
}

/** The place in the middle of the view, which never leaves the image. */
export function middleFraction({ center }: Viewport, image: Size): Point {
  return { x: center.x / image.width, y: center.y / image.height };
}
