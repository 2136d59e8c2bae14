import { expect, it } from 'vitest';
import type { PowerState } from './battery';
import { DrainMeter } from './drainMeter';

/** A battery that the system reports in steps, read every 5 s. */
function phone(stepPct = 1) {
  const meter = new DrainMeter();
  const state = { atMs: 0, pct: 90.2 };
  function run(minutes: number, pctPerHour: number, power: PowerState | 'unseen' = 'unplugged') {
    for (let reading = 0; reading < minutes * 12; reading++) {
      state.atMs += 5000;
      state.pct -= pctPerHour / 720;
      const batteryPct = Math.floor(state.pct / stepPct) * stepPct;
      if (power !== 'unseen') meter.observe({ batteryPct, power }, state.atMs);
    }
    return meter.drain?.pctPerHour ?? null;
  }
  return { run, state };
}

it.each([1, 5])('is right, or silent, from the first minute on, at steps of %i', (stepPct) => {
  const { run } = phone(stepPct);
  const figures = Array.from({ length: 60 }, () => run(1, 12));
  expect(figures.slice(0, 5)).toEqual(Array(5).fill(null));
  expect(figures.at(-1)).not.toBeNull();
  for (const figure of figures) expect(figure ?? 12).toBeCloseTo(12, 0);
});

it('gives no figure for a battery that is plugged in, or does not fall', () => {
  expect(phone().run(60, 12, 'held')).toBeNull();
  expect(phone().run(60, 0)).toBeNull();
});

it.each([
  ['a charge', 20, -30, 'charging'],
  ['a short charge that it did not see', 20, -30, 'unseen'],
  ['a night that it did not see', 480, 1, 'unseen'],
  ['a few minutes in a pocket', 8, 12, 'unseen'],
] as const)('is not misled by %s', (_, minutes, pctPerHour, power) => {
  const { run } = phone();
  run(20, 12);
  run(minutes, pctPerHour, power);
  expect(run(20, 12)).toBeCloseTo(12, 0);
});

it.each([-3600_000, 3600_000])('is not misled by a clock that moves by %i ms', (changeMs) => {
  const { run, state } = phone();
  run(20, 12);
  state.atMs += changeMs;
  expect(run(20, 12)).toBeCloseTo(12, 0);
});
