import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatBytes,
  formatDistance,
  formatDuration,
  formatMilliseconds,
  formatPercent,
  formatSpeed,
} from './quantities';

describe('speed', () => {
  it.each([
    [0, '0'],
    [0.05, '0.0500'],
    [0.9996, '1.00'],
    [9.996, '10.0'],
    [48.24, '48.2'],
    [99.96, '100'],
    [999.5, '1,000'],
    [1234, '1,230'],
    [10_000, '10,000'],
  ])('writes %d Mbps as %s', (mbps, value) => {
    expect(formatSpeed(mbps, 'Mbps')).toEqual({ value, unit: 'Mbps', text: `${value} Mbps` });
  });

  it('counts eight bits to the byte', () => {
    expect(formatSpeed(100, 'MB/s').text).toBe('12.5 MB/s');
  });

  it('stays short and within 1% of the true figure in either unit', () => {
    const speeds = fc.double({ min: 0.05, max: 10_000, noNaN: true });
    fc.assert(
      fc.property(speeds, fc.boolean(), (mbps, inBytes) => {
        const { value } = formatSpeed(mbps, inBytes ? 'MB/s' : 'Mbps');
        const read = Number(value.replace(',', '')) * (inBytes ? 8 : 1);
        expect(Math.abs(read / mbps - 1)).toBeLessThan(0.01);
        expect(value.length).toBeLessThanOrEqual(6);
      }),
      { seed: 20270106, numRuns: 2000 },
    );
  });
});

describe('other figures', () => {
  it.each([
    [formatMilliseconds(0.01), '<0.1 ms'],
    [formatMilliseconds(0), '0 ms'],
    [formatMilliseconds(3.26), '3.3 ms'],
    [formatMilliseconds(9.97), '10 ms'],
    [formatMilliseconds(1234.4), '1,234 ms'],
    [formatPercent(0), '0%'],
    [formatPercent(10), '10%'],
    [formatBytes(999), '999 B'],
    [formatBytes(999_600), '1 MB'],
    [formatBytes(41_230_000), '41.2 MB'],
    [formatBytes(2_500_000_000), '2.5 GB'],
    [formatDistance(250, 'km'), '250 m'],
    [formatDistance(999.6, 'km'), '1.00 km'],
    [formatDistance(100, 'miles'), '328 ft'],
    [formatDistance(16_093.44, 'miles'), '10.0 mi'],
  ])('writes $1', ({ text }, expected) => {
    expect(text).toBe(expected);
  });

  it.each([
    [9_640, '9.6 s'],
    [59_499, '59 s'],
    [59_500, '1 min 00 s'],
    [125_000, '2 min 05 s'],
    [3_599_600, '1 h 00 min'],
    [14_700_000, '4 h 05 min'],
  ])('writes %d ms as %s', (ms, text) => {
    expect(formatDuration(ms)).toBe(text);
  });

  it.each([null, NaN, Infinity])('never writes %s as a number', (unknown) => {
    const texts = [
      formatSpeed(unknown, 'Mbps').text,
      formatMilliseconds(unknown).text,
      formatPercent(unknown).text,
      formatBytes(unknown).text,
      formatDistance(unknown, 'km').text,
      formatDuration(unknown),
    ];
    expect(new Set(texts)).toEqual(new Set(['–']));
  });
});
