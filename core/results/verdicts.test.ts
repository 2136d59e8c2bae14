import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Measurement, TransferDetail } from '../records/testResult';
import { ACTIVITIES, judge } from './verdicts';

function measured(figures: Partial<Measurement>, loadedLatencyMs: number | null = null) {
  const detail = { loadedLatencyMs } as TransferDetail;
  const link = { downloadMbps: 50, uploadMbps: 10, latencyMs: 40, jitterMs: 2, lossPct: 0 };
  return { ...link, download: detail, upload: detail, ...figures } as Measurement;
}

const grades = (measurement: Measurement) => ACTIVITIES.map((a) => judge(a, measurement).grade);

describe('verdicts for video, calls and games', () => {
  it.each([
    ['a clean LTE link', measured({}, 55), ['good', 'good', 'good']],
    ['a queue that fills under load', measured({}, 152), ['good', 'fair', 'fair']],
    ['a second of queue', measured({}, 1000), ['good', 'poor', 'poor']],
    ['3G', measured({ downloadMbps: 4, uploadMbps: 1, latencyMs: 100 }), ['fair', 'fair', 'fair']],
    ['EDGE', measured({ downloadMbps: 0.4, uploadMbps: 0.2 }), ['poor', 'poor', 'poor']],
    ['one unanswered probe', measured({ lossPct: 10 }), ['good', 'fair', 'fair']],
    ['three unanswered probes', measured({ lossPct: 30 }), ['poor', 'poor', 'poor']],
    ['unknown jitter', measured({ jitterMs: null }), ['good', 'good', 'good']],
  ])('grades %s', (_, measurement, expected) => {
    expect(grades(measurement)).toEqual(expected);
  });

  it('counts a figure on a threshold as meeting it', () => {
    expect(judge('video', measured({ downloadMbps: 15 })).grade).toBe('good');
    expect(judge('video', measured({ downloadMbps: 14.99 })).grade).toBe('fair');
    expect(judge('games', measured({}, 60)).grade).toBe('good');
    expect(judge('games', measured({}, 60.1)).grade).toBe('fair');
  });

  it('names only the figures that miss the next grade up', () => {
    expect(judge('calls', measured({ uploadMbps: 0.5 }, 200))).toEqual({
      grade: 'poor',
      heldBackBy: ['uploadMbps'],
    });
    expect(judge('calls', measured({ uploadMbps: 2 }, 200)).heldBackBy).toEqual([
      'uploadMbps',
      'latencyMs',
    ]);
  });

  it('never grades a worse link higher', () => {
    const rank = (grade: string) => ['poor', 'fair', 'good'].indexOf(grade);
    const upTo = (max: number) => fc.double({ min: 0, max, noNaN: true });
    const property = fc.property(upTo(30), upTo(500), upTo(1), upTo(300), (mbps, ms, cut, more) => {
      const before = measured({ downloadMbps: mbps, uploadMbps: mbps }, ms);
      const after = measured({ downloadMbps: mbps * cut, uploadMbps: mbps * cut }, ms + more);
      return ACTIVITIES.every((a) => rank(judge(a, after).grade) <= rank(judge(a, before).grade));
    });
    fc.assert(property, { seed: 1 });
  });
});
