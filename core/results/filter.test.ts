import { afterEach, expect, it, vi } from 'vitest';
import { sampleResult } from '../records/testing/sampleResult';
import { filterResults, type ResultFilter } from './filter';
import { groupBySource, mediansOf } from './sources';

const RESULTS = [
  sampleResult({ id: 'wifi', networkType: 'WIFI', carrier: null }),
  sampleResult({ id: 'north-1', carrier: 'North', downloadMbps: 10, latencyMs: 90 }),
  sampleResult({ id: 'north-2', carrier: 'north ', downloadMbps: 900, networkType: '5G-SA' }),
  sampleResult({ id: 'north-3', carrier: 'North', downloadMbps: 20, latencyMs: 30 }),
  sampleResult({ id: 'loopback', carrier: 'North', downloadMbps: 5000, sameDevice: true }),
  sampleResult({ id: 'named-wifi', carrier: 'wifi' }),
  sampleResult({ id: 'unnamed', carrier: ' ' }),
];

const idsOf = (filter: Partial<ResultFilter>, results = RESULTS) =>
  filterResults(results, { source: null, networkType: null, days: null, ...filter }).map(
    ({ id }) => id,
  );

afterEach(() => vi.unstubAllEnvs());

it('puts every result in one group, and credits a carrier only with what it carried', () => {
  const groups = groupBySource(RESULTS);
  expect(groups.map(({ source, carrier, results }) => [source, carrier, results.length])).toEqual([
    ['carrier:north', 'North', 3],
    ['carrier:wifi', 'wifi', 1],
    ['wifi', null, 1],
    ['sameDevice', null, 1],
    ['unknown', null, 1],
  ]);
  expect(mediansOf(groups[0]!.results)).toEqual({
    downloadMbps: 20,
    uploadMbps: 9.65,
    latencyMs: 41,
  });
});

it('applies all of its filters together', () => {
  expect(idsOf({})).toHaveLength(RESULTS.length);
  expect(idsOf({ source: 'carrier:north' })).toEqual(['north-1', 'north-2', 'north-3']);
  expect(idsOf({ source: 'carrier:north', networkType: 'LTE' })).toEqual(['north-1', 'north-3']);
  expect(idsOf({ networkType: 'UNKNOWN' })).toEqual(['loopback']);
  expect(idsOf({ source: 'wifi', days: { from: '2020-01-01', to: '2020-12-31' } })).toEqual([]);
});

it.each([
  ['Pacific/Auckland', '2025-12-31', '2025-12-30T11:00:00Z', 24],
  ['America/New_York', '2025-03-09', '2025-03-09T05:00:00Z', 23],
  ['America/New_York', '2025-11-02', '2025-11-02T04:00:00Z', 25],
  ['America/Santiago', '2025-09-07', '2025-09-07T04:00:00Z', 23],
])('in %s, %s runs from %s for %i hours', (zone, day, start, hours) => {
  vi.stubEnv('TZ', zone);
  const lengthMs = hours * 3_600_000;
  const results = Object.entries({ before: -1, first: 0, last: lengthMs - 1, after: lengthMs }).map(
    ([id, ms]) => sampleResult({ id, createdAt: new Date(Date.parse(start) + ms).toISOString() }),
  );
  expect(idsOf({ days: { from: day, to: day } }, results)).toEqual(['first', 'last']);
});
