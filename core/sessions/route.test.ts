import { describe, expect, it } from 'vitest';
import { Route } from './route';
import { placeOf } from './sampling';
import { planPointsOf } from './signalValues';
import { unmeasured } from './stepFigures';
import { sampleAt, stepAt } from './testing/sampleRecords';

const STRIDE_M = 11.12;
const NO_FIX = { lat: null, lon: null };
const breaks = (route: Route) => route.track.map(({ afterGap }) => afterGap);
const values = (route: Route) => route.track.map(({ value }) => value);

describe('a route', () => {
  it('adds no distance and draws no line for a jump', () => {
    const samples = [sampleAt(0), sampleAt(1), sampleAt(2, { lat: 49 }), sampleAt(3), sampleAt(4)];
    const route = Route.of(samples, []);
    expect(route.distanceM).toBeCloseTo(2 * STRIDE_M, 1);
    expect(breaks(route)).toEqual([true, false, true, true, false]);
  });

  it('adds no distance across a gap in the recording', () => {
    const route = Route.of([sampleAt(0), sampleAt(1), sampleAt(60), sampleAt(61)], []);
    expect(route.distanceM).toBeCloseTo(2 * STRIDE_M, 1);
    expect(breaks(route)).toEqual([true, false, true, false]);
  });

  it('counts a tunnel as a straight line, and does not draw it', () => {
    const route = Route.of(
      [sampleAt(0), sampleAt(1, NO_FIX), sampleAt(2, NO_FIX), sampleAt(3)],
      [],
    );
    expect(route.distanceM).toBeCloseTo(3 * STRIDE_M, 1);
    expect(breaks(route)).toEqual([true, true]);
  });

  it('adds no distance while a parked receiver wanders', () => {
    const samples = [0, 1, 2, 3, 4].map((at) => sampleAt(at, { lat: 48 + (at % 2) * 0.00005 }));
    expect(Route.of(samples, []).distanceM).toBe(0);
  });

  it('does not colour by a stale cell reading', () => {
    expect(values(Route.of([sampleAt(0), sampleAt(1, { ageMs: 11_000 })], []))).toEqual([
      -90,
      null,
    ]);
  });

  it("colours by the phone's recent latency where there is no RSRP", () => {
    const samples = [0, 2, 4, 6, 8, 30].map((at) => sampleAt(at, { rsrp: null }));
    const steps = [
      stepAt(1),
      stepAt(3, { measuredFrom: 'server', latencyMs: 1 }),
      stepAt(5, unmeasured('busy')),
      stepAt(7, unmeasured('offline')),
    ];
    const route = Route.of(samples, steps);
    expect([route.scale, values(route)]).toEqual(['latency', [null, 40, 40, 40, 2000, null]]);
  });
});

it('gives no place for a stale or vague fix', () => {
  const fix = { lat: 48.12345678, lon: 11, accuracyM: 4.2, atMs: 0 };
  expect(placeOf(fix, 3000)).toEqual({ lat: 48.123457, lon: 11, accuracyM: 5 });
  expect(placeOf(fix, 3001).lat).toBeNull();
  expect(placeOf({ ...fix, accuracyM: 2000 }, 0).lat).toBeNull();
});

it('colours a point on a plan by the ping at the same spot', () => {
  const spot = { floorX: 0.2, floorY: 0.4 };
  const samples = [sampleAt(0, { ...spot, rsrp: null })];
  expect(planPointsOf(samples, [stepAt(0, spot)])).toEqual({
    scale: 'latency',
    points: [{ x: 0.2, y: 0.4, value: 40 }],
  });
});
