import { floorPlanSchema } from '../api/review';
import type { Size } from '../geo/plane';

/** The largest phone cameras make 200 megapixels, in files of up to about 60 MB. */
export const PLAN_LIMITS = { megabytes: 100, megapixels: 250 } as const;

/** The copy's longest side. The second is for an image too grainy for the server at the first. */
const COPY_SIDES_PX = [3072, 2048];

export const PLAN_JPEG_QUALITY = 0.8;

export interface ChosenImage {
  uri: string;
  /** Null where the picker does not say. */
  bytes: number | null;
}

export interface PlanImage extends Size {
  jpegBase64: string;
}

export interface ImageCodec {
  /** Rejects if the file is not an image. */
  measure(uri: string): Promise<Size>;
  /** A JPEG of the pixels alone, turned upright and sized by `shrunkTo`. */
  redraw(uri: string, longestSidePx: number): Promise<PlanImage>;
}

export type PlanRefusal = 'notImage' | 'tooManyBytes' | 'tooManyPixels' | 'undrawable';

export function shrunkTo({ width, height }: Size, longestSidePx: number): Size {
  const factor = Math.min(1, longestSidePx / Math.max(width, height));
  const shrink = (side: number): number => Math.max(1, Math.round(side * factor));
  return { width: shrink(width), height: shrink(height) };
}

/** The app's own copy of a floor plan. Limits are checked before any pixel is decoded. */
export async function copyPlan(
  { uri, bytes }: ChosenImage,
  codec: ImageCodec,
): Promise<PlanImage | PlanRefusal> {
  if (bytes !== null && bytes > PLAN_LIMITS.megabytes * 1e6) return 'tooManyBytes';
  const size = await codec.measure(uri).catch(() => null);
  if (!size?.width || !size.height) return 'notImage';
  if (size.width * size.height > PLAN_LIMITS.megapixels * 1e6) return 'tooManyPixels';
  for (const side of COPY_SIDES_PX) {
    const copy = await codec.redraw(uri, side).catch(() => null);
    if (copy && floorPlanSchema.safeParse(copy).success) return copy;
  }
  return 'undrawable';
}
