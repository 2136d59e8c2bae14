import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NETWORK_TYPES } from '../records/fields';
import { MAX_NEIGHBOURS } from '../rf/reading';
import { sampleAt } from '../sessions/testing/sampleRecords';
import { sum } from '../statistics';
import { ChunkLog } from './chunkLog';
import { SAMPLE_LOG } from './sessionKinds';
import { createMemoryStore } from './testing/memoryStore';

/** What version 1 stored for `sampleAt(0)` and `sampleAt(1)`, of which one was sent. */
const VERSION_1 = {
  'logs/samples/a/head': '{"version":1,"data":{"end":2,"sent":1,"lostChunks":[],"lostCount":0}}',
  'logs/samples/a/0':
    '{"version":1,"data":[' +
    '[1773478800000,48,11.5,5,null,null,"LTE",3,1300,101,4021,"27447297",-90,-11,12,-63,200,[[7,1300,-104,null]]],' +
    '[1773478801000,48.0001,11.5,5,null,null,"LTE",3,1300,101,4021,"27447297",-90,-11,12,-63,200,[[7,1300,-104,null]]]]}',
};

function openLog(values: Record<string, string> = {}) {
  const store = createMemoryStore(new Map(Object.entries(values)));
  return { store, log: new ChunkLog(store, SAMPLE_LOG) };
}

const logged = (samples: object[]) =>
  samples.map((sample, at) => ({ ...sample, id: `a-r${at}`, sessionId: 'a' }));

describe('packed samples', () => {
  it('opens a version 1 log unchanged, and goes on in its open chunk', async () => {
    const { store, log } = openLog(VERSION_1);
    expect((await log.readAll('a')).records).toEqual(logged([sampleAt(0), sampleAt(1)]));
    expect(Object.fromEntries(store.values)).toEqual(VERSION_1);
    await log.append('a', [sampleAt(2)]);
    expect(await log.readAll('a')).toEqual({
      records: logged([sampleAt(0), sampleAt(1), sampleAt(2)]),
      counts: { storedCount: 3, unsentCount: 2, lostCount: 0 },
    });
  });

  it('gives back any cells exactly', async () => {
    const whole = fc.option(fc.nat(3));
    const level = fc.option(fc.integer({ min: -400, max: 200 }).map((halves) => halves / 2));
    const neighbour = { pci: whole, earfcn: whole, rsrp: level, rsrq: level };
    const reading = fc.record({
      ...{ ...neighbour, band: whole, tac: whole, sinr: level, rssi: level, ageMs: whole },
      rat: fc.constantFrom(...NETWORK_TYPES),
      cellId: fc.option(fc.oneof(fc.string(), fc.constantFrom('1', 'null'))),
      neighbours: fc.array(fc.record(neighbour), { maxLength: MAX_NEIGHBOURS, size: 'max' }),
    });
    const readings = fc.array(reading, { maxLength: 70, size: 'max' });
    const property = fc.asyncProperty(readings, async (all) => {
      const { log } = openLog();
      const samples = all.map((one, second) => sampleAt(second, one));
      await log.append('a', samples);
      expect((await log.readAll('a')).records).toEqual(logged(samples));
    });
    await fc.assert(property, { seed: 6, numRuns: 20 });
  });

  it('sets aside a chunk that points to a cell it does not hold', async () => {
    const { store, log } = openLog();
    await log.append('a', [sampleAt(0)]);
    const key = 'logs/samples/a/0';
    store.values.set(key, store.values.get(key)!.replace(',[7,1300]', ''));
    expect((await log.readAll('a')).counts).toMatchObject({ storedCount: 0, lostCount: 1 });
  });

  it('holds four hours of twelve changing neighbours in under 3.6 MB, leaving room for steps', async () => {
    const { store, log } = openLog();
    const minute = Array.from({ length: 60 }, (_, second) =>
      sampleAt(second, {
        lat: 48.123456,
        lon: -111.123456,
        neighbours: Array.from({ length: 12 }, (_, at) => ({
          pci: 100 + ((second + at * 3) % 40),
          earfcn: 66_786,
          rsrp: -100 - ((second + at) % 30),
          rsrq: -10 - ((second * at) % 9),
        })),
      }),
    );
    await log.append('a', minute);
    const minuteBytes = sum([...store.values].map((pair) => pair.join('').length));
    expect(minuteBytes * 240).toBeLessThan(3.6e6);
  });
});
