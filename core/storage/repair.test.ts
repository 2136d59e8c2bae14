import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from './layout';
import { createMemoryStore } from './testing/memoryStore';
import { fill, listedIds, note, openNotes } from './testing/notes';

const HEAD = 'records/notes/head';
const PAGE = 'records/notes/page/0';
const item = (id: string) => `records/notes/item/${id}`;
const NEWER = '{"version":2,"data":{"shape":"unknown"}}';

async function setUp(count = 3) {
  const store = createMemoryStore();
  const notes = openNotes(store);
  return { store, notes, ids: await fill(notes, count) };
}

describe('damage', () => {
  it.each(['', '{"version":1,"da', 'null', '{"version":1,"data":{}}', '{"version":"1"}'])(
    'sets the record %j aside when it is opened, and reports it',
    async (text) => {
      const { store, notes } = await setUp();
      store.values.set(item('n1'), text);
      expect(await notes.get('n1', null)).toBeNull();
      expect(await listedIds(notes)).toEqual(['n2', 'n0']);
      expect((await notes.list(null)).damagedCount).toBe(1);
      expect(store.values.get(`damaged/${item('n1')}`)).toBe(text);
      expect(store.values.has(item('n1'))).toBe(false);
    },
  );

  it('does not show one record under the id of another', async () => {
    const { store, notes } = await setUp();
    store.values.set(item('n1'), store.values.get(item('n0'))!);
    expect(await notes.get('n1', null)).toBeNull();
    expect(await listedIds(notes)).toEqual(['n2', 'n0']);
  });

  it('unlists a record that has vanished', async () => {
    const { store, notes } = await setUp();
    store.values.delete(item('n1'));
    expect(await notes.get('n1', null)).toBeNull();
    expect(await listedIds(notes)).toEqual(['n2', 'n0']);
  });

  it.each([0, 1, 2, 3])(
    'shows the rest when only %i writes of the repair succeed',
    async (left) => {
      const { store, notes } = await setUp();
      store.values.set(item('n2'), 'garbage');
      store.writesLeft = left;
      expect(await listedIds(notes)).toEqual(['n1', 'n0']);
      store.writesLeft = Infinity;
      await notes.save(note('next'), null);
      expect(await listedIds(notes)).toEqual(['next', 'n1', 'n0']);
      expect((await notes.list(null)).damagedCount).toBe(1);
      expect(store.values.get(`damaged/${item('n2')}`)).toBe('garbage');
    },
  );

  it('keeps every sound record, in order, whichever values are cut short', async () => {
    const seeded = await setUp(2 * PAGE_SIZE + 5);
    const indexKeys = [...seeded.store.values.keys()].filter((key) => !key.includes('/item/'));
    const victims = fc.tuple(fc.subarray(indexKeys), fc.subarray(seeded.ids, { maxLength: 4 }));
    await fc.assert(
      fc.asyncProperty(victims, fc.nat(30), async ([keys, lost], length) => {
        const store = createMemoryStore(new Map(seeded.store.values));
        for (const key of [...keys, ...lost.map(item)]) {
          store.values.set(key, store.values.get(key)!.slice(0, length));
        }
        const notes = openNotes(store);
        await notes.save(note('next'), null);
        for (const id of lost) expect(await notes.get(id, null)).toBeNull();
        const sound = seeded.ids.filter((id) => !lost.includes(id));
        expect(await listedIds(notes)).toEqual(['next', ...sound]);
        expect((await notes.list(null)).damagedCount).toBe(lost.length);
      }),
      { seed: 20270106, numRuns: 100 },
    );
  });

  it('passes a failed read on, and takes nothing for damaged', async () => {
    const { store } = await setUp();
    const before = new Map(store.values);
    const failing = openNotes({ ...store, read: () => Promise.reject(new Error('I/O error')) });
    await expect(failing.list(null)).rejects.toThrow('I/O error');
    expect(store.values).toEqual(before);
  });
});

describe('data of a newer version', () => {
  const refusal = { problem: 'newer' };

  it('is left alone, and the rest is listed', async () => {
    const { store, notes } = await setUp();
    store.values.set(item('n2'), NEWER);
    await expect(notes.get('n2', null)).rejects.toMatchObject(refusal);
    await expect(notes.save(note('n2'), null)).rejects.toMatchObject(refusal);
    await expect(notes.remove('n2', null)).rejects.toMatchObject(refusal);
    await notes.save(note('next'), null);
    store.values.delete(HEAD);
    expect(await listedIds(notes)).toEqual(['next', 'n1', 'n0']);
    expect(await notes.list(null)).toMatchObject({ newerCount: 1, damagedCount: 0 });
    expect(store.values.get(item('n2'))).toBe(NEWER);
  });

  it.each([
    { [HEAD]: NEWER },
    { [PAGE]: NEWER },
    { [HEAD]: 'garbage', [PAGE]: NEWER },
    { [HEAD]: 'garbage', 'records/notes/page/1': NEWER },
  ])('in the index %j stops reads and writes', async (values) => {
    const { store, notes } = await setUp();
    for (const [key, text] of Object.entries(values)) store.values.set(key, text);
    const before = new Map(store.values);
    await expect(notes.list(null)).rejects.toMatchObject(refusal);
    await expect(notes.save(note('next'), null)).rejects.toMatchObject(refusal);
    expect(store.values).toEqual(before);
  });

  it('can be added to what an older version stored', async () => {
    const { store, ids } = await setUp();
    const upgraded = openNotes(store, 2);
    await upgraded.save(note('next'), null);
    expect(await listedIds(upgraded)).toEqual(['next', ...ids]);
  });
});
