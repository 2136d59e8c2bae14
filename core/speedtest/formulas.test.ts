import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { latencyFigures, toMbps } from './formulas';
import { measuredMbps } from './throughput';
import { Trace } from './trace';

const SEEDED = { seed: 20270106, numRuns: 200 };

function traceOf(arrivals: [atMs: number, bytes: number][]) {
  const trace = new Trace(40);
  for (const [atMs, bytes] of arrivals) trace.add(0, atMs, bytes);
  return trace;
}

describe('speed', () => {
  it('is 100 Mbps for 112,500,000 bytes in the 9 s after the warm-up', () => {
    const trace = traceOf([
      [1000, 3_000_000],
      [10_000, 112_500_000],
    ]);
    expect(toMbps(112_500_000, 9000)).toBe(100);
    expect(measuredMbps(trace, { startMs: 0, endMs: 10_000 })).toBe(100);
  });

  it('gives the warm-up its share of a burst that was held back across its end', () => {
    const trace = traceOf([
      [500, 500_000],
      [1500, 1_000_000],
      [5000, 3_500_000],
    ]);
    expect(measuredMbps(trace, { startMs: 0, endMs: 5000 })).toBe(8);
  });

  describe('around a stall at the end of the warm-up', () => {
    const flowing = (fromMs: number, toMs: number) =>
      Array.from({ length: (toMs - fromMs) / 25 }, (_, index): [number, number] => [
        fromMs + 25 * (index + 1),
        25_000,
      ]);
    const span = { startMs: 0, endMs: 5000 };

    it('gives the warm-up what several repairs release later', () => {
      const repairs: [number, number][] = [
        [1050, 25_000],
        [1200, 100_000],
        [1400, 475_000],
      ];
      const trace = traceOf([...flowing(0, 800), ...repairs, ...flowing(1400, 5000)]);
      expect(measuredMbps(trace, span)).toBeCloseTo(8, 6);
    });

    it('gives the warm-up its share on a slow link whose first records came in a rush', () => {
      const trace = new Trace(300);
      const timesMs = [0, 598, 658, 2043, 3020, 3020, 3200, 3884, 4559, 5238, 5917, 6596, 7275];
      for (const atMs of timesMs) trace.add(0, atMs, 16_384);
      const mbps = measuredMbps(trace, { startMs: 1000, endMs: 7000 });
      expect(Math.abs(mbps / toMbps(16_384, 679) - 1)).toBeLessThan(0.02);
    });

    it('takes nothing from the window when the stream makes nothing up', () => {
      const trace = traceOf([...flowing(0, 700), ...flowing(975, 5000)]);
      expect(measuredMbps(trace, span)).toBeCloseTo(8, 6);
    });
  });

  it('is not final while a stream that has brought nothing yet is waited for', () => {
    const trace = new Trace();
    trace.add(0, 6000, 16_384);
    expect(trace.settledMs(6000, 8000, 1)).toBe(6000);
    expect(trace.settledMs(6000, 8000, 2)).toBe(0);
    expect(trace.settledMs(8000, 8000, 2)).toBe(6000);
  });

  it('never depends on the bytes of the first second', () => {
    const bytes = fc.integer({ min: 1, max: 1e9 });
    const property = fc.property(bytes, bytes, (warmUp, measured) => {
      const trace = traceOf([
        [1000, warmUp],
        [5000, measured],
      ]);
      expect(measuredMbps(trace, { startMs: 0, endMs: 5000 })).toBe(toMbps(measured, 4000));
    });
    fc.assert(property, SEEDED);
  });
});

describe('latency, jitter and loss', () => {
  it('are 30, 20 and 0 for samples alternating 20 and 40 ms', () => {
    const samples = [20, 40, 20, 40, 20, 40, 20, 40, 20, 40];
    expect(latencyFigures(samples)).toEqual({ latencyMs: 30, jitterMs: 20, lossPct: 0 });
  });

  it('leave unanswered probes out, and are unknown without answers', () => {
    expect(latencyFigures([10, null, 30, null])).toEqual({
      latencyMs: 20,
      jitterMs: 20,
      lossPct: 50,
    });
    expect(latencyFigures([null, null])).toEqual({ latencyMs: null, jitterMs: null, lossPct: 100 });
  });

  it('move only in latency when every round trip grows alike', () => {
    const delay = fc.integer({ min: 1, max: 1000 });
    const samples = fc.array(delay, { minLength: 10, maxLength: 10 });
    const property = fc.property(samples, delay, (before, added) => {
      const figures = latencyFigures(before);
      expect(latencyFigures(before.map((sample) => sample + added))).toEqual({
        ...figures,
        latencyMs: figures.latencyMs! + added,
      });
    });
    fc.assert(property, SEEDED);
  });
});
