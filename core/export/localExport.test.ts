import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { sampleResult } from '../records/testing/sampleResult';
import { sampleAt, sessionOf, stepAt } from '../sessions/testing/sampleRecords';
import { ChunkLog } from '../storage/chunkLog';
import { Collection } from '../storage/collection';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Owner } from '../storage/layout';
import { RESULT_KIND } from '../storage/resultKind';
import { SessionStore } from '../storage/sessionStore';
import { createMemoryStore } from '../storage/testing/memoryStore';
import { fill, note, openNotes } from '../storage/testing/notes';
import { writeAllRecords, writeResultsCsv, writeSamplesCsv } from './localExport';
import { StoredRecords } from './storedRecords';

const MEMBER = { memberId: 'engineer', serverUrl: 'https://org.example' };

const writeAll: typeof writeResultsCsv = (stored, append) =>
  writeAllRecords(stored, append, {
    exportedAt: '2026-03-14T09:00:00.000Z',
    settings: { speedUnit: 'Mbps' },
    readFloorPlan: async (id) => `plan of ${id}`,
  });

async function exported(write: typeof writeAll, store: KeyValueStore, viewer: Owner | null) {
  const parts: string[] = [];
  const count = await write(await StoredRecords.open(store, viewer), (text) => parts.push(text));
  return { count, text: parts.join('') };
}

const jsonOf = async (store: KeyValueStore, viewer: Owner | null = null) =>
  JSON.parse((await exported(writeAll, store, viewer)).text);

const rowsOf = (text: string) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** One of everything, with a kind and a log that the export has never heard of. */
async function storeOneOfEach(store: KeyValueStore, id: string, owner: Owner | null) {
  const sessions = new SessionStore(store);
  await new Collection(store, RESULT_KIND).save(sampleResult({ id }), owner);
  await openNotes(store).save(note(id), owner);
  await sessions.save(sessionOf({ id }), owner);
  await sessions.samples.append(id, [sampleAt(0)]);
  await sessions.steps.append(id, [stepAt(0)]);
  await new ChunkLog<{ word: string }, string>(store, {
    name: 'words',
    version: 1,
    rowSchema: z.string(),
    toRow: ({ word }) => word,
    fromRow: (word) => ({ word }),
  }).append(id, [{ word: 'hello' }]);
}

it('exports every kind of record, also those that it does not know', async () => {
  const store = createMemoryStore();
  await storeOneOfEach(store, 'own', null);
  expect(await jsonOf(store)).toEqual({
    format: 'gaugelark',
    version: 1,
    exportedAt: '2026-03-14T09:00:00.000Z',
    settings: { speedUnit: 'Mbps' },
    notes: [note('own')],
    results: [sampleResult({ id: 'own' })],
    sessions: [sessionOf({ id: 'own' })],
    samples: [{ ...sampleAt(0), id: 'own-r0', sessionId: 'own' }],
    steps: [{ ...stepAt(0), id: 'own-s0', sessionId: 'own' }],
    words: [{ sessionId: 'own', position: 0, row: 'hello' }],
    floorPlans: [{ sessionId: 'own', jpegBase64: 'plan of own' }],
    leftOutCount: 0,
  });
});

it.each([writeAll, writeResultsCsv, writeSamplesCsv])(
  "shows a member's records to that member alone (%#)",
  async (write) => {
    const store = createMemoryStore();
    const empty = await exported(write, store, null);
    await storeOneOfEach(store, 'secret', MEMBER);
    const strangers = [{ memberId: 'other' }, { serverUrl: 'https://other.example' }];
    for (const viewer of [null, ...strangers.map((change) => ({ ...MEMBER, ...change }))]) {
      expect(await exported(write, store, viewer)).toEqual(empty);
    }
    expect((await exported(write, store, MEMBER)).text).toContain('secret');
  },
);

it('keeps a long list whole and in order', async () => {
  const store = createMemoryStore();
  const ids = (await fill(openNotes(store), 1001)).reverse();
  expect((await jsonOf(store)).notes).toEqual(ids.map((id) => note(id)));
});

it('counts what it cannot read, and exports the rest', async () => {
  const store = createMemoryStore();
  await storeOneOfEach(store, 'sound', null);
  await storeOneOfEach(store, 'broken', null);
  store.values.set('records/results/item/broken', '{"version":1,"secret');
  store.values.set('logs/samples/broken/0', 'secret');
  store.values.set('damaged/records/feedback/item/old', 'secret');
  const { text } = await exported(writeAll, store, null);
  expect(text).not.toContain('secret');
  expect(JSON.parse(text)).toMatchObject({
    results: [{ id: 'sound' }],
    samples: [{ sessionId: 'sound' }],
    leftOutCount: 3,
  });
});

it('writes results and samples as tables, with text kept from running', async () => {
  const store = createMemoryStore();
  await storeOneOfEach(store, 'own', null);
  const results = new Collection(store, RESULT_KIND);
  await results.save(sampleResult({ id: 'sent', carrier: '=1+1', lon: -3.5 }), MEMBER);
  await results.acknowledge('sent', 1);
  expect(rowsOf((await exported(writeResultsCsv, store, MEMBER)).text)).toMatchObject([
    { id: 'own', downloadMbps: '48.3', lat: '', synced: 'false' },
    { id: 'sent', carrier: "'=1+1", lon: '-3.5', synced: 'true' },
  ]);
  expect(rowsOf((await exported(writeSamplesCsv, store, null)).text)).toMatchObject([
    { id: 'own-r0', rsrp: '-90', neighbours: JSON.stringify(sampleAt(0).neighbours) },
  ]);
});
