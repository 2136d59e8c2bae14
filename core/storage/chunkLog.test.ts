import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rfSampleSchema } from '../records/rfSample';
import { stepRecordSchema } from '../records/stepRecord';
import { sampleAt, stepAt } from '../sessions/testing/sampleRecords';
import { ChunkLog } from './chunkLog';
import { SAMPLE_LOG, STEP_LOG } from './sessionKinds';
import { createMemoryStore } from './testing/memoryStore';

const ID = 'a1';
const seconds = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, at) => sampleAt(from + at));

async function logOf(count: number) {
  const store = createMemoryStore();
  const log = new ChunkLog(store, SAMPLE_LOG);
  await log.append(ID, seconds(0, count));
  return { store, log };
}

describe('a chunk log', () => {
  it('gives back every field, with ids from the position', async () => {
    const store = createMemoryStore();
    const sample = sampleAt(3, { floorX: 0.25, floorY: 0.75 });
    const step = stepAt(4, { target: 'host', reason: 'why', resultId: 'r', floorX: 0, floorY: 1 });
    const [samples, steps] = [new ChunkLog(store, SAMPLE_LOG), new ChunkLog(store, STEP_LOG)];
    await samples.append(ID, [sample]);
    await steps.append(ID, [step]);
    expect((await samples.readAll(ID)).records).toEqual([
      rfSampleSchema.parse({ ...sample, id: 'a1-r0', sessionId: ID }),
    ]);
    expect((await steps.readAll(ID)).records).toEqual([
      stepRecordSchema.parse({ ...step, id: 'a1-s0', sessionId: ID }),
    ]);
  });

  it('reads and writes as much for a late sample as for an early one', async () => {
    const trafficAfter = async (count: number) => {
      const { store, log } = await logOf(count);
      store.traffic = { keysRead: 0, charsRead: 0, writes: 0, charsWritten: 0 };
      await log.append(ID, [sampleAt(count)]);
      return store.traffic;
    };
    const [early, late] = [await trafficAfter(30), await trafficAfter(6030)];
    expect(late).toMatchObject({ keysRead: early.keysRead, writes: 2 });
    expect(late.charsWritten).toBeLessThan(early.charsWritten * 1.05);
  });

  it('refuses a sample that could not be read back, and keeps the rest', async () => {
    const { log } = await logOf(2);
    await expect(log.append(ID, [sampleAt(2), sampleAt(3, { lat: NaN })])).rejects.toThrow();
    expect((await log.counts(ID)).storedCount).toBe(2);
  });

  it('holds exactly the appends and undos that succeeded, wherever writes fail', async () => {
    const action = fc.record({ rows: fc.integer({ min: -1, max: 130 }), writesLeft: fc.nat(6) });
    const property = fc.asyncProperty(fc.array(action, { maxLength: 12 }), async (actions) => {
      const { store, log } = await logOf(0);
      const expected: string[] = [];
      for (const [turn, { rows, writesLeft }] of actions.entries()) {
        store.writesLeft = writesLeft;
        const added = rows < 0 ? [] : seconds(turn * 200, turn * 200 + rows);
        const change = rows < 0 ? log.removeLast(ID) : log.append(ID, added);
        if (!(await change.catch(() => null))) continue;
        if (rows < 0) expected.pop();
        expected.push(...added.map(({ ts }) => ts));
      }
      const { records, counts } = await log.readAll(ID);
      expect(records.map(({ ts }) => ts)).toEqual(expected);
      expect(counts).toMatchObject({ storedCount: expected.length, lostCount: 0 });
    });
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });

  it('hands out unsent rows until they are acknowledged, and never takes back a sent one', async () => {
    const { log } = await logOf(70);
    const first = await log.readUnsent(ID, 65);
    expect(await log.readUnsent(ID, 65)).toEqual(first);
    await log.acknowledge(ID, first.cursor);
    const second = await log.readUnsent(ID, 65);
    expect(second.records.map(({ id }) => id)).toEqual([65, 66, 67, 68, 69].map((n) => `a1-r${n}`));
    await log.acknowledge(ID, second.cursor);
    await log.acknowledge(ID, first.cursor);
    expect(await log.removeLast(ID)).toEqual({ storedCount: 70, unsentCount: 0, lostCount: 0 });
  });

  it('sets a damaged chunk aside, counts its rows and reads on', async () => {
    const { store, log } = await logOf(130);
    store.values.set('logs/samples/a1/0', '{"version":1,"da');
    expect((await log.readUnsent(ID, 10)).records[0]?.id).toBe('a1-r60');
    expect(await log.counts(ID)).toEqual({ storedCount: 70, unsentCount: 70, lostCount: 60 });
    expect(store.values.get('damaged/logs/samples/a1/0')).toBe('{"version":1,"da');
    expect((await log.readAll(ID)).records).toHaveLength(70);
  });

  it('never uses the ids of a damaged open chunk again', async () => {
    const { store, log } = await logOf(65);
    store.values.set('logs/samples/a1/1', 'x');
    expect(await log.append(ID, [sampleAt(65)])).toMatchObject({ storedCount: 61, lostCount: 5 });
    expect((await log.readAll(ID)).records.at(-1)?.id).toBe('a1-r120');
  });

  it('reads the sound chunks on a full disk', async () => {
    const { store, log } = await logOf(65);
    store.values.set('logs/samples/a1/0', 'x');
    store.writesLeft = 0;
    expect((await log.readAll(ID)).counts).toMatchObject({ storedCount: 5, lostCount: 60 });
  });

  it.each(['damaged', 'missing'])('rebuilds a %s head from the chunks', async (how) => {
    const { store, log } = await logOf(125);
    if (how === 'missing') store.values.delete('logs/samples/a1/head');
    else store.values.set('logs/samples/a1/head', '[]');
    expect(await log.append(ID, [sampleAt(125)])).toMatchObject({ storedCount: 126 });
  });

  it('leaves a newer version alone', async () => {
    const { store, log } = await logOf(5);
    store.values.set('logs/samples/a1/0', '{"version":3,"data":[]}');
    const before = new Map(store.values);
    await expect(log.append(ID, [sampleAt(5)])).rejects.toMatchObject({ problem: 'newer' });
    expect(store.values).toEqual(before);
  });
});
