import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { StandIn } from '../testing/standIn';
import { VirtualClock } from '../testing/virtualClock';
import { runSpeedTest } from './engine';
import { latencyFigures, toMbps } from './formulas';
import { measuredMbps } from './throughput';
import { Trace } from './trace';

const SEEDED = { seed: 20270106, numRuns: 200 };

function traceOf(arrivals: [atMs: number, bytes: number][]) {
  const trace = new Trace();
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

describe('the plan', () => {
  function measure(downloadMbps: number, uploadMbps: number, options = {}, roundTripMs = 40) {
    const clock = new VirtualClock();
    const { platform } = new StandIn({ clock, downloadMbps, uploadMbps, roundTripMs });
    return clock.run(runSpeedTest({ platform, homeUrl: 'https://home.test', options }));
  }

  it('reads a steady link in 5 s a direction, on four streams', async () => {
    const result = await measure(50, 10);
    expect(result.downloadMbps).toBeCloseTo(50, 0);
    expect(result.uploadMbps).toBeCloseTo(10, 1);
    expect(result.latencyMs).toBe(40);
    expect(result.download).toMatchObject({ durationMs: 5000, streams: 4 });
    expect(result.upload).toMatchObject({ durationMs: 5000, streams: 4 });
  });

  it('keeps to one stream on a slow link', async () => {
    const result = await measure(0.4, 0.2, {}, 300);
    expect([result.download.streams, result.upload.streams]).toEqual([1, 1]);
    expect(result.downloadMbps).toBeCloseTo(0.4, 2);
  });

  it("obeys the user's duration and streams", async () => {
    const result = await measure(0.4, 0.2, { durationS: 7, streams: 3 });
    expect(result.download).toMatchObject({ durationMs: 7000, streams: 3 });
    expect(result.upload).toMatchObject({ durationMs: 7000, streams: 3 });
  });
});
