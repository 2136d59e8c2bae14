import { expect, test } from 'vitest';
import { boundsOf, project } from './projection';
import { trackBoundsReader, type Track, type TrackPoint } from './track';
import { trackSketcher, type TrackTile } from './trackSketch';
import { fitted } from './viewport';

const SCREEN = { width: 350, height: 300 };
const whole = (track: Track) => fitted(boundsOf(track)!, SCREEN, 48, 2 ** 25);
const strokes = (tiles: TrackTile[]) => tiles.flatMap((tile) => tile.strokes);
const count = (tiles: TrackTile[], command: string) =>
  strokes(tiles).reduce((sum, { path }) => sum + path.split(command).length - 1, 0);

/** Four hours of winding road, with a signal that changes grade every few samples. */
const DRIVE: TrackPoint[] = Array.from({ length: 14_400 }, (_, second) => ({
  lat: 48 + 0.2 * Math.sin(second / 1700),
  lon: 11 + second / 8000,
  value: -105 + 20 * Math.sin(second),
}));

test('lines take the grade of the point they lead to, and none crosses a gap', () => {
  const track = [
    { lat: 48, lon: 11, value: -80 },
    { lat: 48, lon: 11.01, value: -120 },
    { lat: 48, lon: 11.02, value: null, afterGap: true },
  ];
  const drawn = strokes(trackSketcher('rsrp')(track, whole(track)));
  expect(
    drawn.map(({ grade, path }) => `${grade} ${path.includes('L') ? 'line' : 'dot'}`).sort(),
  ).toEqual(['0 dot', '3 line', 'null dot']);
});

test('a point is drawn where the view puts it', () => {
  const track = DRIVE.slice(0, 1);
  const [{ offset, shrink, strokes }] = trackSketcher('rsrp')(track, {
    ...whole(track),
    scale: 3e7,
  });
  const [x, y] = strokes[0].path.match(/\d+/g)!.map(Number);
  expect(Math.hypot(offset.x + x * shrink - 175, offset.y + y * shrink - 150)).toBeLessThan(1);
});

test('what is drawn is bounded by the screen, zoomed out or in', () => {
  const close = { ...SCREEN, center: project(DRIVE[7000]), scale: 2 ** 26 };
  for (const view of [whole(DRIVE), close]) {
    const lines = count(trackSketcher('rsrp')(DRIVE, view), 'M');
    expect(lines).toBeGreaterThan(5);
    expect(lines).toBeLessThan(300);
  }
});

test('a new sample makes neither the sketch nor the bounds read older ones', () => {
  let reads = 0;
  const watched = DRIVE.slice(1).map((point) => ({
    ...point,
    get lat() {
      reads += 1;
      return point.lat;
    },
  }));
  const [sketch, bounds, view] = [trackSketcher('rsrp'), trackBoundsReader(), whole(DRIVE)];
  const draw = (track: Track) => [sketch(track, view), bounds(track)];
  draw(watched);
  reads = 0;
  draw([...watched, DRIVE[0]]);
  expect(reads).toBe(0);
});

test('a grown, shortened or replaced track is drawn as it would be from scratch', () => {
  const [sketch, bounds, view] = [trackSketcher('rsrp'), trackBoundsReader(), whole(DRIVE)];
  for (const track of [[], DRIVE.slice(0, 900), DRIVE, DRIVE.slice(0, 50), DRIVE.slice(9000), []]) {
    expect(sketch(track, view)).toEqual(trackSketcher('rsrp')(track, view));
    expect(bounds(track)).toEqual(boundsOf(track));
  }
});
