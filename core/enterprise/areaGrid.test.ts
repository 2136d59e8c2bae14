import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceM } from '../geo/position';
import { areaOf, centreOf } from './areaGrid';

const degrees = (limit: number) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 });
const positions = fc
  .tuple(degrees(90), degrees(180))
  .map(([lat, lon]) => ({ lat: lat / 1e6, lon: lon / 1e6 }));

it("puts every place on earth within 900 m of its area's centre, under a 31-bit number", () => {
  fc.assert(
    fc.property(positions, (position) => {
      const area = areaOf(position);
      expect(area).toBe(area & 0x7fffffff);
      expect(distanceM(position, centreOf(area))).toBeLessThan(900);
      expect(areaOf(centreOf(area))).toBe(area);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([0, 52, -78])('makes areas 1 km wide and high at latitude %i', (lat) => {
  const area = areaOf({ lat, lon: 10 });
  expect(distanceM(centreOf(area), centreOf(area + 1))).toBeCloseTo(1000, -1);
  expect(centreOf(area + 2 ** 16).lat - centreOf(area).lat).toBeCloseTo(1 / 111.2, 4);
});
