import type { Position } from '@gaugelark/core/geo/position';
import { lonNear } from '@gaugelark/core/geo/projection';
import { trackFolder, type Track, type TrackPoint } from '@gaugelark/core/geo/track';
import { gradeOf, type SignalScale } from '@gaugelark/core/rf/scales';
import type { Feature, FeatureCollection } from 'geojson';
import { gradeColor } from './gradeColor';

/** A source crosses to Mapbox whole whenever it changes, so a track is cut into many. */
const POINTS_PER_SOURCE = 600;

export function pointShapes(places: readonly Position[]): FeatureCollection {
  const features = places.map(({ lat, lon, ...properties }): Feature => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return { type: 'FeatureCollection', features };
}

interface TrackShapes {
  sources: FeatureCollection[];
  latest: number[] | null;
}

function addPoint(shapes: TrackShapes, point: TrackPoint, anchor: Position, color: string): void {
  const here = [lonNear(point.lon, anchor), point.lat];
  const from = point.afterGap ? null : shapes.latest;
  const feature: Feature = {
    type: 'Feature',
    properties: { color },
    geometry: from
      ? { type: 'LineString', coordinates: [from, here] }
      : { type: 'Point', coordinates: here },
  };
  const open = (shapes.sources.at(-1)?.features.length ?? Infinity) < POINTS_PER_SOURCE;
  const earlier = (open && shapes.sources.pop()?.features) || [];
  shapes.sources.push({ type: 'FeatureCollection', features: [...earlier, feature] });
  shapes.latest = here;
}

/** Makes a function that gives a growing track's sources. Full ones stay the same objects. */
export function trackShaper(scale: SignalScale): (track: Track) => FeatureCollection[] {
  const fold = trackFolder<TrackShapes>(
    () => ({ sources: [], latest: null }),
    (shapes, point, anchor) =>
      addPoint(shapes, point, anchor, gradeColor(gradeOf(scale, point.value))),
  );
  return (track) => fold(track).sources;
}
