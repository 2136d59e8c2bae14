import type { Area } from '@gaugelark/core/geo/areas';
import type { Point, Size } from '@gaugelark/core/geo/plane';
import type { Position } from '@gaugelark/core/geo/position';
import type { Track } from '@gaugelark/core/geo/track';
import type { SignalScale } from '@gaugelark/core/rf/scales';

interface PinContent {
  kind: 'pin';
  position: Position;
}

export interface TrackContent {
  kind: 'track';
  /** While recording, pass a new array with the same earlier objects: only new ones are drawn. */
  points: Track;
  scale: SignalScale;
}

interface AreasContent {
  kind: 'areas';
  areas: readonly Area[];
}

export interface PlanContent {
  kind: 'plan';
  /** The upright image and its size in pixels. */
  image: Size & { uri: string };
  /** x and y are fractions of the image. */
  points: readonly (Point & { value: number | null })[];
  scale: SignalScale;
  /** Called with the fraction that was tapped. Taps beside the image are ignored. */
  onPick?: (fraction: Point) => void;
  /** A picked fraction that has no value yet. */
  pending?: Point;
}

export type GeoContent = PinContent | TrackContent | AreasContent;
export type MapContent = GeoContent | PlanContent;
