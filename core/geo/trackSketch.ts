import { gradeOf, type Grade, type SignalScale } from '../rf/scales';
import { including, overlaps, type Bounds, type Point } from './plane';
import type { Position } from './position';
import { project } from './projection';
import { trackFolder, type Track, type TrackPoint } from './track';
import { toScreen, toWorld, type Viewport } from './viewport';

// A track is sketched at the power of two just above the view's scale. Lengths below are in that
// sketch's points, each of which covers between half a screen point and one.

/** Samples within one such square become one knot with their mean value. */
const KNOT_SIDE = 6;
/** A new sample redraws one tile, and tiles out of view are not drawn at all. */
const TILE_SIDE = 256;
/** Covers the width of the line, in screen points. */
const VIEW_MARGIN = 8;

interface Knot extends Point {
  tile: Tile;
  reachedFrom: Set<Knot>;
  sum: number;
  count: number;
}

interface Tile {
  key: string;
  origin: Point;
  bounds: Bounds | null;
  knots: Knot[];
  /** Null after a change, until the tile is next in view. */
  strokes: Stroke[] | null;
}

interface Sketch {
  tiles: Map<string, Tile>;
  knots: Map<string, Knot>;
  latest: Knot | null;
}

/** Every line of one colour in a tile, as SVG path data. */
interface Stroke {
  grade: Grade | null;
  path: string;
}

export interface TrackTile {
  key: string;
  /** Where the paths' origin lies on the screen, and how much they shrink there. */
  offset: Point;
  shrink: number;
  strokes: Stroke[];
}

function squareOf(point: Point, side: number): { key: string; origin: Point } {
  const [column, row] = [Math.floor(point.x / side), Math.floor(point.y / side)];
  return { key: `${column},${row}`, origin: { x: column * side, y: row * side } };
}

function tileAt(sketch: Sketch, point: Point): Tile {
  const { key, origin } = squareOf(point, TILE_SIDE);
  const tile = sketch.tiles.get(key) ?? { key, origin, bounds: null, knots: [], strokes: null };
  sketch.tiles.set(key, tile);
  return tile;
}

function knotAt(sketch: Sketch, point: Point): Knot {
  const { key } = squareOf(point, KNOT_SIDE);
  const known = sketch.knots.get(key);
  if (known) return known;
  const tile = tileAt(sketch, point);
  const knot = { ...point, tile, reachedFrom: new Set<Knot>(), sum: 0, count: 0 };
  tile.knots.push(knot);
  sketch.knots.set(key, knot);
  return knot;
}

function addSample(sketch: Sketch, sample: TrackPoint, anchor: Position, level: number): void {
  const world = project(sample, anchor);
  const knot = knotAt(sketch, { x: world.x * level, y: world.y * level });
  const from = sample.afterGap ? knot : (sketch.latest ?? knot);
  if (from !== knot) knot.reachedFrom.add(from);
  if (sample.value !== null) {
    knot.sum += sample.value;
    knot.count += 1;
  }
  knot.tile.bounds = including(including(knot.tile.bounds, knot), from);
  knot.tile.strokes = null;
  sketch.latest = knot;
}

function linesTo(knot: Knot): string {
  const { origin } = knot.tile;
  const at = ({ x, y }: Point): string => `${Math.round(x - origin.x)} ${Math.round(y - origin.y)}`;
  // Round caps turn a line this short into a dot.
  if (knot.reachedFrom.size === 0) return `M${at(knot)}h0.1`;
  return [...knot.reachedFrom].map((from) => `M${at(from)}L${at(knot)}`).join('');
}

/** Worse grades come later, so they are drawn on top. */
function strokesOf(tile: Tile, scale: SignalScale): Stroke[] {
  const paths = new Map<Grade | null, string>();
  for (const knot of tile.knots) {
    const grade = gradeOf(scale, knot.count > 0 ? knot.sum / knot.count : null);
    paths.set(grade, (paths.get(grade) ?? '') + linesTo(knot));
  }
  return [...paths]
    .map(([grade, path]) => ({ grade, path }))
    .sort((a, b) => (a.grade ?? -1) - (b.grade ?? -1));
}

function tilesInView(sketch: Sketch, view: Viewport, scale: SignalScale): TrackTile[] {
  const visible = {
    min: toWorld(view, { x: -VIEW_MARGIN, y: -VIEW_MARGIN }),
    max: toWorld(view, { x: view.width + VIEW_MARGIN, y: view.height + VIEW_MARGIN }),
  };
  return [...sketch.tiles.values()]
    .filter(({ bounds }) => bounds !== null && overlaps(bounds, visible))
    .map((tile) => ({
      key: tile.key,
      offset: toScreen(view, tile.origin),
      shrink: view.scale,
      strokes: (tile.strokes ??= strokesOf(tile, scale)),
    }));
}

/**
 * Makes a function that draws a growing track. What it returns is bounded by the screen and not by
 * the track, and it visits the older points again only when the view's scale halves or doubles.
 */
export function trackSketcher(scale: SignalScale): (track: Track, view: Viewport) => TrackTile[] {
  let current: { level: number; fold: (track: Track) => Sketch } | undefined;
  return (track, view) => {
    const level = 2 ** Math.ceil(Math.log2(view.scale));
    if (current?.level !== level) {
      const fold = trackFolder<Sketch>(
        () => ({ tiles: new Map(), knots: new Map(), latest: null }),
        (sketch, sample, anchor) => addSample(sketch, sample, anchor, level),
      );
      current = { level, fold };
    }
    const center = { x: view.center.x * level, y: view.center.y * level };
    return tilesInView(current.fold(track), { ...view, center, scale: view.scale / level }, scale);
  };
}
