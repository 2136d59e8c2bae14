import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaBubbles } from './areas';
import { fractionToScreen, planBounds, tapToFraction } from './floorPlan';
import { distanceM } from './position';
import { boundsOf, project, unproject } from './projection';
import { scaleBarOf } from './scaleBar';
import { fitted, keptOver, panned, toWorld, zoomed } from './viewport';

const SCREEN = { width: 400, height: 400 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-80, 80), lon: between(-180, 180) });

test('distances match known ones', () => {
  expect(distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_195, 0);
  expect(distanceM({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 })).toBeCloseTo(55_597, 0);
  expect(distanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 180 })).toBeCloseTo(20_015_114, 0);
});

test('the projection is Web Mercator, and finite at the poles', () => {
  expect(project({ lat: 0, lon: 90 })).toEqual({ x: 0.75, y: 0.5 });
  expect(project({ lat: 66.51326, lon: 0 }).y).toBeCloseTo(0.25, 6);
  expect(project({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
});

test('positions across the date line stay together', () => {
  const { min, max } = boundsOf([
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.9 },
  ])!;
  expect((max.x - min.x) * 360).toBeCloseTo(0.2);
});

test('the scale bar is as long as the ground under it', () => {
  const metres = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
  const unit = fc.constantFrom('km' as const, 'miles' as const);
  fc.assert(
    fc.property(position, between(14, 28), unit, (place, zoom, preferred) => {
      const view = { ...SCREEN, center: project(place), scale: 2 ** zoom };
      const bar = scaleBarOf(view, preferred);
      const end = unproject(toWorld(view, { x: 200 + bar.width, y: 200 }));
      expect(distanceM(place, end) / (bar.amount * metres[bar.unit])).toBeCloseTo(1, 3);
      expect(`${bar.amount} ${bar.unit}`).toMatch(
        preferred === 'km' ? /^[125]0* k?m$/ : /^[125]0* (ft|mi)$/,
      );
      expect(bar.width).toBeLessThan(97);
    }),
    { seed: 7 },
  );
});

test('a tap on a plan is a fraction of the image, or null beside it', () => {
  const image = { width: 2000, height: 1000 };
  const view = fitted(planBounds(image), SCREEN, 0, Infinity);
  expect(tapToFraction(view, image, { x: 100, y: 250 })).toEqual({ x: 0.25, y: 0.75 });
  expect(tapToFraction(view, image, { x: 100, y: 50 })).toBeNull();
});

test('a spot on a plan keeps its fraction through any size, zoom and pan', () => {
  const size = fc.record({ width: between(200, 8000), height: between(200, 8000) });
  const spot = fc.record({ x: between(0.01, 0.99), y: between(0.01, 0.99) });
  fc.assert(
    fc.property(size, size, spot, between(1, 16), (image, screen, fraction, factor) => {
      const whole = fitted(planBounds(image), screen, 12, Infinity);
      const focus = fractionToScreen(whole, image, fraction);
      const view = panned(zoomed(whole, whole.scale * factor, focus), { x: 30, y: -45 });
      const tapped = tapToFraction(view, image, { x: focus.x + 30, y: focus.y - 45 });
      expect(tapped).toEqual({
        x: expect.closeTo(fraction.x, 8),
        y: expect.closeTo(fraction.y, 8),
      });
    }),
    { seed: 7 },
  );
});

test('content cannot be dragged out of sight', () => {
  const bounds = planBounds({ width: 100, height: 100 });
  const dragged = panned(fitted(bounds, SCREEN, 0, Infinity), { x: 9000, y: -9000 });
  expect(keptOver(dragged, bounds).center).toEqual({ x: 0, y: 100 });
});

test('areas that would cover each other are added up', () => {
  const areas = [
    { lat: 48, lon: 11, label: 'Small', count: 2 },
    { lat: 48.001, lon: 11, label: 'Large', count: 5 },
    { lat: 49, lon: 12, label: 'Far', count: 1 },
  ];
  expect(areaBubbles(areas, fitted(boundsOf(areas)!, SCREEN, 48, Infinity))).toMatchObject([
    { count: 7, labels: ['Large', 'Small'] },
    { count: 1, labels: ['Far'] },
  ]);
});
