import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import type { NewSample, NewStep } from '../sessions/sessionRecords';
import { sampleAt, sessionOf, stepAt } from '../sessions/testing/sampleRecords';
import { writeSessionCsv, writeSessionGeoJson } from './sessionFiles';

const session = sessionOf();
const results = [{ id: 'fast', downloadMbps: 80.5, uploadMbps: 12 }];

function filesOf(samples: NewSample[], steps: NewStep[] = []) {
  const logged = <R>(record: R, at: number) => ({ ...record, id: `n${at}`, sessionId: session.id });
  const exported = { session, samples: samples.map(logged), steps: steps.map(logged), results };
  let [csv, geoJson] = ['', ''];
  writeSessionCsv(exported, (text) => (csv += text));
  writeSessionGeoJson(exported, (text) => (geoJson += text));
  const options = {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: (name: unknown) => name !== 'ts',
  };
  const rows = Papa.parse<Record<string, unknown>>(csv, options).data;
  return { exported, rows, geo: JSON.parse(geoJson) };
}

describe('a session’s files', () => {
  it('hold every field of a sample and a step, with its speeds', () => {
    const step = stepAt(1, { type: 'speed', resultId: 'fast' });
    const { exported, rows, geo } = filesOf([sampleAt(0, { cellId: '1-2' })], [step]);
    const { lat, lon, ...sample } = exported.samples[0]!;
    expect(rows).toMatchObject([
      { ...sample, record: 'sample', lat, lon, neighbours: JSON.stringify(sample.neighbours) },
      { ...exported.steps[0], record: 'step', rsrp: null, downloadMbps: 80.5, uploadMbps: 12 },
    ]);
    expect(geo).toMatchObject({ type: 'FeatureCollection', session });
    expect(geo.features).toMatchObject([
      { geometry: { type: 'Point', coordinates: [11.5, 48] }, properties: sample },
      { properties: { record: 'step', latencyMs: 40, downloadMbps: 80.5 } },
    ]);
  });

  it('keep a point that has no position on Earth', () => {
    const { rows, geo } = filesOf([sampleAt(0, { lat: null, lon: null, floorX: 0, floorY: 0.5 })]);
    expect(rows).toMatchObject([{ lat: null, floorX: 0, floorY: 0.5 }]);
    expect(geo.features).toMatchObject([{ geometry: null, properties: { floorY: 0.5 } }]);
  });

  it('keep a server’s words from running as a formula', () => {
    expect(filesOf([], [stepAt(0, { reason: '=1+1' })]).rows[0]?.reason).toBe("'=1+1");
  });

  it.each([0, 1000, 2001])('have one entry for each of %i samples', (count) => {
    const { rows, geo } = filesOf(Array.from({ length: count }, (_, at) => sampleAt(at)));
    expect([rows.length, geo.features.length]).toEqual([count, count]);
  });
});
